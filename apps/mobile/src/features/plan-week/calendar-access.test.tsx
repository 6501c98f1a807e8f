import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { restartApp } from '../../test/render-app.tsx';
import { getEntry } from '../plan/test/render-plan.ts';
import { PLAN_WEEK_PATH, renderPlanWeek, TUESDAY } from './test/render-plan-week.ts';

test('acceptance 9: a Tuesday with two busy hours is tagged busy and gets 20 minutes or less', async () => {
  const app = await renderPlanWeek({ permission: 'undetermined' });
  await pressControl('button', 'Continue');
  await act(async () => app.fakes.dialogPresenter.pressButton('Allow'));
  await pressControl('button', 'Plan around these');
  expect(await screen.findByRole('button', { name: /^Tue 19 Busy/ })).toBeOnTheScreen();

  await pressControl('button', 'Accept 7 dinners');
  const entry = getEntry(app, TUESDAY)!;
  const recipe = app.client.store.getState().catalog.find(({ id }) => id === entry.recipeId)!;
  expect(entry.nightLoad).toBe('busy');
  expect(recipe.strategies.quickest.totalMinutes).toBeLessThanOrEqual(20);
});

test('explains calendar access before the system prompt', async () => {
  const { fakes } = await renderPlanWeek({ permission: 'undetermined' });
  expect(await screen.findByText('Only busy or free')).toBeOnTheScreen();
  expect(fakes.dialogPresenter.getDialog()).toBeNull();
});

test('Continue is the only way out of the explanation', async () => {
  await renderPlanWeek({ permission: 'undetermined' });
  await screen.findByText('Only busy or free');
  expect(screen.getByRole('button')).toHaveTextContent('Continue');
});

test.each([
  { calendarState: { permission: 'denied' as const }, expected: 'Calendar access is off' },
  { calendarState: { calendars: [] }, expected: 'This phone has no calendars' },
  { calendarState: { isFailing: true }, expected: 'Your calendar couldn’t be read' },
])('every slot is light under the banner "$expected"', async ({ calendarState, expected }) => {
  await renderPlanWeek({ permission: 'granted', ...calendarState });
  expect(await screen.findByText(`${expected}, so every night starts as light.`)).toBeOnTheScreen();
  expect(screen.getAllByText('Light evening')).toHaveLength(7);
});

test('a calendar that cannot be read is not reported as free', async () => {
  await renderPlanWeek({ permission: 'granted', isFailing: true });
  await screen.findByText('Your week, planned');
  expect(screen.queryByText(/No busy nights/)).toBeNull();
});

test('a deselected calendar is still ignored after a restart', async () => {
  const app = await renderPlanWeek({ permission: 'granted' });
  await pressControl('checkbox', 'Work');
  await pressControl('button', 'Plan around these');
  await restartApp(app, PLAN_WEEK_PATH);
  expect(await screen.findByText('1 calendar')).toBeOnTheScreen();
  expect(screen.queryByText('Busy evening')).toBeNull();
});

test('a free user is redirected to the Paywall', async () => {
  await renderPlanWeek({}, { session: { isSubscribed: false } });
  expect(await screen.findByText('One subscription feeds the whole household')).toBeOnTheScreen();
});

test('says that it needs a connection when opened offline', async () => {
  await renderPlanWeek({}, { prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false) });
  expect(await screen.findByText(/^Planning a whole week needs a connection/)).toBeOnTheScreen();
});
