import { nameSchema } from '@weeknight/core/api/field-schemas.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAsyncAction } from '../hooks/use-async-action.ts';
import { useCloseSheet } from '../hooks/use-close-sheet.ts';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { TextField } from '../ui/text-field.tsx';

interface NameSheetProps {
  title: string;
  initialName?: string;
  placeholder?: string;
  submitLabel: string;
  /** Receives a valid name. The message of a rejection appears below the field. */
  onSubmit: (name: string, closeSheet: () => void) => unknown;
  children?: ReactNode;
}

/** A sheet that names or renames something. */
export function NameSheet({
  title,
  initialName = '',
  placeholder,
  submitLabel,
  onSubmit,
  children,
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const closeSheet = useCloseSheet(name !== initialName);
  // The sheet stays on screen while it closes, and a second press must not submit again.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submission = useAsyncAction(async () => {
    if (isSubmitted) return;
    await onSubmit(nameSchema.validateSync(name), closeSheet);
    setIsSubmitted(true);
  });

  return (
    <Sheet
      title={title}
      footer={
        <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.run} />
      }
    >
      <TextField
        label="Name"
        placeholder={placeholder}
        value={name}
        error={submission.errorMessage}
        maxLength={LIMITS.nameLength}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submission.run}
        onChangeText={(text) => {
          setName(text);
          submission.clearError();
        }}
      />
      {children}
    </Sheet>
  );
}
