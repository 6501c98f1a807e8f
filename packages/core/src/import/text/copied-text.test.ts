import { describe, expect, test } from 'vitest';
import { LIST, parseLines, PILAF, STEP } from '../test/sample-text.ts';

describe('a scanned page', () => {
  test.each([
    ['2 tbsp vege-\ntable oil', '2 tbsp vegetable oil'],
    ['1 cup all-\npurpose flour', '1 cup all-purpose flour'],
    ['2 tbsp vege- \ntable oil', '2 tbsp vegetable oil'],
    ['4 bone-\nin thighs', '4 bone-in thighs'],
    ['1 cup butter-\nmilk', '1 cup buttermilk'],
    ['2 tbsp ﬂour', '2 tbsp flour'],
    ['l/2 cup peas', '1/2 cup peas'],
    ['l large onion', '1 large onion'],
    ['25O g peas', '250 g peas'],
    ['1l water', '1l water'],
  ])('has the ingredient %j as "%s"', (text, expectedLine) => {
    expect(parseLines('Pilaf', ...LIST, text, STEP)?.ingredientLines).toEqual([
      ...LIST,
      expectedLine,
    ]);
  });

  test('has its narrow column joined', () => {
    const column = [
      'Stir the rice into the hot stock and',
      'cover it tightly, then simmer 18',
      'minutes more.',
    ];
    expect(parseLines('Pilaf', ...LIST, '', ...column)?.stepTexts).toEqual([column.join(' ')]);
  });

  test.each(['142 GRAINS', 'SIDE DISHES 87', '142'])('omits the running head "%s"', (head) => {
    expect(parseLines(head, '', 'RICE PILAF', ...LIST, STEP)).toMatchObject(PILAF);
  });
});

describe('typed text that resembles a scanned page', () => {
  test('keeps the ingredient below a heading that ends in a hyphen', () => {
    const recipe = parseLines('Pilaf', ...LIST, 'for the sauce-', 'peanut butter', '1 lime', STEP);
    expect(recipe?.ingredientLines).toEqual([...LIST, 'For the sauce:', 'peanut butter', '1 lime']);
  });

  test('keeps the pronoun before a unit', () => {
    const recipe = parseLines('Pilaf', ...LIST, '', STEP, 'I pound the garlic to a paste.', STEP);
    expect(recipe?.stepTexts).toContain('I pound the garlic to a paste.');
  });

  test.each(['12 eggs', '30 wonton wrappers', '500 g spaghetti'])(
    'keeps "%s" above a heading',
    (line) => {
      expect(parseLines(line, 'CHEESE SAUCE', ...LIST, STEP)?.ingredientLines).toContain(line);
    },
  );
});

test('an oven setting with a label is no ingredient group', () => {
  expect(parseLines('Pilaf', 'Oven: 350F, 20 minutes', ...LIST, STEP)?.ingredientLines).toEqual(
    LIST,
  );
});

test.each(['Pilaf (feeds 3)', 'Pilaf - feeds 3', 'Pilaf, serves 3', 'Pilaf (3 servings)'])(
  'the first line "%s" is a title and a yield',
  (line) => {
    expect(parseLines(line, ...LIST, STEP)).toMatchObject({ title: 'Pilaf', yieldText: '3' });
  },
);

describe('a conversation', () => {
  test('omits the questions and answers between the steps', () => {
    const lines = ['ok so for the rice pilaf', ...LIST, 'Rinse it.', 'do i soak it?', 'no', STEP];
    expect(parseLines(...lines)).toMatchObject({ ...PILAF, stepTexts: ['Rinse it.', STEP] });
  });

  test("omits a messenger's labels", () => {
    const message = `For the rice pilaf you need ${LIST.join(', ')}`;
    expect(parseLines('Mom', 'Today 4:52 PM', message, STEP, 'Delivered')).toMatchObject(PILAF);
  });
});

describe('prose with a link', () => {
  test('is read without the signature that has the link', () => {
    const text = 'Fry 1 onion, add 1 cup rice and 2 cups stock and simmer.';
    const recipe = parseLines(text, '', '--', 'Head of Sales', 'www.example.com');
    expect(recipe?.stepTexts).toEqual([text]);
  });

  test('is no recipe when it only summarizes the linked page', () => {
    const text = 'Fry the onion, add the rice and stock and simmer.';
    expect(parseLines(text, 'https://example.com/pilaf')).toBeNull();
  });
});

describe('a note', () => {
  test('keeps a one-line group apart from the lines below it', () => {
    const recipe = parseLines('Pilaf', '', 'Dressing: 2 tbsp oil, 1 lime', ...LIST, '', STEP);
    expect(recipe?.ingredientLines).toEqual([...LIST, 'Dressing:', '2 tbsp oil', '1 lime']);
  });

  test('keeps a step that starts like a one-line group', () => {
    const stepText = 'Sauce: 2 tbsp butter, 1 tbsp flour into the pan until golden';
    expect(parseLines('Pilaf', ...LIST, 'Method', stepText, STEP)?.stepTexts).toEqual([
      stepText,
      STEP,
    ]);
  });

  test('keeps a numbered step that has no verb', () => {
    const recipe = parseLines('Pilaf', ...LIST, 'Step 1', STEP, 'Step 2', 'Sesame oil at the end');
    expect(recipe?.stepTexts).toEqual([STEP, 'Sesame oil at the end']);
  });

  test('has the clauses between its arrows separated', () => {
    expect(parseLines('Pilaf', ...LIST, 'heat stock → add rice -> cover')?.stepTexts).toEqual([
      'Heat stock, add rice, cover',
    ]);
  });

  test('keeps "Freezes well!" in the notes', () => {
    expect(parseLines('Pilaf', ...LIST, STEP, '', 'Freezes well!')?.notes).toBe('Freezes well!');
  });

  test('does not list "feeds 6" as omitted', () => {
    expect(parseLines('Pilaf', 'feeds 6', ...LIST, STEP)?.omittedLines).toEqual([]);
  });
});

test("a recipe card's controls are not steps", () => {
  const control = 'Cook Mode Prevent your screen from going dark';
  expect(parseLines('Rice pilaf', 'Print Recipe', ...LIST, control, STEP)).toMatchObject(PILAF);
});
