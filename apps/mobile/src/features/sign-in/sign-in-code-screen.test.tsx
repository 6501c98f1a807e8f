import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { randomUUID } from 'node:crypto';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';

async function renderCodeScreen() {
  const email = `${randomUUID()}@example.com`;
  const app = await renderApp({ session: null });
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await pressControl('button', 'Email me a code');
  await screen.findByText('Check your email');
  return {
    ...app,
    getLatestCode: async () => (await app.fakes.devApi.findSignInMail(email))!.code,
  };
}

async function enterCode(code: string) {
  await userEvent.paste(await screen.findByLabelText('Sign-in code'), code);
}

test('the emailed code signs in without pressing a button', async () => {
  const { getLatestCode } = await renderCodeScreen();

  await enterCode(await getLatestCode());

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('a code pasted with spaces signs in', async () => {
  const { getLatestCode } = await renderCodeScreen();
  const code = await getLatestCode();

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('an incorrect code is rejected', async () => {
  const { getLatestCode } = await renderCodeScreen();

  await enterCode((await getLatestCode()) === '111111' ? '222222' : '111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

test('submitting an incomplete code asks for all six digits', async () => {
  await renderCodeScreen();
  await enterCode('123');

  await pressControl('button', 'Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/6-digit code/);
});

test('a new code cannot be requested right after one was sent', async () => {
  await renderCodeScreen();

  await screen.findByText(/^You can ask for a new code in/);

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('a new code can be requested after 30 seconds', async () => {
  const { fakes } = await renderCodeScreen();
  await screen.findByLabelText('Sign-in code');
  fakes.clock.advanceTime(30_000);

  await pressControl('button', 'Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
});

test.each([
  ['going back', () => pressControl('button', 'Back')],
  ['a restart', restartApp],
])('the first code still signs in after %s', async (_description, leaveScreen) => {
  const app = await renderCodeScreen();
  const code = await app.getLatestCode();
  await leaveScreen(app);

  await pressControl('button', 'Enter your code');
  await enterCode(code);

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('an expired code is not offered after a restart', async () => {
  const app = await renderCodeScreen();
  app.fakes.clock.advanceTime(15 * 60_000);

  await restartApp(app);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

describe('after a session has expired with unsynced data', () => {
  async function renderExpiredSession(data: 'queuedEdit' | 'rejectedRecipe' = 'queuedEdit') {
    const email = `${randomUUID()}@example.com`;
    const { client, fakes } = await renderApp({ session: { email } });
    if (data === 'rejectedRecipe') await client.applyMutations([buildCreateRecipe()]).outcome;
    await client.api.requestJson(ACCOUNT_ENDPOINTS.deleteSession);
    if (data === 'queuedEdit')
      client.applyMutations([{ type: 'setCookingWeekdays', cookingWeekdays: [1] }]);
    client.reconnect();

    async function signIn(address: string) {
      await userEvent.paste(await screen.findByLabelText('Email'), address);
      await pressControl('button', 'Email me a code');
      await screen.findByText('Check your email');
      await enterCode((await fakes.devApi.findSignInMail(address))!.code);
    }

    async function signInAsOtherUser(dialogButtonLabel: string) {
      await signIn(`other-${email}`);
      await waitFor(() => fakes.dialogPresenter.pressButton(dialogButtonLabel));
    }

    return { client, email, signIn, signInAsOtherUser };
  }

  test('cancelling another user’s sign-in keeps the edit', async () => {
    const { client, email, signIn, signInAsOtherUser } = await renderExpiredSession();

    await signInAsOtherUser('Cancel');
    await signIn(email);

    await screen.findByRole('heading', { name: 'This Week' });
    expect([...client.store.getState().sharedRows.planSettings.values()]).toMatchObject([
      { cookingWeekdays: [1] },
    ]);
  });

  test.each(['queuedEdit', 'rejectedRecipe'] as const)(
    'another user signs in once they confirm the loss of a %s',
    async (data) => {
      const { signInAsOtherUser } = await renderExpiredSession(data);

      await signInAsOtherUser('Sign in anyway');

      expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
    },
  );
});
