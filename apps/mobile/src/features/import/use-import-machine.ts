import { StoredValue } from '@weeknight/client/storage/stored-value.ts';
import { useMachine } from '@xstate/react';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SnapshotFrom } from 'xstate';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useServices } from '../../services/services-provider.tsx';
import { importMachine, type SendImportEvent } from './import-machine.ts';
import { type ImportProgress, NO_PROGRESS } from './import-progress.ts';
import { getPendingShare } from './pending-share.ts';

/** Runs the machine from its stored progress, and feeds it the pending share of each `shareId`. */
export function useImportMachine(
  shareId: string | undefined,
): [SnapshotFrom<typeof importMachine>, SendImportEvent] {
  const { client, generateId, storage } = useServices();
  const confirm = useConfirm();
  const [storedProgress] = useState(
    () => new StoredValue<ImportProgress>(storage, 'importProgress'),
  );
  const [input] = useState(() => ({
    api: client.api,
    generateId,
    progress: storedProgress.read() ?? NO_PROGRESS,
  }));
  const [snapshot, send] = useMachine(importMachine, { input });
  const { progress } = snapshot.context;

  useEffect(() => storedProgress.write(progress), [progress, storedProgress]);

  const importPendingShare = useEffectEvent(async () => {
    const share = getPendingShare(storage).read();
    if (!share) return;
    getPendingShare(storage).remove();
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
