import { act, screen, userEvent } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { restartApp } from '../../test/render-app.tsx';
import { setTimeZone } from '../../test/set-time-zone.ts';
import { buildAddMutation, TODAY, TOMORROW } from '../plan/test/plan-scenario.ts';
import { getEntry, renderPlan } from '../plan/test/render-plan.ts';

const SALMON_TONIGHT = buildAddMutation(TODAY, 'miso-salmon-bowl');

test('acceptance 1: an empty plan shows the "Plan your first dinner" prompt', async () => {
  await renderPlan();
  expect(await screen.findByRole('heading', { name: 'Plan your first dinner' })).toBeOnTheScreen();
});

test('tonight’s card shows when to start for the dinner time', async () => {
  await renderPlan({ session: { profile: { dinnerTime: '19:45' } }, mutations: [SALMON_TONIGHT] });
  expect(await screen.findByText(/^Start by 7:\d\d to eat at 7:45$/)).toBeOnTheScreen();
});

test('tonight’s card drops the start time once cooking has started', async () => {
  const app = await renderPlan({ mutations: [SALMON_TONIGHT] });
  await pressControl('button', 'Cook');
  await restartApp(app);
  await screen.findByLabelText('View Miso Salmon Bowl');
  expect(screen.queryByText(/^Start (by|now)/)).toBeNull();
});

test('at 18:30 on a Tuesday in Chicago, which is Wednesday in UTC, Home shows Tuesday’s dinner', async () => {
  setTimeZone('America/Chicago');
  await renderPlan({
    prepare: ({ fakes }) => fakes.clock.setTime(Date.parse('2027-02-02T18:30-06:00')),
    mutations: [
      buildAddMutation('2027-02-02', 'miso-salmon-bowl'),
      buildAddMutation('2027-02-03', 'shakshuka-with-feta'),
    ],
  });
  expect(await screen.findByLabelText('View Miso Salmon Bowl')).toBeOnTheScreen();
});

test('selecting a planned night shows its card', async () => {
  await renderPlan({
    mutations: [
      buildAddMutation(TOMORROW, 'miso-salmon-bowl', { servings: 3, strategy: 'dishSaver' }),
    ],
  });
  await pressControl('button', 'Wednesday, Jan 13: Miso Salmon Bowl');
  expect(screen.getByText(/3 servings · Dish Saver$/)).toBeOnTheScreen();
});

test('paging forward selects the first dinner of next week', async () => {
  await renderPlan({ mutations: [buildAddMutation('2027-01-21', 'miso-salmon-bowl')] });
  await pressControl('button', 'Next week');
  expect(screen.getByRole('heading', { name: 'Next Week' })).toBeOnTheScreen();
  expect(screen.getByLabelText('View Miso Salmon Bowl')).toBeOnTheScreen();
});

test('Coming up includes a dinner of next week that is within seven nights', async () => {
  await renderPlan({
    mutations: [SALMON_TONIGHT, buildAddMutation('2027-01-18', 'shakshuka-with-feta')],
  });
  expect(await screen.findByRole('button', { name: /^Monday.*Shakshuka/ })).toBeOnTheScreen();
});

test('a dinner opens with its planned servings', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 7 })] });
  await pressControl('button', 'View Miso Salmon Bowl');
  expect(await screen.findByText('7 servings')).toBeOnTheScreen();
});

test('Cook starts Cook Mode with the planned servings', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 7 })] });
  await pressControl('button', 'Cook');
  expect(await screen.findByText(/7 servings/)).toBeOnTheScreen();
});

test('a planned dinner warns about an allergen that was added later', async () => {
  const { client } = await renderPlan({ mutations: [SALMON_TONIGHT] });
  await act(() => client.updateProfile({ allergens: ['fish'] }));
  expect(await screen.findByText(/^Alex avoids fish: this has salmon/)).toBeOnTheScreen();
});

test('a signature dinner without access offers a swap', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'brown-butter-scallops')] });
  await pressControl('button', 'Swap');
  expect(await screen.findByText('Replace dinner')).toBeOnTheScreen();
});

test('a dinner whose recipe was deleted offers another', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'deleted-import')] });
  await pressControl('button', 'Choose another dinner');
  expect(await screen.findByText('Replace dinner')).toBeOnTheScreen();
});

test('a suggestion for an empty night is planned with one press', async () => {
  const app = await renderPlan({ mutations: [SALMON_TONIGHT] });
  await pressControl('button', 'Next week');
  await userEvent.press(screen.getAllByRole('button', { name: /^Plan (?!my week)/ })[0]!);
  expect(getEntry(app, '2027-01-17')).toMatchObject({ kind: 'recipe', locked: true });
});

test('Plan my week opens the Paywall for a free user', async () => {
  await renderPlan();
  await pressControl('button', 'Plan my week');
  expect(await screen.findByText('One subscription feeds the whole household')).toBeOnTheScreen();
});

test('a plan that cannot load offers a retry instead of the first-use prompt', async () => {
  await renderPlan({
    session: null,
    prepare: async ({ client, fakes }) => {
      fakes.networkMonitor.setOnline(false);
      await client.startSession(await fakes.devApi.createSession({}));
    },
  });
  expect(await screen.findByText('Couldn’t load your plan')).toBeOnTheScreen();
  expect(screen.queryByText('Plan your first dinner')).toBeNull();
});
