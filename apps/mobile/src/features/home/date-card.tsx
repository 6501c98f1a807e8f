import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/divider.tsx';
import { EntryWarning } from '../plan/entry-warning.tsx';
import type { Plan } from '../plan/use-plan.ts';
import { EmptyDateCard } from './empty-date-card.tsx';
import { EntryRow } from './entry-row.tsx';
import { MainEntry } from './main-entry.tsx';

/** The entries of the selected date. */
export function DateCard({ plan, date }: { plan: Plan; date: CalendarDate }): ReactElement {
  const [mainGroup, ...otherGroups] = listDateGroups(plan, date);
  if (!mainGroup) return <EmptyDateCard plan={plan} date={date} />;

  return (
    <>
      <Card isPadded={false}>
        <MainEntry plan={plan} group={mainGroup} date={date} />
        {otherGroups.map((group) => (
          <Fragment key={group.id}>
            <Divider />
            <EntryRow plan={plan} group={group} />
          </Fragment>
        ))}
      </Card>
      <EntryWarning plan={plan} group={mainGroup} />
    </>
  );
}
