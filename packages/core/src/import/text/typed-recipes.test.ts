import { describe, expect, test } from 'vitest';
import { LIST, parseLines, PILAF, STEP } from '../test/sample-text.ts';
import { parseRecipeText } from './parse-recipe-text.ts';

describe('ingredients and steps', () => {
  test('may alternate', () => {
    expect(parseLines('Bowl', ...LIST, STEP, '1 lb shrimp', 'Fry it.')).toMatchObject({
      ingredientLines: [...LIST, '1 lb shrimp'],
      stepTexts: [STEP, 'Fry it.'],
    });
  });

  test.each(['Spray oil', 'Stir fry sauce', 'Roast beef', 'Whip cream'])(
    '"%s" in a list is an ingredient',
    (line) => {
      expect(parseLines('Bowl', '1 cup rice', line, 'Salt', STEP)?.ingredientLines).toEqual([
        '1 cup rice',
        line,
        'Salt',
      ]);
    },
  );

  test.each([
    'Bone-in chicken thighs, about six of them, trimmed of their excess fat and cut into large pieces',
    'Any leftover chicken?',
  ])('"%s" is the first ingredient', (line) => {
    expect(parseLines('Bowl', line, ...LIST, STEP)?.ingredientLines).toEqual([line, ...LIST]);
  });

  test('an entry of a schedule among the ingredients is a step', () => {
    const recipe = parseLines(
      'Bread',
      'Ingredients',
      '500 g flour',
      '8am - Mix the dough',
      '10 g salt',
      'Method',
      'Bake it.',
    );
    expect(recipe?.stepTexts).toEqual(['8am - Mix the dough', 'Bake it.']);
  });

  test('lowercase notes are steps', () => {
    expect(parseLines('bake', ...LIST, 'drain', 'oven at 350', '20 min')?.stepTexts).toEqual([
      'Drain',
      'Oven at 350',
      '20 min',
    ]);
  });

  test('a card in capitals keeps its tablespoons', () => {
    expect(
      parseLines('RICE', '2 T. BUTTER', '1 C. RICE', 'FRY THE RICE.')?.ingredientLines,
    ).toEqual(['2 T. butter', '1 c. rice']);
  });

  test('a list without amounts or headings is read', () => {
    const recipe = parseLines('melt', 'tuna', 'cheddar', 'bread', '', 'grill until bubbly');
    expect(recipe?.ingredientLines).toEqual(['tuna', 'cheddar', 'bread']);
  });

  test('a step that repeats listed foods adds no ingredient', () => {
    const recipe = parseLines(
      'Ingredients',
      ...LIST,
      'Steps',
      '1. Boil these.',
      '- 1 cup rice',
      `2. ${STEP}`,
    );
    expect(recipe?.ingredientLines).toEqual(LIST);
  });

  test('an instruction that introduces ingredients is their heading and a step', () => {
    expect(parseLines('Pilaf', 'Stir together:', ...LIST, STEP)).toMatchObject({
      ingredientLines: ['Stir together:', ...LIST],
      stepTexts: ['Stir together:', STEP],
    });
  });
});

describe('text that is neither an ingredient nor a step', () => {
  test.each(['Sauce:', 'Sauce-', '### Sauce', '**Sauce**', 'SAUCE'])(
    '"%s" is kept as a group',
    (heading) => {
      expect(parseLines('Bowl', ...LIST, '', heading, '1 lime', '', STEP)?.ingredientLines).toEqual(
        [...LIST, 'Sauce:', '1 lime'],
      );
    },
  );

  test('an introduction is the description', () => {
    const recipe = parseLines('Pilaf', '', 'We eat this with lamb.', '', ...LIST, STEP);
    expect(recipe?.description).toBe('We eat this with lamb.');
  });

  test.each(['Notes', '## Other variations', ''])('a remark under "%s" is a note', (heading) => {
    const recipe = parseLines('Pilaf', ...LIST, STEP, '', heading, 'Good with barley too.');
    expect(recipe?.notes).toContain('Good with barley too.');
  });

  test('a note loses its label', () => {
    const recipe = parseLines('Pilaf', ...LIST, STEP, 'Notes: Good with barley too.');
    expect(recipe?.notes).toBe('Good with barley too.');
  });

  test('whatever has no field is listed as omitted', () => {
    const recipe = parseLines(
      'Pilaf',
      'Equipment',
      'A heavy lid',
      'Ingredients',
      ...LIST,
      STEP,
      'tags: easy',
    );
    expect(recipe?.omittedLines).toEqual(['A heavy lid', 'tags: easy']);
  });
});

test.each([
  ['YAML front matter', ['---', 'title: "Rice pilaf"', 'tags: [rice]', '---', ...LIST, STEP]],
  ['TOML front matter', ['+++', 'title = "Rice pilaf"', '+++', ...LIST, STEP]],
  [
    'lists in its front matter',
    ['---', 'title: Rice pilaf', `ingredients: [${LIST.join()}]`, `steps: [${STEP}]`, '---'],
  ],
  [
    'links and images',
    ['# Rice _pilaf_ #', '![Pilaf](pilaf.png)', '* 1 cup [rice](rice.md)', '* 2 cups stock', STEP],
  ],
  [
    'a table',
    [
      'Rice pilaf',
      '| Amount | Ingredient |',
      '|---|---|',
      '| 1 cup | rice |',
      '| 2 cups | stock |',
      STEP,
    ],
  ],
  [
    'HTML',
    ['<h1>Rice pilaf</h1>', '<li>1&nbsp;cup rice</li><li>2 cups stock</li>', `<p>${STEP}</p>`],
  ],
  ['a bare step number', ['Rice pilaf', ...LIST, `1 ${STEP}`]],
  ['a hanging indent', ['Rice pilaf', ...LIST, '1. Simmer for', '   18 minutes.']],
  [
    'a greeting',
    ['Hi Sam,', '', 'Here is the rice pilaf recipe.', '', ...LIST, STEP, '', 'Love,', 'Gran'],
  ],
  [
    'a subject',
    ['Subject: Fwd: Rice pilaf', 'Hello!', '', ...LIST.map((line) => `> ${line}`), `> ${STEP}`],
  ],
])('reads a recipe with %s', (_description, lines) => {
  expect(parseLines(...lines)).toMatchObject(PILAF);
});

test.each([
  '[14/03/2026, 18:02:11] Aunt May: ',
  '3/14/26, 6:02 PM - Mom: ',
  '18:02 Mom: ',
  'Mom (6:02 PM): ',
  'Mom  6:02 PM\n',
  'Mom: ',
])('reads messages that start with %j', (prefix) => {
  const lines = ['Rice pilaf', ...LIST, STEP].map((line) => prefix + line);
  expect(parseLines(...lines)).toMatchObject(PILAF);
});

test.each([
  ['3 Bean Chili', '3 Bean Chili'],
  ['Roast chicken', 'Roast chicken'],
  ['2 large onions', ''],
  ['Salt', ''],
])('the first line "%s" gives the title "%s"', (line, expectedTitle) => {
  expect(parseLines(line, ...LIST, STEP)?.title).toBe(expectedTitle);
});

describe('a recipe in one paragraph', () => {
  test("gives its foods in the author's words", () => {
    const text = 'Chili: brown a pound of beef with an onion, add two cans of beans and simmer.';
    expect(parseRecipeText(text)).toMatchObject({
      title: 'Chili',
      ingredientLines: ['a pound of beef', 'an onion', 'two cans of beans'],
    });
  });

  test('needs no amounts, and lists each food once', () => {
    const recipe = parseRecipeText(
      'Boil some spaghetti, fry garlic, toss the pasta with parmesan.',
    );
    expect(recipe?.ingredientLines).toEqual(['spaghetti', 'garlic', 'parmesan']);
  });

  test('keeps a sentence that is not an instruction', () => {
    const recipe = parseRecipeText('Mix 1 cup flour and 1 egg. It should be runny. Fry it.');
    expect(recipe?.stepTexts).toContain('It should be runny.');
  });
});

describe('a recipe without an ingredient list', () => {
  test('has no empty step for a step number on its own line', () => {
    const stepTexts = ['Roast 1 kg tomatoes with 4 garlic cloves.', 'Blend with 100 ml cream.'];
    const lines = stepTexts.flatMap((text, index) => [`Step ${index + 1}`, text]);
    expect(parseLines('Tomato soup', ...lines)?.stepTexts).toEqual(stepTexts);
  });

  test('ends the name of a food before an adverb', () => {
    const recipe = parseLines('Soak 1 lb navy beans overnight. Fry 2 onions gently. Boil it all.');
    expect(recipe?.ingredientLines).toEqual(['1 lb navy beans', '2 onions']);
  });
});
