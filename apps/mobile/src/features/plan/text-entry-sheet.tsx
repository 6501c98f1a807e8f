import type { ReactElement } from 'react';
import { useToday } from '../../hooks/use-today.ts';
import { NameSheet } from '../../components/name-sheet.tsx';
import { formatDateName } from './format-plan-date.ts';
import { useDateParam } from './use-date-param.ts';
import { useEntryParam } from './use-entry-param.ts';
import { usePlanEditor } from './use-plan-editor.ts';

/** Plans free text for the route's `date`, in place of the entry with its `planEntryId` if it has one. */
export function TextEntrySheet(): ReactElement {
  const date = useDateParam();
  const today = useToday();
  const replacedGroup = useEntryParam();
  const { addEntry } = usePlanEditor();
  const previousText = replacedGroup?.kind === 'text' ? replacedGroup.text : null;

  return (
    <NameSheet
      title="What’s for dinner?"
      initialName={previousText ?? ''}
      placeholder="Pizza night"
      submitLabel={`Plan for ${formatDateName(date, today)}`}
      onSubmit={(text, closeSheet) => {
        closeSheet();
        addEntry({ date, kind: 'text', text }, replacedGroup ? [replacedGroup] : []);
      }}
    />
  );
}
