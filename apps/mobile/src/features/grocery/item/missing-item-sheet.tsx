import type { ReactElement } from 'react';
import { NoticeSheet } from '../../../ui/notice-sheet.tsx';

export function MissingItemSheet(): ReactElement {
  return (
    <NoticeSheet
      title="No longer on the list"
      message="This item was bought or deleted, or the plan changed."
    />
  );
}
