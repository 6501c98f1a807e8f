import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING, TONES } from '../../ui/theme/tokens.ts';
import { openFeedback } from './open-feedback.ts';
import { RATING_APPEARANCES } from './rating-appearances.ts';
import { useFeedback } from './use-feedback.ts';

const NOTE_APPEARANCE = { label: 'Your note', icon: NotebookPen, tone: 'highlight' } as const;

/** The household's rating and note, which a press edits. Renders nothing without either. */
export function FeedbackCard({ recipeId }: { recipeId: string }): ReactElement | null {
  const styles = useStyles();
  const { rating, note } = useFeedback(recipeId);
  if (!rating && !note) return null;
  const { label, icon, tone } = rating ? RATING_APPEARANCES[rating] : NOTE_APPEARANCE;
  const color = TONES[tone].foreground;
  return (
    <Pressable
      accessibilityHint="Changes the rating or the note"
      style={[styles.card, styles.editableCard]}
      onPress={() => openFeedback(recipeId)}
    >
      <View style={styles.header}>
        <Icon icon={icon} size={16} color={color} isFilled={rating === 'loved'} />
        <Text variant="smallStrong" color={color} style={styles.label}>
          {label}
        </Text>
        <Icon icon={Pencil} size={16} color="textSecondary" />
      </View>
      {note !== '' && <Text>{note}</Text>}
    </Pressable>
  );
}

/** Renders nothing while `FeedbackCard` renders. */
export function AddFeedbackButton({ recipeId }: { recipeId: string }): ReactElement | null {
  const { rating, note } = useFeedback(recipeId);
  if (rating || note) return null;
  return (
    <Button
      label="Rate it or add a note"
      variant="secondary"
      icon={Heart}
      onPress={() => openFeedback(recipeId)}
    />
  );
}

/** The household's note, read-only. Renders nothing without one. */
export function FeedbackNote({ recipeId }: { recipeId: string }): ReactElement | null {
  const styles = useStyles();
  const { note } = useFeedback(recipeId);
  if (!note) return null;
  return (
    <View accessible style={[styles.card, styles.highlightedCard]}>
      <View style={styles.header}>
        <Icon icon={NOTE_APPEARANCE.icon} size={16} color="highlight" />
        <Text variant="smallStrong" color="highlight" style={styles.label}>
          {NOTE_APPEARANCE.label}
        </Text>
      </View>
      <Text variant="listItem">{note}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADII.control,
  },
  editableCard: { marginTop: SPACING.xs, backgroundColor: colors.fill },
  highlightedCard: { backgroundColor: colors.highlightSubtle },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));
