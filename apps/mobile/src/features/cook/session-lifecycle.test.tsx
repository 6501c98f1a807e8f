import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { buildAddMutation, TODAY, TOMORROW } from '../plan/test/plan-scenario.ts';
import { getEntry, renderPlan } from '../plan/test/render-plan.ts';
import { CookSessionStore } from './session/cook-session-store.ts';
import { findStepHeading, pressDialogButton, renderCookMode } from './test/render-cook-mode.ts';

const RECIPE_PATH = '/recipe/burst-tomato-spaghetti';

async function finishSteps() {
  await pressControl('button', 'Let’s cook');
  while (screen.queryByRole('button', { name: 'Next' })) await pressControl('button', 'Next');
  await pressControl('button', 'Finish');
}

async function cookToEnd() {
  await finishSteps();
  await pressControl('button', 'Mark cooked');
  await screen.findByText('Make it again?');
  await pressControl('button', 'Close');
}

test('after a restart Home resumes the unfinished step', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await pressControl('button', 'Next');

  await restartApp(app);
  await pressControl('button', /Resume cooking/);

  expect(await findStepHeading(3)).toBeVisible();
});

test('"Keep cooking" stays on the step', async () => {
  const app = await renderCookMode({ stepNumber: 2 });

  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Keep cooking');

  expect(await findStepHeading(2)).toBeVisible();
});

test('"Stop cooking" deletes the session and its notifications', async () => {
  const app = await renderCookMode({ stepNumber: 1 });
  await pressControl('button', 'Start timer');

  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Stop cooking');

  await waitFor(() => expect(app.fakes.timerNotifier.getNotifications()).toEqual([]));
  expect(
    new CookSessionStore({ ...app.fakes, storage: app.client.storage }).getSession(),
  ).toBeUndefined();
});

test('an abandoned session is not in the history', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Stop cooking');

  await act(() => router.navigate('/cooking-history'));

  expect(await screen.findByText('Nothing cooked yet')).toBeVisible();
});

test.each([
  { choice: 'Resume', expectedHeading: /^Step 2 of 4/ },
  { choice: 'Start new', expectedHeading: 'Get ready' },
])(
  'starting a second recipe asks first, and "$choice" shows $expectedHeading',
  async ({ choice, expectedHeading }) => {
    const app = await renderCookMode({ stepNumber: 2, path: RECIPE_PATH });

    await pressControl('button', 'Start cooking');
    await pressDialogButton(app, choice);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
  },
);

test('"Mark cooked" returns to Recipe Detail, which shows the date', async () => {
  await renderApp({
    path: RECIPE_PATH,
    prepare: ({ fakes }) => fakes.clock.setTime(new Date(2027, 0, 12, 18).getTime()),
  });
  await pressControl('button', 'Start cooking');

  await cookToEnd();

  expect(await screen.findByText('Cooked on Jan 12')).toBeVisible();
});

test('"Mark cooked" opens Recipe Detail for a session that was resumed from Home', async () => {
  const app = await renderApp({ path: RECIPE_PATH });
  await pressControl('button', 'Start cooking');
  await restartApp(app);
  await pressControl('button', /Resume cooking/);

  await cookToEnd();

  expect(await screen.findByRole('button', { name: 'Start cooking' })).toBeVisible();
});

test('a change of step does not re-render Recipe Detail beneath Cook Mode', async () => {
  await renderApp({ path: RECIPE_PATH });
  const heading = await screen.findByRole('heading', { name: 'Steps' });
  await pressControl('button', 'Start cooking');
  // `Text` builds a new style array on every render.
  const initialStyle = heading.props.style;

  await pressControl('button', 'Let’s cook');

  expect(heading.props.style).toBe(initialStyle);
});

test('cooking tomorrow’s recipe offers to move today’s to tomorrow', async () => {
  const app = await renderPlan({
    path: RECIPE_PATH,
    mutations: [
      buildAddMutation(TODAY, 'pasta-e-ceci'),
      buildAddMutation(TOMORROW, 'burst-tomato-spaghetti'),
    ],
  });
  await pressControl('button', 'Start cooking');
  await finishSteps();

  await pressControl('button', 'Mark cooked');
  await pressDialogButton(app, 'Move it');

  await screen.findByText('Make it again?');
  expect(getEntry(app, TOMORROW)?.recipeId).toBe('pasta-e-ceci');
});

test('the history lists a cooked recipe after a restart', async () => {
  const app = await renderCookMode({ servings: 6 });
  await finishSteps();
  await pressControl('button', 'Mark cooked');
  await screen.findByRole('heading', { name: 'This Week' });

  await restartApp(app, '/cooking-history');

  expect(await screen.findByText('Blistered Tomatoes')).toBeOnTheScreen();
  expect(screen.getByText('Quickest · 6 servings')).toBeOnTheScreen();
});

test('"Mark cooked" asks first while a timer runs', async () => {
  const { fakes } = await renderCookMode({ stepNumber: 4 });
  await pressControl('button', 'Start timer');
  await pressControl('button', 'Finish');

  await pressControl('button', 'Mark cooked');

  expect(fakes.dialogPresenter.getDialog()?.title).toBe('The Rest timer is still running');
});

test('after a restart Recipe Detail resumes a session for 6 with its servings', async () => {
  const app = await renderApp({ path: RECIPE_PATH });
  await pressControl('button', 'Increase servings');
  await pressControl('button', 'Increase servings');
  await pressControl('button', 'Start cooking');
  await restartApp(app, RECIPE_PATH);
  await screen.findByText('6 servings');

  await pressControl('button', 'Resume cooking');

  expect(await screen.findByText(/Quickest · 6 servings/)).toBeVisible();
});

describe('a session that was finished on January 12 and left open until the next day', () => {
  async function finishYesterday() {
    const app = await renderApp({
      path: RECIPE_PATH,
      prepare: ({ fakes }) => fakes.clock.setTime(new Date(2027, 0, 12, 18).getTime()),
    });
    await pressControl('button', 'Start cooking');
    await finishSteps();
    app.fakes.clock.setTime(new Date(2027, 0, 13, 18).getTime());
    return app;
  }

  test('is marked cooked on January 12', async () => {
    await finishYesterday();

    await pressControl('button', 'Mark cooked');
    await pressControl('button', 'Skip');

    expect(await screen.findByText('Cooked on Jan 12')).toBeVisible();
  });

  test('can be marked cooked when another starts', async () => {
    const app = await restartApp(await finishYesterday(), '/recipe/chicken-adobo');

    await pressControl('button', 'Start cooking');
    await pressDialogButton(app, 'Mark cooked');

    await restartApp(app, RECIPE_PATH);
    expect(await screen.findByText('Cooked on Jan 12')).toBeVisible();
  });
});
