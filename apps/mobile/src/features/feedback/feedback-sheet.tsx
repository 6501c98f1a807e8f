import { MAX_FEEDBACK_NOTE_LENGTH, type Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useCloseSheet } from '../../hooks/use-close-sheet.ts';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { NoticeSheet } from '../../ui/notice-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { RatingPicker } from './rating-picker.tsx';
import { useFeedback } from './use-feedback.ts';

/** A rating is saved when it is pressed, so that closing the sheet keeps it. Done saves the note. */
export function FeedbackSheet(): ReactElement {
  const { recipeId = '' } = useLocalSearchParams<{ recipeId?: string }>();
  const client = useClient();
  const { household } = useAccount();
  const recipe = useRecipe(recipeId);
  const feedback = useFeedback(recipeId);
  // The sheet shows the synced note until the user types.
  const [noteEdit, setNoteEdit] = useState<{ note: string; seenNote: string } | null>(null);
  const { note, seenNote } = noteEdit ?? { note: feedback.note, seenNote: feedback.note };
  const isNoteEdited = note.trim() !== seenNote;
  const closeSheet = useCloseSheet(isNoteEdited);

  if (!recipe) {
    return (
      <NoticeSheet
        title="This recipe is gone"
        message="It’s no longer available, so it can’t be rated."
      />
    );
  }

  function saveRating(rating: Rating | null): void {
    client.applyMutations([{ type: 'setRecipeFeedback', id: recipeId, rating }]);
  }

  function submitSheet(): void {
    if (isNoteEdited)
      client.applyMutations([
        { type: 'setRecipeFeedback', id: recipeId, note: note.trim() || null, seenNote },
      ]);
    closeSheet();
  }

  const hasAnswer = feedback.rating !== null || note !== '' || isNoteEdited;
  return (
    <Sheet
      title="Make it again?"
      subtitle={recipe.title}
      footer={
        <Button
          label={hasAnswer ? 'Done' : 'Skip'}
          variant={hasAnswer ? 'primary' : 'secondary'}
          onPress={submitSheet}
        />
      }
    >
      <RatingPicker value={feedback.rating} onChange={saveRating} />
      <TextField
        label="Note for next time"
        placeholder="Double the sauce. Start the rice first."
        hint={`${household ? 'Your household sees it' : 'You’ll see it'} on the recipe and before cooking.`}
        multiline
        autoCapitalize="sentences"
        maxLength={Math.max(MAX_FEEDBACK_NOTE_LENGTH, seenNote.length)}
        value={note}
        onChangeText={(text) => setNoteEdit({ note: text, seenNote })}
      />
    </Sheet>
  );
}
