import type { Step } from '@weeknight/core/recipes/recipe.ts';
import { buildTimeline, getRowTitle } from '@weeknight/core/recipes/timeline.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';

const MIN_ROW_HEIGHT = 18;
const MAX_ROW_HEIGHT = 34;
const HEADING_HEIGHT = 22;

function listRowTitles(steps: Step[]): string[] {
  return [...new Set(steps.map(getRowTitle))];
}

export function getMinTimelineHeight(steps: Step[]): number {
  return HEADING_HEIGHT + listRowTitles(steps).length * MIN_ROW_HEIGHT;
}

/** The timeline without labels, with the step at `stepIndex` highlighted. */
export function StepTimeline({
  steps,
  stepIndex,
  maxHeight,
}: {
  steps: Step[];
  stepIndex: number;
  maxHeight: number;
}): ReactElement {
  const styles = useStyles();
  const { entries, totalSeconds } = buildTimeline(steps);
  const currentEntry = entries[stepIndex];
  const currentTitle = currentEntry && getRowTitle(currentEntry.step);
  const minute = Math.round((currentEntry?.startSeconds ?? 0) / 60);
  const titles = listRowTitles(steps);
  const height = Math.min(MAX_ROW_HEIGHT, (maxHeight - HEADING_HEIGHT) / titles.length);
  const toPercentage = (seconds: number): `${number}%` => `${(100 * seconds) / totalSeconds}%`;
  return (
    <View accessible>
      <Text
        variant="eyebrow"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.heading}
      >
        Minute {minute} of {Math.ceil(totalSeconds / 60)}
      </Text>
      {titles.map((title) => (
        <View key={title} style={[styles.row, { height }]}>
          <Text
            variant={title === currentTitle ? 'captionStrong' : 'caption'}
            color={title === currentTitle ? 'accent' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.track}>
            {entries
              .filter(({ step }) => getRowTitle(step) === title)
              .map((entry) => (
                <View
                  key={entry.step.order}
                  style={[
                    styles.bar,
                    entry.step.order <= stepIndex && styles.earlierBar,
                    entry === currentEntry && styles.currentBar,
                    {
                      left: toPercentage(entry.startSeconds),
                      width: toPercentage(entry.endSeconds - entry.startSeconds),
                    },
                  ]}
                />
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { height: HEADING_HEIGHT },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { width: 68 },
  track: { flex: 1, height: '80%', borderRadius: 5, backgroundColor: colors.surface },
  bar: {
    position: 'absolute',
    height: '100%',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.surface,
    backgroundColor: colors.textSecondary,
    opacity: 0.6,
  },
  earlierBar: { opacity: 0.25 },
  currentBar: { backgroundColor: colors.accent, opacity: 1 },
}));
