import { screen } from '@testing-library/react-native';
import type { FakeCalendarState } from '../../../../../../dev/fakes/app/fake-calendar-reader.ts';
import { pressControl } from '../../../test/press-control.ts';
import { NEXT_WEEK_START } from '../../plan/test/plan-scenario.ts';
import { renderPlan, type RenderPlanOptions } from '../../plan/test/render-plan.ts';

export const PLAN_WEEK_PATH = `/plan-week?date=${NEXT_WEEK_START}`;
export const MONDAY = '2027-01-18';
export const TUESDAY = '2027-01-19';

/** Opens Plan Week for a subscriber whose Work calendar is busy on Tuesday from 17:00 to 19:00. */
export function renderPlanWeek(
  calendarState: Partial<FakeCalendarState>,
  { prepare, ...options }: RenderPlanOptions = {},
) {
  return renderPlan({
    path: PLAN_WEEK_PATH,
    session: { isSubscribed: true },
    ...options,
    prepare: (app) => {
      app.fakes.calendarReader.store.setState({
        events: [{ calendarId: 'work', weekday: 2, start: '17:00', end: '19:00' }],
        ...calendarState,
      });
      return prepare?.(app);
    },
  });
}

export async function renderProposal(options?: RenderPlanOptions) {
  const app = await renderPlanWeek({ permission: 'granted' }, options);
  await pressControl('button', 'Plan around these');
  await screen.findByText('Your week, planned');
  return app;
}
