import { RECIPE_LIMITS } from '@weeknight/core/import/recipe-content.ts';
import type { ReactElement } from 'react';
import { TextField } from '../../../ui/text-field.tsx';
import type { DraftFieldsProps } from './draft-details.tsx';

export function DraftNotes({ draft, errors, onChange }: DraftFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Notes"
        placeholder="Swaps, tips, what to serve it with"
        value={draft.notes}
        error={errors.notes}
        multiline
        onChangeText={(notes) => onChange({ notes })}
      />
      {draft.sourceUrl === null && (
        <TextField
          label="Source"
          placeholder="A book or a person"
          value={draft.sourceName}
          maxLength={RECIPE_LIMITS.titleLength}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={(sourceName) => onChange({ sourceName })}
        />
      )}
    </>
  );
}
