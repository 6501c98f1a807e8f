import { RATINGS, type Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING, TONES } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { RATING_APPEARANCES } from './rating-appearances.ts';

interface RatingPickerProps {
  value: Rating | null;
  /** Receives null when the selected rating is pressed. */
  onChange: (rating: Rating | null) => void;
}

export function RatingPicker({ value, onChange }: RatingPickerProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  function toggleRating(rating: Rating): void {
    playSelectionHaptic();
    onChange(rating === value ? null : rating);
  }

  function renderOption(rating: Rating): ReactElement {
    const { label, icon, tone } = RATING_APPEARANCES[rating];
    const isSelected = rating === value;
    const { foreground, background } = TONES[isSelected ? tone : 'surface'];
    return (
      <Pressable
        key={rating}
        role="radio"
        aria-checked={isSelected}
        style={[
          styles.option,
          hasLargeText ? styles.wideOption : styles.tile,
          {
            backgroundColor: colors[background],
            borderColor: colors[isSelected ? foreground : 'border'],
          },
        ]}
        onPress={() => toggleRating(rating)}
      >
        <Icon
          icon={icon}
          size={26}
          color={foreground}
          isFilled={isSelected && rating === 'loved'}
        />
        <Text variant="smallStrong" color={foreground} align="center">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.group}>
      <View
        role="radiogroup"
        aria-label="Rating"
        style={[styles.group, !hasLargeText && styles.row]}
      >
        {RATINGS.map(renderOption)}
      </View>
      <Text variant="small" color="textSecondary" align="center" aria-live="polite">
        {value ? RATING_APPEARANCES[value].effect : 'Your answer shapes what we suggest.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  option: { alignItems: 'center', gap: SPACING.sm, borderWidth: 1.5, borderRadius: RADII.field },
  tile: { flex: 1, paddingVertical: SPACING.lg },
  wideOption: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
