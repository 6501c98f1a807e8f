import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene } from '../../ui/scene.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { ResumeCookingCard } from '../cook/resume-cooking-card.tsx';
import { useHasLoadedPlan, usePlan, type Plan } from '../plan/use-plan.ts';
import { DateCard } from './date-card.tsx';
import { HomeHeader } from './home-header.tsx';
import { HomePlaceholder } from './home-placeholder.tsx';
import { PlanWeekButton } from './plan-week-button.tsx';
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

  return (
    <TabScreen>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <HomeHeader selection={selection} />
        <WeekStrip plan={plan} selection={selection} />
        <ResumeCookingCard />
        {hasLoadedPlan ? <HomeContent plan={plan} selection={selection} /> : <HomePlaceholder />}
      </ScrollView>
    </TabScreen>
  );
}

function HomeContent({ plan, selection }: { plan: Plan; selection: DateSelection }): ReactElement {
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
});
