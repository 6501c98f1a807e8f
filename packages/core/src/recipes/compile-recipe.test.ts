import { expect, it } from 'vitest';

import { compileRecipe } from './compile-recipe.ts';
import { compileWithSteps, createRecipeFile } from './test/recipe-file.ts';

it('compiles a library recipe whose id is the slug', () => {
  expect(compileRecipe('blistered-tomatoes', createRecipeFile())).toMatchObject({
    id: 'blistered-tomatoes',
    source: 'library',
    technique: null,
  });
});

it('compiles a file with a signature block as a signature recipe', () => {
  const flavorProfile = { savory: 4, rich: 2, bright: 3, sweet: 1, spicy: 0, herbal: 0 };
  const signature = {
    technique: 'Charring',
    whyItWorks: 'Sugars caramelize.',
    flavorTags: ['Smoky'],
    flavorProfile,
  };

  expect(compileRecipe('sample', createRecipeFile({ signature }))).toMatchObject({
    source: 'signature',
    technique: { name: 'Charring', whyItWorks: 'Sugars caramelize.' },
    flavorTags: ['Smoky'],
    flavorProfile,
  });
});

it('keeps the Dish Saver note', () => {
  const file = createRecipeFile({ dishSaverNote: 'The tomatoes are softer.' });

  expect(compileRecipe('sample', file).dishSaverNote).toBe('The tomatoes are softer.');
});

it('derives allergens from the ingredients', () => {
  expect(compileWithSteps(['2 tbsp tahini'], [{}]).dietaryProfile.allergens).toEqual(['sesame']);
});

it('resolves a partial amount to a fraction of the listed quantity', () => {
  const recipe = compileWithSteps(['1/4 cup olive oil'], [{ uses: ['1 tbsp olive oil'] }]);

  expect(recipe.strategies.quickest.steps[0]?.ingredients).toEqual([
    { key: 'olive oil', fraction: 0.25 },
  ]);
});

it('resolves a dependency label to the order of its step', () => {
  const recipe = compileWithSteps(['1 leek'], [{}, { label: 'Boil' }, { dependsOn: ['Boil'] }]);

  expect(recipe.strategies.quickest.steps[2]?.dependsOn).toEqual([2]);
});

it.each([
  [{ uses: ['basil'] }, 'quickest[0].uses (step "Step 1"): "basil" is not in ingredients'],
  [{ uses: ['1 oz olive oil'] }, '"1 oz olive oil" cannot be converted to the listed unit (tbsp)'],
  [{ uses: ['3 tbsp olive oil'] }, '"3 tbsp olive oil" exceeds the listed quantity'],
  [{ dependsOn: ['Step 1'] }, '"Step 1" is not the label of an earlier step'],
])('rejects the reference in %j', (step, expected) => {
  expect(() => compileWithSteps(['2 tbsp olive oil'], [step])).toThrow(expected);
});

it('names the file, the field and the value of a schema error', () => {
  const quickest = [{ label: 'Fry', text: 'Fry.', activeSeconds: 60, equipment: ['griddle'] }];

  expect(() => compileRecipe('sample', { ...createRecipeFile(), quickest })).toThrow(
    /sample\.yaml.*quickest\[0\]\.equipment\[0\].*received "griddle"/s,
  );
});

it('rejects a misspelled field', () => {
  const quickest = [{ label: 'Fry', text: 'Fry.', activeSeconds: 60, timerSecond: 300 }];

  expect(() => compileRecipe('sample', { ...createRecipeFile(), quickest })).toThrow(
    'unspecified keys: timerSecond',
  );
});

it('rejects an empty file', () => {
  expect(() => compileRecipe('sample', null)).toThrow('recipe is a required field');
});
