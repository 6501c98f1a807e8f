import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { DraftScreen } from './draft/draft-screen.tsx';
import { FailedScreen, OfflineScreen, PausedScreen } from './interruption-screens.tsx';
import { LinkScreen } from './link-screen.tsx';
import { PasteScreen } from './paste-screen.tsx';
import { ProgressScreen } from './progress-screen.tsx';
import { SavedScreen } from './saved-screen.tsx';
import { useImportMachine } from './use-import-machine.ts';
import { useSaveRecipe } from './use-save-recipe.ts';

/** Shows the screen for the import machine's state. */
export function ImportFlow({ shareId }: { shareId: string | undefined }): ReactElement {
  const [snapshot, send] = useImportMachine(shareId);
  const isEnabled = useClientState((state) => state.config.import_enabled);
  const isOnline = useIsOnline();
  const saveRecipe = useSaveRecipe();
  const [savedRecipe, setSavedRecipe] = useState<Recipe | null>(null);
  const { url, text, errorMessage, draft } = snapshot.context.progress;

  if (snapshot.matches('saved') && savedRecipe) return <SavedScreen recipe={savedRecipe} />;
  if (snapshot.matches('editing') && draft) {
    return (
      <DraftScreen
        purpose="create"
        draft={draft}
        onUpdate={(update) => send({ type: 'updateDraft', update })}
        onDiscard={() => send({ type: 'reset' })}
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
  if (snapshot.matches('failed'))
    return <FailedScreen url={url} errorMessage={errorMessage} send={send} />;
  return isOnline ? (
    <ProgressScreen url={url} send={send} />
  ) : (
    <OfflineScreen url={url} send={send} />
  );
}
