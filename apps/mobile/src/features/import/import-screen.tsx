import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { buildPaywallHref } from '../../navigation/open-paywall.ts';
import { EditRecipeScreen } from './edit-recipe-screen.tsx';
import { ImportFlow } from './import-flow.tsx';
import { RejectedRecipeScreen } from './rejected-recipe-screen.tsx';
import type { ImportParameters } from './use-import-machine.ts';

/** A new import needs paid access. Editing a saved one, by `recipeId`, does not. */
export function ImportScreen(): ReactElement {
  const { recipeId, rejectedGroupId, ...parameters } = useLocalSearchParams<
    ImportParameters & { recipeId?: string; rejectedGroupId?: string }
  >();
  const hasPaidAccess = useHasPaidAccess();
  if (recipeId && !parameters.shareId)
    return <EditRecipeScreen key={recipeId} recipeId={recipeId} />;
  if (rejectedGroupId && !parameters.shareId)
    return <RejectedRecipeScreen groupId={rejectedGroupId} />;
  if (!hasPaidAccess) return <Redirect href={buildPaywallHref('/import')} />;
  return <ImportFlow {...parameters} />;
}
