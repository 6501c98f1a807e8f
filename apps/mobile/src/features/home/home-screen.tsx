import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene } from '../../ui/scene.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { ResumeCookingCard } from '../cook/resume-cooking-card.tsx';
import { useCookValue } from '../cook/session/use-cook-session.ts';
import { useHasLoadedPlan, usePlan, type Plan } from '../plan/use-plan.ts';
import { DateCard } from './date-card.tsx';
import { HomeHeader } from './home-header.tsx';
import { HomePlaceholder } from './home-placeholder.tsx';
import { isSessionOfGroup } from './is-session-of-group.ts';
import { PlanWeekButton } from './plan-week-button.tsx';
import { SkippedEntryPrompt } from './skipped-entry-prompt.tsx';
import { UndatedEntries } from './undated-entries.tsx';
import { useSelectedDate, type DateSelection } from './use-selected-date.ts';
import { WeekActions } from './week-actions.tsx';
import { WeekList } from './week-list.tsx';
import { WeekStrip } from './week-strip.tsx';

export function HomeScreen(): ReactElement {
  const plan = usePlan();
  const hasLoadedPlan = useHasLoadedPlan();
  const selection = useSelectedDate(plan);
  const refreshControl = useRefreshControl();
  const isShort = useIsShortWindow();

  return (
    <TabScreen>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, isShort && styles.denseContent]}
      >
        <HomeHeader selection={selection} />
        <WeekStrip plan={plan} selection={selection} />
        <OtherSessionCard plan={plan} selection={selection} />
        {hasLoadedPlan ? <HomeContent plan={plan} selection={selection} /> : <HomePlaceholder />}
      </ScrollView>
    </TabScreen>
  );
}

interface SectionProps {
  plan: Plan;
  selection: DateSelection;
}

/** The unfinished cook session, unless the card of the selected date resumes it. */
function OtherSessionCard({ plan, selection }: SectionProps): ReactElement | null {
  const [mainGroup] = listDateGroups(plan, selection.selectedDate);
  const isResumedByCard = useCookValue(
    ({ context }) => mainGroup && isSessionOfGroup(context, mainGroup),
  );
  return isResumedByCard ? null : <ResumeCookingCard />;
}

function HomeContent({ plan, selection }: SectionProps): ReactElement {
  if (plan.groups.length === 0) {
    return (
      <EmptyState
        illustration={<Scene name="firstMeal" />}
        title="Plan your first dinner"
        message="Pick something that takes 30 minutes or less. We’ll write the grocery list."
      >
        <Button label="Browse" onPress={() => router.navigate('/browse')} />
        <PlanWeekButton weekDates={selection.weekDates} variant="text" />
      </EmptyState>
    );
  }
  return (
    <>
      <DateCard plan={plan} date={selection.selectedDate} />
      {selection.pageIndex === 0 && <SkippedEntryPrompt plan={plan} />}
      <WeekList plan={plan} selection={selection} />
      <UndatedEntries plan={plan} />
      <WeekActions plan={plan} selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.lg,
  },
  denseContent: { gap: SPACING.sm },
});
