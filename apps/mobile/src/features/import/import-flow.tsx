import { NO_RECIPE_MESSAGE } from '@weeknight/core/import/import-job.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { BrowserScreen } from './browser-screen.tsx';
import { DraftScreen } from './draft/draft-screen.tsx';
import { DuplicateScreen } from './duplicate-screen.tsx';
import {
  FailedScreen,
  NotStartedScreen,
  OfflineScreen,
  PausedScreen,
} from './interruption-screens.tsx';
import { LinkScreen } from './link-screen.tsx';
import { PasteScreen } from './paste-screen.tsx';
import { ProgressScreen } from './progress-screen.tsx';
import { SavedScreen } from './saved-screen.tsx';
import { type ImportParameters, useImportMachine } from './use-import-machine.ts';
import { useSaveRecipe } from './use-save-recipe.ts';

/** Shows the screen for the import machine's state. */
export function ImportFlow(parameters: ImportParameters): ReactElement {
  const [snapshot, send] = useImportMachine(parameters);
  const isEnabled = useClientState((state) => state.config.import_enabled);
  const isOnline = useIsOnline();
  const saveRecipe = useSaveRecipe();
  const [savedRecipe, setSavedRecipe] = useState<Recipe | null>(null);
  const { url, text, errorMessage, failure, draft } = snapshot.context.progress;

  if (snapshot.matches('saved') && savedRecipe) return <SavedScreen recipe={savedRecipe} />;
  if (snapshot.matches('editing') && draft) {
    return (
      <DraftScreen
        purpose="create"
        draft={draft}
        onUpdate={(update) => send({ type: 'updateDraft', update })}
        onDiscard={() => {
          send({ type: 'reset' });
          if (draft.originalRecipeId) navigateBack();
        }}
        onSave={(validDraft) => {
          setSavedRecipe(saveRecipe(validDraft));
          send({ type: 'save' });
        }}
      />
    );
  }
  if (snapshot.matches('pastingText'))
    return <PasteScreen text={text ?? ''} errorMessage={errorMessage} send={send} />;
  if (!isEnabled) return <PausedScreen url={url} send={send} />;
  if (url === null) return <LinkScreen send={send} />;
  if (snapshot.matches('duplicate'))
    return <DuplicateScreen url={draft?.sourceUrl ?? url} send={send} />;
  if (snapshot.matches('browsing'))
    return <BrowserScreen initialUrl={failure?.url ?? url} send={send} />;
  if (errorMessage && errorMessage !== NO_RECIPE_MESSAGE)
    return <NotStartedScreen url={url} errorMessage={errorMessage} send={send} />;
  if (snapshot.matches('failed'))
    return <FailedScreen url={url} reason={failure?.reason ?? 'no_recipe'} send={send} />;
  return isOnline ? (
    <ProgressScreen url={url} send={send} />
  ) : (
    <OfflineScreen url={url} send={send} />
  );
}
