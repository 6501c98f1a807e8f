import { act, screen } from '@testing-library/react-native';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { renderApp, type TestApp } from '../../../test/render-app.tsx';

export const SUBSCRIBER = { isSubscribed: true };
export const PEA_TOAST = 'Pea toast\n100 g peas\n2 slices rye\nBoil peas 3 minutes.';

export async function shareText({ fakes }: TestApp, text: string) {
  await act(() => fakes.shareReceiver.shareText(text));
}

/** Shares `text` as a new subscriber and waits for its draft. */
export async function openDraft(text = PEA_TOAST, profile = {}) {
  const app = await renderApp({ session: { ...SUBSCRIBER, profile } });
  await shareText(app, text);
  await screen.findByText('Review recipe');
  return app;
}

export function listImports({ client }: TestApp) {
  return listActiveRows(client.store.getState().sharedRows.importedRecipes).map(getImportedRecipe);
}
