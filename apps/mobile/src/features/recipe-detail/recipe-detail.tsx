import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { SaveRecipeButton } from '../collections/save-recipe-button.tsx';
import { FeedbackCard } from '../feedback/feedback-card.tsx';
import { AdaptationSwitch } from './adaptation-switch.tsx';
import { DietaryWarnings } from './dietary-warnings.tsx';
import { FlavorCard } from './flavor-card.tsx';
import { OwnerOnlyBanner } from './owner-only-banner.tsx';
import { PlanEntryBanner } from './plan-entry-banner.tsx';
import { RecipeActions } from './recipe-actions.tsx';
import { RecipeBody } from './recipe-body.tsx';
import { RecipeHeading } from './recipe-heading.tsx';
import { RecipeLayout } from './recipe-layout.tsx';
import { RestrictedContent, UnlockButton } from './restricted-content.tsx';
import { StrategySwitch } from './strategy-switch.tsx';
import { useRecipeSelection } from './use-recipe-selection.ts';

export function RecipeDetail(props: { recipe: CatalogRecipe }): ReactElement {
  const selection = useRecipeSelection(props.recipe);
  const { recipe } = selection;

  return (
    <RecipeLayout
      recipe={recipe}
      trailing={<SaveRecipeButton recipeId={recipe.id} />}
      footer={
        recipe.requiresEntitlement ? (
          <UnlockButton />
        ) : (
          <RecipeActions recipe={recipe} selection={selection} />
        )
      }
    >
      <RecipeHeading recipe={recipe}>
        <DietaryWarnings recipe={recipe} />
        <AdaptationSwitch selection={selection} />
        <PlanEntryBanner selection={selection} />
        <OwnerOnlyBanner recipeId={recipe.id} />
        <FeedbackCard recipeId={recipe.id} />
      </RecipeHeading>
      {recipe.requiresEntitlement ? (
        <>
          <StrategySwitch recipe={recipe} selection={selection} strategies={recipe.strategies} />
          <RestrictedContent />
          <FlavorCard recipe={recipe} />
        </>
      ) : (
        <RecipeBody recipe={recipe} selection={selection} />
      )}
    </RecipeLayout>
  );
}
