import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { buildPaywallHref } from '../paywall/open-paywall.ts';
import { EditRecipeScreen } from './edit-recipe-screen.tsx';
import { ImportFlow } from './import-flow.tsx';

/** A new import needs paid access. Editing a saved one, by `recipeId`, does not. */
export function ImportScreen(): ReactElement {
  const { recipeId, shareId } = useLocalSearchParams<{ recipeId?: string; shareId?: string }>();
  const hasPaidAccess = useHasPaidAccess();
  if (recipeId && !shareId) return <EditRecipeScreen key={recipeId} recipeId={recipeId} />;
  if (!hasPaidAccess) return <Redirect href={buildPaywallHref('/import')} />;
  return <ImportFlow shareId={shareId} />;
}
