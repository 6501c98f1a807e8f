import { getPageIndex, listPageDates } from '@weeknight/core/plan/week-pages.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { Redirect } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { buildPaywallHref } from '../../navigation/open-paywall.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useDateParam } from '../plan/use-date-param.ts';
import { useHasLoadedPlan, usePlan } from '../plan/use-plan.ts';
import { useWeekContext } from '../recipe-picker/use-week-context.ts';
import { CalendarsStep } from './calendars-step.tsx';
import { PermissionStep } from './permission-step.tsx';
import { ProposalLoader } from './proposal-loader.tsx';
import { LoadingStep, OfflineStep } from './status-steps.tsx';
import { useCalendarAccess } from './use-calendar-access.ts';

/** Proposes the page of the plan that contains the route's `date`. */
export function PlanWeekScreen(): ReactElement {
  const date = useDateParam();
  const hasPaidAccess = useHasPaidAccess();
  const hasLoadedPlan = useHasLoadedPlan();
  const isOnline = useIsOnline();
  // A connection that drops later only disables Accept, so the user's proposal is kept.
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);

  if (!hasPaidAccess) return <Redirect href={buildPaywallHref(`/plan-week?date=${date}`)} />;
  if (!hasBeenOnline) return <OfflineStep />;
  return hasLoadedPlan ? <PlanWeekFlow requestedDate={date} /> : <LoadingStep />;
}

function PlanWeekFlow({ requestedDate }: { requestedDate: CalendarDate }): ReactElement {
  const plan = usePlan();
  const access = useCalendarAccess();
  const { firstWeekday } = useServices().deviceLocale;
  // Unlike `plan.today`, it does not change at midnight, which would discard the proposal.
  const [startDate] = useState(plan.today);
  const [pageIndex, setPageIndex] = useState(() =>
    getPageIndex(requestedDate, startDate, firstWeekday),
  );
  const weekDates = useMemo(
    () => listPageDates(pageIndex, startDate, firstWeekday),
    [pageIndex, startDate, firstWeekday],
  );
  const [isChoosingCalendars, setIsChoosingCalendars] = useState(false);
  const context = useWeekContext(plan, weekDates);

  if (access.status === 'loading') return <LoadingStep />;
  if (access.status === 'undetermined')
    return <PermissionStep onContinue={access.requestPermission} />;
  if (isChoosingCalendars || (access.calendars.length > 0 && !access.selectedIds)) {
    return (
      <CalendarsStep
        calendars={access.calendars}
        initialIds={access.selectedIds}
        onSubmit={(calendarIds) => {
          access.selectCalendars(calendarIds);
          setIsChoosingCalendars(false);
        }}
      />
    );
  }
  return (
    <ProposalLoader
      // A change to either of these inputs invalidates the proposal.
      key={JSON.stringify([pageIndex, access.selectedIds])}
      context={context}
      access={access}
      onChangeWeek={(weekOffset) => setPageIndex(pageIndex + weekOffset)}
      onChooseCalendars={() => setIsChoosingCalendars(true)}
    />
  );
}
