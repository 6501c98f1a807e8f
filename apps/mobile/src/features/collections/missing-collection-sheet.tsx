import type { ReactElement } from 'react';
import { NoticeSheet } from '../../ui/notice-sheet.tsx';

/** Replaces a sheet whose collection is deleted on another device while it is open. */
export function MissingCollectionSheet(): ReactElement {
  return <NoticeSheet title="Collection deleted" message="It was just deleted on another phone." />;
}
