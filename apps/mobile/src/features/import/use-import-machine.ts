import { copyRecipeContent } from '@weeknight/core/import/copy-recipe.ts';
import { findRecipeBySource } from '@weeknight/core/import/source-key.ts';
import { useActorRef, useSelector } from '@xstate/react';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { SnapshotFrom } from 'xstate';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useServices } from '../../services/services-provider.tsx';
import { importMachine, type SendImportEvent } from './import-machine.ts';
import { IMPORT_PROGRESS_KEY, NO_PROGRESS } from './import-progress.ts';
import { PENDING_SHARE_KEY } from './pending-share.ts';

/** `shareId` changes with each share. `originalRecipeId` and `strategy` name a recipe to copy. */
export type ImportParameters = Partial<Record<'shareId' | 'originalRecipeId' | 'strategy', string>>;

/** Runs the machine from its stored progress, and starts the import that `parameters` request. */
export function useImportMachine({
  shareId,
  originalRecipeId,
  strategy,
}: ImportParameters): [SnapshotFrom<typeof importMachine>, SendImportEvent] {
  const { client, downloadPage, generateId, storage } = useServices();
  const confirm = useConfirm();
  const [input] = useState(() => ({
    api: client.api,
    downloadPage,
    hasImported(url: string): boolean {
      const { sharedRows, account } = client.store.getState();
      return findRecipeBySource(sharedRows.importedRecipes, url, account?.user.id) !== undefined;
    },
    generateId,
    progress: { ...NO_PROGRESS, ...storage.read(IMPORT_PROGRESS_KEY) },
  }));
  // Unlike an effect, the observer also stores an event that is sent as the screen closes.
  const storeProgress = useCallback(
    ({ context }: SnapshotFrom<typeof importMachine>) =>
      storage.write(IMPORT_PROGRESS_KEY, context.progress),
    [storage],
  );
  const actor = useActorRef(importMachine, { input }, storeProgress);
  const snapshot = useSelector(actor, (state) => state);
  const { send } = actor;

  async function restartWith(event: Parameters<SendImportEvent>[0]): Promise<void> {
    const { draft, text } = snapshot.context.progress;
    const canStart =
      (draft === null && !text?.trim()) ||
      (await confirm({
        title: 'Replace your unsaved draft?',
        message: 'Starting this recipe discards the draft you were working on.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep draft',
        isDestructive: true,
      }));
    if (!canStart) return;
    send({ type: 'reset' });
    send(event);
  }

  const startRequestedImport = useEffectEvent(async () => {
    const original = client.store.getState().catalog.find(({ id }) => id === originalRecipeId);
    const share = storage.read(PENDING_SHARE_KEY);
    if (!shareId && original?.source === 'library' && !original.requiresEntitlement) {
      if (snapshot.context.progress.draft?.originalRecipeId === original.id) return;
      const content = copyRecipeContent(original, strategy === 'dishSaver' ? strategy : 'quickest');
      await restartWith({ type: 'openDraft', draft: { ...content, title: `My ${content.title}` } });
    } else if (share) {
      storage.remove(PENDING_SHARE_KEY);
      await restartWith({ type: 'submitText', text: share.text });
    }
  });
  useEffect(() => void startRequestedImport(), [shareId, originalRecipeId]);

  return [snapshot, send];
}
