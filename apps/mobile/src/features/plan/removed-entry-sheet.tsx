import type { ReactElement } from 'react';
import { NoticeSheet } from '../../ui/notice-sheet.tsx';

/** Replaces an open sheet whose entry was deleted on another device. */
export function RemovedEntrySheet(): ReactElement {
  return (
    <NoticeSheet
      title="No longer planned"
      message="This dinner was removed or replaced in the meantime."
    />
  );
}
