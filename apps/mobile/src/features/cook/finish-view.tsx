import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findSkippedTimer } from '@weeknight/core/cooking/hands-free-timers.ts';
import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import { describeCleanup } from '@weeknight/core/recipes/format-step.ts';
import { countRemainingEquipment } from '@weeknight/core/recipes/scale-strategy.ts';
import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useToday } from '../../hooks/use-today.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { formatCookedDate } from './history/format-cooked-date.ts';
import { useCookedCountIncluding } from './history/use-cooking-history.ts';
import { StatisticsCard } from './statistics-card.tsx';
import { WaitNotice } from './steps/step-notices.tsx';
import { useReadAloud } from './steps/use-read-aloud.ts';

const IMAGE_HEIGHT_RATIO = 0.3;

function getHeading(session: CookSession, today: CalendarDate): { title: string; message: string } {
  const { recipe, strategy, timers, finishedAt } = session;
  if (findSkippedTimer(session, session.stepIndex + 1))
    return { title: 'That’s every step', message: 'Wink left to go back to where you are.' };
  if (timers.some(isTimerPending)) {
    const cleanup = strategy.cleanups.find(({ stepIndex }) => stepIndex === session.stepIndex);
    return {
      title: 'Almost there',
      message: `${cleanup ? describeCleanup(cleanup) : 'Set the table.'} ${recipe.title} is done when the last timer rings.`,
    };
  }
  const cookedDate = finishedAt === null ? today : getCalendarDate(finishedAt);
  const dateText =
    cookedDate < today ? ` on ${formatCookedDate(cookedDate, today)}.` : '. Enjoy it.';
  return { title: 'Dinner is ready', message: `You made ${recipe.title}${dateText}` };
}

/** The page after the last step. */
export function FinishView({ session }: { session: CookSession }): ReactElement {
  const { recipe, strategy, servings } = session;
  const { height, fontScale } = useWindowDimensions();
  const imageSize = (height * IMAGE_HEIGHT_RATIO) / Math.max(fontScale, 1);
  const hasLargeText = useHasLargeText();
  const cookedCount = useCookedCountIncluding(recipe.id);
  const { title, message } = getHeading(session, useToday());
  useReadAloud(`${title}. ${message}`);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    >
      {!hasLargeText && (
        <Animated.View entering={ZoomIn.duration(300)}>
          <RecipeImage
            image={recipe.image}
            resolution="large"
            style={{ width: imageSize, height: imageSize, borderRadius: RADII.pill }}
          />
        </Animated.View>
      )}
      <View style={styles.labels}>
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <WaitNotice session={session} pageIndex={session.stepIndex + 1} />
      <StatisticsCard
        statistics={[
          { value: servings, label: 'servings', singularLabel: 'serving' },
          { value: countRemainingEquipment(strategy), label: 'left to wash' },
          { value: cookedCount, label: 'dinners so far', singularLabel: 'dinner so far' },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
  labels: { alignSelf: 'stretch', gap: SPACING.xs },
});
