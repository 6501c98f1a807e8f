import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { restartApp, type TestApp } from '../../test/render-app.tsx';
import { setTimeZone } from '../../test/set-time-zone.ts';
import { buildAddMutation, TODAY, TOMORROW } from '../plan/test/plan-scenario.ts';
import { addMember, getEntry, pressInSheet, renderPlan } from '../plan/test/render-plan.ts';

const SALMON_TODAY = buildAddMutation(TODAY, 'miso-salmon-bowl');

test('acceptance 1: an empty plan shows the "Plan your first dinner" prompt', async () => {
  await renderPlan();
  expect(await screen.findByRole('heading', { name: 'Plan your first dinner' })).toBeOnTheScreen();
});

test('today’s card shows when to start for dinnerTime', async () => {
  await renderPlan({ session: { profile: { dinnerTime: '19:45' } }, mutations: [SALMON_TODAY] });
  expect(await screen.findByText(/^Start by 7:\d\d to eat at 7:45$/)).toBeOnTheScreen();
});

test('today’s card alone shows the progress once cooking has started', async () => {
  const app = await renderPlan({ mutations: [SALMON_TODAY] });
  await pressControl('button', 'Cook');
  await restartApp(app);
  await screen.findByLabelText('View Miso Salmon Bowl');
  expect(screen.getByRole('button', { name: /Getting ready/ })).toHaveTextContent(/^Tonight/);
});

test('at 18:30 on a Tuesday in Chicago, which is Wednesday in UTC, Home shows Tuesday’s entry', async () => {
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

test('selecting a planned date shows its card', async () => {
  await renderPlan({
    mutations: [
      buildAddMutation(TOMORROW, 'miso-salmon-bowl', { servings: 3, strategy: 'dishSaver' }),
    ],
  });
  await pressControl('button', 'Wednesday, Jan 13: Miso Salmon Bowl');
  expect(screen.getByText(/^\d+ min · 3 servings$/)).toBeOnTheScreen();
});

test('paging forward selects the first entry of next week', async () => {
  await renderPlan({ mutations: [buildAddMutation('2027-01-21', 'miso-salmon-bowl')] });
  await pressControl('button', 'Next week');
  expect(screen.getByRole('heading', { name: 'Next Week' })).toBeOnTheScreen();
  expect(screen.getByLabelText('View Miso Salmon Bowl')).toBeOnTheScreen();
});

test('on a Saturday the strip covers that day to Friday', async () => {
  await renderPlan({ prepare: ({ fakes }) => fakes.clock.setTime(Date.parse('2027-01-16T12:00')) });
  expect(await screen.findByText('Jan 16 – 22')).toBeOnTheScreen();
});

test('the list names every entry of the six dates after today', async () => {
  await renderPlan({
    mutations: [
      buildAddMutation('2027-01-18', 'shakshuka-with-feta'),
      buildAddMutation('2027-01-18', null, { id: 'text', kind: 'text', text: 'Fruit salad' }),
    ],
  });
  expect(await screen.findByLabelText(/^Monday, Shakshuka/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday, Fruit salad')).toBeOnTheScreen();
});

test('an entry of a kind that only a newer server knows shows plainly', async () => {
  const { client } = await renderPlan({
    mutations: [buildAddMutation(TODAY, null, { id: 'entry', kind: 'eatingOut' })],
  });
  client.stop();
  const { sharedRows } = client.store.getState();
  const entry = { ...sharedRows.planEntries.get('entry')!, kind: 'potluck' as never };
  const planEntries = new Map([[entry.id, entry]]);
  await act(() => client.store.setState({ sharedRows: { ...sharedRows, planEntries } }));
  await pressControl('button', 'Edit Other plans');
  expect(await screen.findByRole('heading', { name: 'Other plans' })).toBeOnTheScreen();
});

describe('Mark as cooked', () => {
  test('reaches the device of another member', async () => {
    let member!: TestApp;
    await renderPlan({
      prepare: async (app) => {
        member = await addMember(app, { displayName: 'Blair' });
      },
      mutations: [SALMON_TODAY],
    });
    await pressControl('button', 'Mark as cooked');
    await waitFor(() => expect(getEntry(member, TODAY)?.cookedAt).toMatch(`${TODAY}T17:4`));
  });

  test('adds the recipe to the cooking history', async () => {
    await renderPlan({ mutations: [SALMON_TODAY] });
    await pressControl('button', 'Mark as cooked');
    await pressControl('button', 'Skip');
    await pressControl('button', 'View Miso Salmon Bowl');
    expect(await screen.findByText('Cooked on Jan 12')).toBeOnTheScreen();
  });

  test('ends the cook session of the entry', async () => {
    const app = await renderPlan({ mutations: [SALMON_TODAY] });
    await pressControl('button', 'Cook');
    await restartApp(app);
    await screen.findByText('Getting ready');
    await pressControl('button', 'Mark as cooked');
    await pressControl('button', 'Skip');
    expect(screen.queryByText('Resume cooking')).toBeNull();
  });

  test('is reverted by the checkbox "Cooked"', async () => {
    const app = await renderPlan({ mutations: [SALMON_TODAY] });
    await pressControl('button', 'Mark as cooked');
    await pressControl('button', 'Skip');
    await pressControl('checkbox', 'Cooked');
    expect(getEntry(app, TODAY)?.cookedAt).toBeNull();
  });
});

test('a skipped entry takes today, and today’s moves to the next empty date', async () => {
  const app = await renderPlan({
    mutations: [SALMON_TODAY, buildAddMutation('2027-01-11', 'smoky-chicken-tacos')],
  });
  await pressControl('button', 'Move');
  await pressInSheet('radio', /^Tonight/);
  await pressInSheet('button', 'Move to tonight');
  expect([TODAY, TOMORROW].map((date) => getEntry(app, date)?.recipeId)).toEqual([
    'smoky-chicken-tacos',
    'miso-salmon-bowl',
  ]);
});

test('"Made it" marks yesterday’s entry as cooked on its own date', async () => {
  const app = await renderPlan({
    mutations: [buildAddMutation('2027-01-11', 'smoky-chicken-tacos')],
  });
  await pressControl('button', 'Made it');
  expect(getEntry(app, '2027-01-11')?.cookedAt).toBe('2027-01-11T23:59:59');
});

test('a recipe opens with its planned servings', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 7 })] });
  await pressControl('button', 'View Miso Salmon Bowl');
  expect(await screen.findByText('7 servings')).toBeOnTheScreen();
});

test('Cook starts Cook Mode with the planned servings', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'miso-salmon-bowl', { servings: 7 })] });
  await pressControl('button', 'Cook');
  expect(await screen.findByText(/7 servings/)).toBeOnTheScreen();
});

test('a planned recipe warns about an allergen that was added later', async () => {
  const { client } = await renderPlan({ mutations: [SALMON_TODAY] });
  await act(() => client.updateProfile({ allergens: ['fish'] }));
  expect(await screen.findByText(/^Alex avoids fish: this has salmon/)).toBeOnTheScreen();
});

test('a signature recipe without access offers another', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'brown-butter-scallops')] });
  await pressControl('button', 'Replace');
  expect(await screen.findByText('Replace dinner')).toBeOnTheScreen();
});

test('an entry whose recipe was deleted offers another', async () => {
  await renderPlan({ mutations: [buildAddMutation(TODAY, 'deleted-import')] });
  await pressControl('button', 'Replace');
  expect(await screen.findByText('Replace dinner')).toBeOnTheScreen();
});

test('a suggestion for an empty date is planned with one press', async () => {
  const app = await renderPlan({ mutations: [SALMON_TODAY] });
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
