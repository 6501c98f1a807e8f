import type { TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { parseCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { ProposalStep, type ProposalStepProps } from './proposal-step.tsx';
import { LoadingStep } from './status-steps.tsx';
import { useLoadedValue } from './use-loaded-value.ts';

/** Returns the span of `dates` with a day's margin on each side, for events that cross its bounds. */
function getQueryRange(dates: CalendarDate[]): TimeInterval {
  const startTimes = dates.map((date) => parseCalendarDate(date).getTime());
  return {
    startTime: Math.min(...startTimes) - DAY_MS,
    endTime: Math.max(...startTimes) + 2 * DAY_MS,
  };
}

/** Reads the busy intervals on mount, then shows the proposal. A failed read gives light slots. */
export function ProposalLoader(props: Omit<ProposalStepProps, 'busyIntervals'>): ReactElement {
  const { access, context } = props;
  const { calendarReader } = useServices();
  const { value, hasFailed, reload } = useLoadedValue(async () =>
    access.selectedIds?.length
      ? calendarReader.listBusyIntervals(access.selectedIds, getQueryRange(context.weekDates))
      : [],
  );

  if (hasFailed) {
    return (
      <ProposalStep
        key="failed"
        {...props}
        access={{ ...access, status: 'failed', reload }}
        busyIntervals={[]}
      />
    );
  }
  return value ? <ProposalStep key="loaded" {...props} busyIntervals={value} /> : <LoadingStep />;
}
