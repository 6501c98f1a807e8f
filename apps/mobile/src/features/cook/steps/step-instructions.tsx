import { highlightIngredients } from '@weeknight/core/cooking/highlight-ingredients.ts';
import type { FormattedIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, ScrollView, useWindowDimensions } from 'react-native';
import { bindNumbersToUnits } from '../../../ui/bind-numbers-to-units.ts';
import { PinnedContent } from '../../../ui/font-scale.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';
import {
  getMaxFontScale,
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
} from '../../../ui/theme/typography.ts';
import { StepAmounts, type AmountsLayout } from './step-amounts.tsx';

interface Layout {
  fontSize: number;
  amountsLayout: AmountsLayout;
}

const LINE_HEIGHT_RATIO = 1.26;
/** The height that an enlarged layout leaves for the timeline below it. */
const OUTLOOK_HEIGHT = 130;
/** For a step without a timer, on a screen that fits the longest words of a short text. */
const ENLARGED_LAYOUTS: (Layout & { maxTextLength: number; minWindowWidth: number })[] = [
  { fontSize: 38, amountsLayout: 'largeTiles', maxTextLength: 80, minWindowWidth: 360 },
  { fontSize: 34, amountsLayout: 'largeTiles', maxTextLength: 120, minWindowWidth: 360 },
  { fontSize: 30, amountsLayout: 'tiles', maxTextLength: Infinity, minWindowWidth: 0 },
  { fontSize: 27, amountsLayout: 'tiles', maxTextLength: Infinity, minWindowWidth: 0 },
];
const LAYOUTS: Layout[] = [
  { fontSize: 30, amountsLayout: 'chips' },
  { fontSize: 27, amountsLayout: 'denseChips' },
  { fontSize: 24, amountsLayout: 'denseChips' },
  { fontSize: 22, amountsLayout: 'denseChips' },
  { fontSize: 20, amountsLayout: 'inline' },
];
const SMALLEST_LAYOUT: Layout = { fontSize: 17, amountsLayout: 'inline' };

/** Returns the smallest layout whose text is as large as body text at `fontScale`. */
function getSmallestReadableLayout(fontScale: number): Layout {
  const { body, cookStep } = TEXT_VARIANTS;
  const minFontSize = body.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const stepScale = Math.min(fontScale, getMaxFontScale(cookStep.fontSize));
  return (
    [...LAYOUTS, SMALLEST_LAYOUT].findLast(({ fontSize }) => fontSize * stepScale >= minFontSize) ??
    SMALLEST_LAYOUT
  );
}

interface StepInstructionsProps {
  text: string;
  divisionText: string | null;
  amounts: FormattedIngredient[];
  availableHeight: number;
  canEnlarge: boolean;
  isHandsFree: boolean;
  /** Called if even the smallest layout exceeds `availableHeight`. */
  onOverflow: () => void;
  /** Scrolls with the text. */
  children: ReactNode;
}

/**
 * Takes the largest layout that fits `availableHeight`. It scrolls rather than shrink below the
 * user's text size, except while `isHandsFree`, when the cook cannot scroll.
 */
export function StepInstructions({
  text,
  divisionText,
  amounts,
  availableHeight,
  canEnlarge,
  isHandsFree,
  onOverflow,
  children,
}: StepInstructionsProps): ReactElement {
  const styles = useStyles();
  const [heights, setHeights] = useState(new Map<Layout, number>());
  const { width, fontScale } = useWindowDimensions();
  const getHeight = (candidate: Layout): number => heights.get(candidate) ?? 0;
  const smallestLayout = isHandsFree ? SMALLEST_LAYOUT : getSmallestReadableLayout(fontScale);
  const layout =
    ENLARGED_LAYOUTS.find(
      (candidate) =>
        canEnlarge &&
        text.length <= candidate.maxTextLength &&
        width >= candidate.minWindowWidth * fontScale &&
        getHeight(candidate) <= availableHeight - OUTLOOK_HEIGHT,
    ) ??
    LAYOUTS.find(
      (candidate) =>
        candidate.fontSize >= smallestLayout.fontSize && getHeight(candidate) <= availableHeight,
    ) ??
    smallestLayout;
  const amountsView = amounts.length > 0 && (
    <StepAmounts amounts={amounts} layout={layout.amountsLayout} />
  );
  const { fontSize, amountsLayout } = layout;
  const isOverflowing = getHeight(layout) > availableHeight;
  useEffect(() => {
    if (isOverflowing) onOverflow();
  }, [isOverflowing, onOverflow]);
  const segments = highlightIngredients(
    bindNumbersToUnits(text),
    amounts.map(({ name }) => name),
  );

  return (
    <ScrollView
      // Each layout is measured, also one whose height equals the previous one's.
      key={`${fontSize} ${amountsLayout}`}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      onContentSizeChange={(_width, height) =>
        setHeights((current) => new Map(current).set(layout, height))
      }
      style={[styles.scroll, isOverflowing && styles.overflowing]}
      contentContainerStyle={styles.content}
    >
      {divisionText !== null && (
        <Text variant="bodyStrong" color="highlight" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {divisionText}
        </Text>
      )}
      <Text
        variant="cookStep"
        style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {segments.map((segment, index) =>
          segment.isIngredient ? (
            <NativeText key={index} style={styles.ingredient}>
              {segment.text}
            </NativeText>
          ) : (
            segment.text
          ),
        )}
      </Text>
      {isHandsFree ? <PinnedContent>{amountsView}</PinnedContent> : amountsView}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { flexGrow: 0 },
  overflowing: { marginBottom: SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  ingredient: { color: colors.accent },
}));
