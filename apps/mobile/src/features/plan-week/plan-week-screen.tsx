import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { buildPaywallHref } from '../../navigation/open-paywall.ts';
import { useDateParam } from '../plan/use-date-param.ts';
import { useHasLoadedPlan, usePlan } from '../plan/use-plan.ts';
import { useWeekContext } from '../recipe-picker/use-week-context.ts';
import { CalendarsStep } from './calendars-step.tsx';
import { PermissionStep } from './permission-step.tsx';
import { ProposalLoader } from './proposal-loader.tsx';
import { LoadingStep, OfflineStep } from './status-steps.tsx';
import { useCalendarAccess } from './use-calendar-access.ts';

/** With fewer dates left in the current week, the flow opens on the next one. */
const MIN_REMAINING_DATE_COUNT = 3;

function getInitialDate(requestedDate: CalendarDate, today: CalendarDate): CalendarDate {
  const minDate = addCalendarDays(today, MIN_REMAINING_DATE_COUNT - 1);
  return requestedDate > minDate ? requestedDate : minDate;
}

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
  const [date, setDate] = useState(() => getInitialDate(requestedDate, plan.today));
  const [isChoosingCalendars, setIsChoosingCalendars] = useState(false);
  const context = useWeekContext(plan, date);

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
      key={JSON.stringify([date, access.selectedIds])}
      context={context}
      access={access}
      onChangeWeek={(weekOffset) => setDate(addCalendarDays(date, weekOffset * DAYS_PER_WEEK))}
      onChooseCalendars={() => setIsChoosingCalendars(true)}
    />
  );
}
