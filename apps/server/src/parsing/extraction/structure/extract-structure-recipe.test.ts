import { describe, expect, test } from 'vitest';
import { parsePage } from '../../html/parse-page.ts';
import { extractStructureRecipe } from './extract-structure-recipe.ts';

const INGREDIENTS = '<ul><li>1 lb peas</li><li>2 cups stock</li><li>Salt</li></ul>';
const STEPS = '<ol><li>Simmer the peas in the stock.</li><li>Blend until smooth.</li></ol>';

function extractRecipe(body: string) {
  return extractStructureRecipe(parsePage(`<body>${body}</body>`)).recipe;
}

describe('ingredients', () => {
  test.each([
    ['a list without a heading', INGREDIENTS],
    [
      'one paragraph with line breaks',
      '<p><b>Ingredients</b><br>1 lb peas<br>2 cups stock<br>Salt</p>',
    ],
    ['table rows', '<table><tr><td>1 lb<td>peas<tr><td>2 cups<td>stock<tr><td><td>Salt</table>'],
    [
      'separate amount and name blocks',
      '<div><p>1 lb<p>peas</div><div><p>2 cups<p>stock</div><div>Salt</div>',
    ],
    [
      'adjacent spans',
      '<ul><li><span>1</span><span>lb</span><span>peas</span><li>2 cups stock<li>Salt</ul>',
    ],
    [
      'a list with an advertisement',
      '<h2>Ingredients</h2><ul><li>1 lb peas</ul><div>Advertisement</div><ul><li>2 cups stock<li>Salt</ul>',
    ],
  ])('are read from %s', (_description, html) => {
    expect(extractRecipe(html + STEPS).ingredientLines).toEqual([
      '1 lb peas',
      '2 cups stock',
      'Salt',
    ]);
  });
});

describe('steps', () => {
  test.each([
    ['numbered paragraphs', '<p>1. Simmer the peas in the stock.<p>2. Blend until smooth.'],
    [
      'step headings',
      '<h3>Step 1</h3><p>Simmer the peas in the stock.</p><h3>Step 2</h3><p>Blend until smooth.</p>',
    ],
    ['a list before notes', `${STEPS}<h3>Notes</h3><ol><li>Freeze for a month.</ol>`],
    ['a list before comments', `${STEPS}<ol id="comments"><li>Add more salt next time.</ol>`],
    ['a list that is repeated for a second layout', STEPS + STEPS],
  ])('are read from %s', (_description, html) => {
    expect(extractRecipe(INGREDIENTS + html).stepTexts).toEqual([
      'Simmer the peas in the stock.',
      'Blend until smooth.',
    ]);
  });

  test('may precede a sidebar of ingredients', () => {
    const recipe = extractRecipe(
      `<h2>Method</h2>${STEPS}<aside><h2>Ingredients</h2>${INGREDIENTS}</aside>`,
    );
    expect(recipe.stepTexts).toHaveLength(2);
  });
});

test.each([
  [
    'the recipe card rather than the headline',
    '<title>The Best Pea Soup</title><h1>The Best Pea Soup</h1><h2 class="recipe-name">Pea Soup</h2>',
  ],
  [
    "the headline rather than the site's name",
    '<title>Pea Soup</title><h1>Pea Soup</h1><h1>Example Kitchen</h1>',
  ],
  ["the document title without the site's name", '<title>Pea Soup | Example Kitchen</title>'],
])('the title comes from %s', (_description, html) => {
  expect(extractRecipe(html + INGREDIENTS + STEPS).title).toBe('Pea Soup');
});

test('servings and time are read from the lines above the ingredients', () => {
  const recipe = extractRecipe(
    `<p>Serves 3<p>Prep time: 5 mins<p>Cook time: 1 hour</p>${INGREDIENTS}${STEPS}`,
  );
  expect(recipe).toMatchObject({ yieldText: '3', totalMinutes: 65 });
});

test('a raised numerator does not join the whole number', () => {
  const html = INGREDIENTS.replace('2 cups', '1<sup>1</sup>/<sub>2</sub> cups');
  expect(extractRecipe(html + STEPS).ingredientLines[1]).toBe('1 1/2 cups stock');
});

test('a second list with steps of its own becomes a group', () => {
  const croutons =
    '<h3>Croutons</h3><ul><li>2 slices bread<li>1 tbsp butter</ul><ol><li>Fry the bread.</ol>';
  expect(extractRecipe(INGREDIENTS + STEPS + croutons)).toMatchObject({
    ingredientLines: [
      '1 lb peas',
      '2 cups stock',
      'Salt',
      'Croutons:',
      '2 slices bread',
      '1 tbsp butter',
    ],
    stepTexts: ['Simmer the peas in the stock.', 'Blend until smooth.', 'Croutons: Fry the bread.'],
  });
});
