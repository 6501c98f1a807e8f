import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { scaleStrategy } from '@weeknight/core/recipes/scale-strategy.ts';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { RiceAlternatives } from '../../components/rice-alternatives.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { AddFeedbackButton } from '../feedback/feedback-card.tsx';
import { FlavorCard } from './flavor-card.tsx';
import { ImportActions } from './import-actions.tsx';
import { IngredientList } from './ingredient-list.tsx';
import { LibraryActions } from './library-actions.tsx';
import { RecipeDescription } from './recipe-heading.tsx';
import { RecipeNotes } from './recipe-notes.tsx';
import { SignatureNote } from './signature-note.tsx';
import { StepList } from './step-list.tsx';
import { STRATEGY_TONES, StrategySwitch } from './strategy-switch.tsx';
import { TimelineCard } from './timeline/timeline-card.tsx';
import type { RecipeSelection } from './use-recipe-selection.ts';

/** Everything below the heading of a recipe that the user may read in full. */
export function RecipeBody({
  recipe,
  selection,
}: {
  recipe: Recipe;
  selection: RecipeSelection;
}): ReactElement {
  const { servings, strategyName } = selection;
  const hasLargeText = useHasLargeText();
  const strategies = useMemo(
    () => ({
      quickest: scaleStrategy(recipe, 'quickest', servings),
      dishSaver: scaleStrategy(recipe, 'dishSaver', servings),
    }),
    [recipe, servings],
  );
  const strategy = strategies[strategyName];
  const hasSteps = strategy.steps.length > 0;
  const tone = STRATEGY_TONES[strategyName];

  return (
    <>
      {hasSteps && <StrategySwitch recipe={recipe} selection={selection} strategies={strategies} />}
      <IngredientList recipe={recipe} selection={selection} />
      <RiceAlternatives request={{ recipe, strategyName, servings }} />
      {hasLargeText && <RecipeDescription recipe={recipe} />}
      {hasSteps && (
        <TimelineCard strategy={strategy} tone={tone} isEstimate={recipe.source === 'import'} />
      )}
      <FlavorCard recipe={recipe} />
      {recipe.technique && (
        <SignatureNote
          icon={ChefHat}
          eyebrow="Why it works"
          title={recipe.technique.name}
          text={recipe.technique.whyItWorks}
        />
      )}
      {hasSteps ? (
        <StepList recipe={recipe} steps={strategy.steps} tone={tone} />
      ) : (
        <Banner tone="neutral" message="This recipe has no steps yet. Edit it to add them." />
      )}
      <RecipeNotes notes={recipe.notes ?? ''} />
      <AddFeedbackButton recipeId={recipe.id} />
      {recipe.source === 'import' && <ImportActions recipe={recipe} />}
      {recipe.source === 'library' && (
        <LibraryActions recipe={recipe} strategyName={strategyName} />
      )}
    </>
  );
}
