import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { listSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import type { ReactElement } from 'react';
import { useEaters } from '../../hooks/use-eaters.ts';
import { AdaptationOffer, AdaptedBanner } from '../plan/adaptation-banners.tsx';
import type { RecipeSelection } from './use-recipe-selection.ts';

/** Switches between the original recipe and its adaptation. */
export function AdaptationSwitch({ selection }: { selection: RecipeSelection }): ReactElement {
  const { recipe, initialRecipe, householdRecipe, setSubstitutions } = selection;
  const eaters = useEaters();
  const isImprovable =
    findListedConflicts(householdRecipe, eaters).length <
    findListedConflicts(initialRecipe, eaters).length;
  const offeredRecipe = isImprovable ? householdRecipe : initialRecipe;
  const substitutions = listSubstitutions(offeredRecipe);
  return (
    <>
      <AdaptedBanner
        recipe={recipe}
        action={{ label: 'Show original', onPress: () => setSubstitutions([]) }}
      />
      {offeredRecipe !== recipe && substitutions.length > 0 && (
        <AdaptationOffer
          recipe={recipe}
          substitutions={substitutions}
          onAccept={() => setSubstitutions(substitutions)}
        />
      )}
    </>
  );
}
