import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { addMember, createSampleHousehold } from './test/test-household.ts';

async function submitInviteCode(text: string) {
  await pressControl('button', 'Join with a code');
  await userEvent.paste(await screen.findByLabelText('Invite code'), text);
  await pressControl('button', 'Join household');
}

test.each([
  [true, 1],
  [false, 0],
])(
  'creating a household with "Bring my list and plan" %s shares %i entries',
  async (isOn, expectedEntryCount) => {
    const { client } = await renderApp({ path: '/household' });
    client.applyMutations([
      {
        type: 'addManualItems',
        items: [createManualItem(crypto.randomUUID(), parseIngredientLine('foil'))],
      },
    ]);
    await pressControl('button', 'Start a household');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Flat 4');
    await fireEvent(screen.getByLabelText('Bring my list and plan'), 'valueChange', isOn);

    await pressControl('button', 'Create household');

    await screen.findByRole('heading', { name: 'Flat 4' });
    await client.synchronize();
    expect(client.store.getState().sharedRows.manualItems.size).toBe(expectedEntryCount);
  },
);

describe('joining with a code', () => {
  test('accepts lowercase letters and a hyphen', async () => {
    const inviteCode = await createSampleHousehold();
    await renderApp({ path: '/household' });

    await submitInviteCode(`${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`.toLowerCase());

    expect(await screen.findByRole('heading', { name: 'Our kitchen' })).toBeOnTheScreen();
  });

  test.each([
    ['K7M', 'An invite code has 8 letters and numbers.'],
    ['00000000', 'No household has that code. Check it, or ask for a new one.'],
  ])('rejects %s with "%s"', async (text, expectedMessage) => {
    await renderApp({ path: '/household' });

    await submitInviteCode(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('rejects a ninth member', async () => {
    const inviteCode = await createSampleHousehold();
    await Promise.all(Array.from({ length: 6 }, () => addMember(inviteCode)));
    await renderApp({ path: '/household' });

    await submitInviteCode(inviteCode);

    expect(await screen.findByText(/^That household is full/)).toBeOnTheScreen();
  });

  test('names the connection as the cause while offline', async () => {
    await renderApp({
      path: '/household',
      prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false),
    });

    await submitInviteCode('K7MP3XQA');

    expect(await screen.findByText(/^Can’t reach Weeknight/)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  test('joins the household after confirmation', async () => {
    await renderApp({ path: `/invite/${await createSampleHousehold()}` });

    await pressControl('button', 'Join household');

    expect(await screen.findByText('You’re in Our kitchen')).toBeOnTheScreen();
  });

  test('opened while signed out continues after a restart, sign-in and onboarding', async () => {
    const signedOutApp = await renderApp({ path: '/invite/K7MP3XQA', session: null });
    await pressControl('button', 'Sign in to join');
    await screen.findByLabelText('Email');
    const { client, fakes } = await restartApp(signedOutApp);

    await client.startSession(
      await fakes.devApi.createSession({ profile: { isOnboarded: false } }),
    );
    await pressControl('button', 'Continue');
    await pressControl('button', 'Skip for now');
    await pressControl('button', 'Start planning');

    expect(await screen.findByLabelText('Invite code K 7 M P 3 X Q A')).toBeOnTheScreen();
  });

  test('leads a member of another household to that household', async () => {
    await renderApp({ path: '/invite/00000000', session: { sampleStartDate: true } });

    await pressControl('button', 'Open your household');

    expect(await screen.findByRole('heading', { name: 'Our kitchen' })).toBeOnTheScreen();
  });

  test('with a truncated code says that it is incomplete', async () => {
    await renderApp({ path: '/invite/K7M' });

    expect(await screen.findByText('This invite is incomplete')).toBeOnTheScreen();
  });
});
