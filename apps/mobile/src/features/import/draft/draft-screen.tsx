import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import type { DraftUpdate, RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useConfirm } from '../../../hooks/use-confirm.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { NavigationHeader } from '../../../ui/navigation-header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { DraftDetails } from './draft-details.tsx';
import { DraftNotes } from './draft-notes.tsx';
import { IngredientList } from './ingredient-list.tsx';
import { MissingFoods } from './missing-foods.tsx';
import { OmittedText } from './omitted-text.tsx';
import { StepList } from './step-list.tsx';
import { useLineEditor } from './use-line-editor.ts';
import { validateDraft } from './validate-draft.ts';

const PURPOSES = {
  create: {
    title: 'Review recipe',
    saveLabel: 'Save recipe',
    discardLabel: 'Discard draft',
    discardIcon: Trash,
  },
  edit: {
    title: 'Edit recipe',
    saveLabel: 'Save changes',
    discardLabel: 'Discard changes',
    discardIcon: RotateCcw,
  },
};
const FIELD_LABELS: Record<string, string> = { totalMinutes: 'time' };

interface DraftScreenProps {
  purpose: keyof typeof PURPOSES;
  draft: RecipeDraft;
  notice?: string;
  onUpdate: (update: DraftUpdate) => void;
  /** Omitted while there is nothing to discard. */
  onDiscard?: () => void;
  onSave: (content: RecipeContent) => void;
}

export function DraftScreen({
  purpose,
  draft,
  notice,
  onUpdate,
  onDiscard,
  onSave,
}: DraftScreenProps): ReactElement {
  const { title, saveLabel, discardLabel, discardIcon } = PURPOSES[purpose];
  const confirm = useConfirm();
  const editor = useLineEditor(onUpdate);
  const [isBlankAtStart] = useState(draft.ingredients.length + draft.steps.length === 0);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = showsErrors ? validateDraft(draft).errors : {};
  const invalidFields = Object.keys(errors).map((name) => FIELD_LABELS[name] ?? name);

  function changeFields(changes: Partial<RecipeDraft>): void {
    onUpdate((current) => ({ ...current, ...changes }));
  }

  function saveDraft(): void {
    const { content } = validateDraft(draft);
    if (content) onSave(content);
    else setShowsErrors(true);
  }

  async function discardDraft(): Promise<void> {
    if (await confirm({ title: `${discardLabel}?`, confirmLabel: 'Discard', isDestructive: true }))
      onDiscard?.();
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={isBlankAtStart ? 'New recipe' : title}
          trailing={
            onDiscard && (
              <IconButton icon={discardIcon} label={discardLabel} onPress={discardDraft} />
            )
          }
        />
      }
      footer={
        <>
          {invalidFields.length > 0 && (
            <FieldError message={`Check the ${formatList(invalidFields)}.`} />
          )}
          <Button label={saveLabel} onPress={saveDraft} />
        </>
      }
    >
      {notice !== undefined && <Banner message={notice} />}
      <DraftDetails draft={draft} errors={errors} onChange={changeFields} />
      <IngredientList lines={draft.ingredients} editor={editor} errorMessage={errors.ingredients} />
      <MissingFoods draft={draft} editor={editor} />
      <StepList lines={draft.steps} editor={editor} errorMessage={errors.steps} />
      <OmittedText lines={draft.omittedLines ?? []} editor={editor} onUpdate={onUpdate} />
      <DraftNotes draft={draft} errors={errors} onChange={changeFields} />
    </Screen>
  );
}
