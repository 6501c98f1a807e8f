import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useMachine } from '@xstate/react';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SnapshotFrom } from 'xstate';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useServices } from '../../services/services-provider.tsx';
import { importMachine, type SendImportEvent } from './import-machine.ts';
import { type ImportProgress, NO_PROGRESS } from './import-progress.ts';
import { PENDING_SHARE_KEY } from './pending-share.ts';

const PROGRESS_KEY = defineStorageKey<ImportProgress>('importProgress');

/** Runs the machine from its stored progress, and feeds it the pending share of each `shareId`. */
export function useImportMachine(
  shareId: string | undefined,
): [SnapshotFrom<typeof importMachine>, SendImportEvent] {
  const { client, generateId, storage } = useServices();
  const confirm = useConfirm();
  const [input] = useState(() => ({
    api: client.api,
    generateId,
    progress: storage.read(PROGRESS_KEY) ?? NO_PROGRESS,
  }));
  const [snapshot, send] = useMachine(importMachine, { input });
  const { progress } = snapshot.context;

  useEffect(() => storage.write(PROGRESS_KEY, progress), [progress, storage]);

  const importPendingShare = useEffectEvent(async () => {
    const share = storage.read(PENDING_SHARE_KEY);
    if (!share) return;
    storage.remove(PENDING_SHARE_KEY);
    const hasUnsavedInput = progress.draft !== null || Boolean(progress.text?.trim());
    const canStart =
      !hasUnsavedInput ||
      (await confirm({
        title: 'Replace your unsaved draft?',
        message: 'Importing what you just shared discards the draft you were working on.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep draft',
        isDestructive: true,
      }));
    if (!canStart) return;
    send({ type: 'reset' });
    send({ type: 'submitText', text: share.text });
  });
  useEffect(() => void importPendingShare(), [shareId]);

  return [snapshot, send];
}
