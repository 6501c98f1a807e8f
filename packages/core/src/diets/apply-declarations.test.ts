import { expect, test } from 'vitest';
import type { FoodComponent } from '../foods/food.ts';
import { applyDeclarations } from './apply-declarations.ts';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { FOOD_DECLARATION_MUTATIONS } from './food-declaration-mutations.ts';
import type { FoodDeclaration } from './food-declaration.ts';
import { satisfiesRestrictions } from './restrictions.ts';

const { declareFood, deleteFoodDeclaration } = FOOD_DECLARATION_MUTATIONS;

interface DeclarationEdit {
  components: FoodComponent[] | null;
  seenComponents?: FoodComponent[];
  editedAt: number;
}

/** Applies edits of the food "secret sauce" in order. Null `components` delete the declaration. */
function buildDeclarations(...edits: DeclarationEdit[]) {
  const table = new Map<string, FoodDeclaration>();
  const id = 'secret sauce';
  for (const { components, seenComponents, editedAt } of edits) {
    const context = { userId: 'user', deviceId: 'device', editedAt };
    const rows = components
      ? declareFood.apply(table, { id, name: id, components, seenComponents }, context)
      : deleteFoodDeclaration.apply(table, { id, seenComponents }, context);
    for (const row of rows) table.set(row.id, row);
  }
  return table;
}

function buildRecipe(name: string) {
  return { dietaryProfile: deriveDietaryProfile([{ name }]) };
}

test('a declared food satisfies the restrictions that it does not violate', () => {
  const declarations = buildDeclarations({ components: ['soy'], editedAt: 1 });
  const { dietaryProfile } = applyDeclarations(buildRecipe('secret sauce'), declarations);
  expect(satisfiesRestrictions(dietaryProfile, { diets: ['vegan'], allergens: ['egg'] })).toBe(
    true,
  );
});

test('a declaration covers other spellings of the name', () => {
  const declarations = buildDeclarations({ components: ['soy'], editedAt: 1 });
  expect(
    applyDeclarations(buildRecipe('Chilled Secret Sauces'), declarations).dietaryProfile.allergens,
  ).toEqual(['soy']);
});

test('a declaration keeps a component that its device has not seen', () => {
  const declarations = buildDeclarations(
    { components: ['egg'], editedAt: 2 },
    { components: [], editedAt: 1 },
  );
  expect(
    applyDeclarations(buildRecipe('secret sauce'), declarations).dietaryProfile.allergens,
  ).toEqual(['egg']);
});

test('a food can be declared again after a deletion', () => {
  const declarations = buildDeclarations(
    { components: ['soy'], editedAt: 1 },
    { components: null, seenComponents: ['soy'], editedAt: 2 },
    { components: ['egg'], editedAt: 3 },
  );
  expect(
    applyDeclarations(buildRecipe('secret sauce'), declarations).dietaryProfile.allergens,
  ).toEqual(['egg']);
});

test('a recipe without a declared food keeps its identity', () => {
  const recipe = buildRecipe('house dressing');
  expect(applyDeclarations(recipe, buildDeclarations({ components: [], editedAt: 1 }))).toBe(
    recipe,
  );
});

test('a declared recipe is one object for the same declarations', () => {
  const recipe = buildRecipe('secret sauce');
  const declarations = buildDeclarations({ components: [], editedAt: 1 });
  expect(applyDeclarations(recipe, declarations)).toBe(applyDeclarations(recipe, declarations));
});
