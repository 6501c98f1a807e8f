import { getScaleFactor } from '@weeknight/core/quantities/scale.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { SaveRecipeButton } from '../collections/save-recipe-button.tsx';
import { DietaryWarnings } from './dietary-warnings.tsx';
import { FlavorCard } from './flavor-card.tsx';
import { ImportActions } from './import-actions.tsx';
import { IngredientList } from './ingredient-list.tsx';
import { LibraryActions } from './library-actions.tsx';
import { PlanEntryBanner } from './plan-entry-banner.tsx';
import { RecipeActions } from './recipe-actions.tsx';
import { RecipeHeading } from './recipe-heading.tsx';
import { RecipeLayout } from './recipe-layout.tsx';
import { RestrictedContent, UnlockButton } from './restricted-content.tsx';
import { SignatureNote } from './signature-note.tsx';
import { StepList } from './step-list.tsx';
import { STRATEGY_TONES, StrategySwitch } from './strategy-switch.tsx';
import { TimelineCard } from './timeline/timeline-card.tsx';
import { useRecipeSelection } from './use-recipe-selection.ts';

export function RecipeDetail({ recipe }: { recipe: CatalogRecipe }): ReactElement {
  const { units } = useAccount().user;
  const selection = useRecipeSelection();
  const { servings, strategyName } = selection;
  const displayOptions = {
    scaleFactor: getScaleFactor(recipe.servings, servings),
    unitSystem: units,
  };
  const tone = STRATEGY_TONES[strategyName];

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
        <PlanEntryBanner selection={selection} />
      </RecipeHeading>
      <StrategySwitch recipe={recipe} value={strategyName} onChange={selection.setStrategyName} />
      {recipe.requiresEntitlement ? (
        <>
          <RestrictedContent />
          <FlavorCard recipe={recipe} />
        </>
      ) : (
        <>
          <TimelineCard
            strategy={recipe.strategies[strategyName]}
            tone={tone}
            isEstimate={recipe.source === 'import'}
          />
          <FlavorCard recipe={recipe} />
          {recipe.technique && (
            <SignatureNote
              icon={ChefHat}
              eyebrow="Why it works"
              title={recipe.technique.name}
              text={recipe.technique.whyItWorks}
            />
          )}
          <IngredientList recipe={recipe} selection={selection} displayOptions={displayOptions} />
          <StepList
            steps={recipe.strategies[strategyName].steps}
            tone={tone}
            displayOptions={displayOptions}
          />
          {recipe.source === 'import' && <ImportActions recipe={recipe} />}
          {recipe.source === 'library' && (
            <LibraryActions recipe={recipe} strategyName={strategyName} />
          )}
        </>
      )}
    </RecipeLayout>
  );
}
