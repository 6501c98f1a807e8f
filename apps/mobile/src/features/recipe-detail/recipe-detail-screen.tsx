import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { MissingRecipe } from './missing-recipe.tsx';
import { RecipeDetail } from './recipe-detail.tsx';

export function RecipeDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  return recipe ? <RecipeDetail key={id} recipe={recipe} /> : <MissingRecipe recipeId={id} />;
}
