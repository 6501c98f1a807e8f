import type { Step } from '@weeknight/core/recipes/recipe.ts';
import { buildTimeline, getRowTitle } from '@weeknight/core/recipes/timeline.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';

const ROW_HEIGHT = 18;

function listRowTitles(steps: Step[]): string[] {
  return [...new Set(steps.map(getRowTitle))];
}

export function getTimelineHeight(steps: Step[]): number {
  return listRowTitles(steps).length * ROW_HEIGHT;
}

/** The timeline without labels, with the step at `stepIndex` highlighted. */
export function StepTimeline({
  steps,
  stepIndex,
}: {
  steps: Step[];
  stepIndex: number;
}): ReactElement {
  const styles = useStyles();
  const { entries, totalSeconds } = buildTimeline(steps);
  const currentEntry = entries[stepIndex];
  const currentTitle = currentEntry && getRowTitle(currentEntry.step);
  const minute = Math.round((currentEntry?.startSeconds ?? 0) / 60);
  const toPercentage = (seconds: number): `${number}%` => `${(100 * seconds) / totalSeconds}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Timeline: minute ${minute} of ${Math.ceil(totalSeconds / 60)}`}
    >
      {listRowTitles(steps).map((title) => (
        <View key={title} style={styles.row}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, height: ROW_HEIGHT },
  title: { width: 68 },
  track: { flex: 1, height: 14, borderRadius: 5, backgroundColor: colors.surface },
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
