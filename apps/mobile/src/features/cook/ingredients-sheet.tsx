import { formatCount } from '@weeknight/core/text/format-text.ts';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CookSheet } from './cook-sheet.tsx';
import { IngredientChecklist } from './ingredient-checklist.tsx';
import { useCookSession } from './session/use-cook-session.ts';

export function IngredientsSheet(): ReactElement {
  const session = useCookSession();
  if (!session) return <Redirect href="/cook" />;
  return (
    <CookSheet title="All ingredients" subtitle={`For ${formatCount(session.servings, 'serving')}`}>
      <IngredientChecklist session={session} />
    </CookSheet>
  );
}
