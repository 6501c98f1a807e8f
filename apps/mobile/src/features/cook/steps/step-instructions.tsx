import { useState, type ReactElement } from 'react';
import { Text as NativeText, ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE, TEXT_VARIANTS } from '../../../ui/theme/typography.ts';
import type { FormattedStep } from './format-step.ts';

const MIN_FONT_SIZE = 20;
const FONT_SIZES = [TEXT_VARIANTS.cookStep.fontSize, 27, 24, 22];
const LINE_HEIGHT_RATIO = 1.26;
/** Larger sizes for a short step without a timer, on a screen that fits their longest words. */
const ENLARGEMENTS = [
  { fontSize: 42, maxTextLength: 80, minWidth: 375 },
  { fontSize: 36, maxTextLength: 130, minWidth: 340 },
];

/** The no-break space keeps each quantity on one line with its unit. */
function joinAmounts(amounts: string[]): string {
  return amounts.map((amount) => amount.replace(' ', '\u00A0')).join(' · ');
}

interface StepInstructionsProps {
  step: FormattedStep;
  availableHeight: number;
  canEnlarge: boolean;
}

/** A hands-free cook cannot scroll, so the text takes the largest size that fits `availableHeight`. */
export function StepInstructions({
  step,
  availableHeight,
  canEnlarge,
}: StepInstructionsProps): ReactElement {
  const styles = useStyles();
  const [heightsByFontSize, setHeightsByFontSize] = useState<Record<number, number>>({});
  const { width, fontScale } = useWindowDimensions();
  const enlargedSizes = ENLARGEMENTS.filter(
    ({ maxTextLength, minWidth }) =>
      canEnlarge && step.text.length <= maxTextLength && width >= minWidth * fontScale,
  ).map((enlargement) => enlargement.fontSize);
  const fontSize =
    [...enlargedSizes, ...FONT_SIZES].find(
      (size) => (heightsByFontSize[size] ?? 0) <= availableHeight,
    ) ?? MIN_FONT_SIZE;
  const isDense = fontSize < TEXT_VARIANTS.cookStep.fontSize;
  const isMinimal = fontSize === MIN_FONT_SIZE;
  const isOverflowing = (heightsByFontSize[fontSize] ?? 0) > availableHeight;
  const hasAmounts = step.amounts.length > 0;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      onContentSizeChange={(_width, height) =>
        setHeightsByFontSize((heights) => ({ ...heights, [fontSize]: height }))
      }
      style={[styles.scroll, isOverflowing && styles.overflowing]}
      contentContainerStyle={styles.content}
    >
      <Text
        variant="cookStep"
        style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {step.segments.map(({ text, isIngredient }, index) =>
          isIngredient ? (
            <NativeText key={index} style={styles.ingredient}>
              {text}
            </NativeText>
          ) : (
            text
          ),
        )}
      </Text>
      {hasAmounts && isMinimal && (
        <Text variant="smallStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {joinAmounts(step.amounts)}
        </Text>
      )}
      {hasAmounts && !isMinimal && (
        <View style={styles.amounts}>
          {step.amounts.map((amount, index) => (
            <View key={index} style={[styles.amount, isDense && styles.denseAmount]}>
              <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {amount}
              </Text>
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { flexGrow: 0 },
  overflowing: { borderBottomWidth: 1, borderColor: colors.border },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  ingredient: { color: colors.accent },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  amount: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  denseAmount: { paddingHorizontal: 10, paddingVertical: 3 },
}));
