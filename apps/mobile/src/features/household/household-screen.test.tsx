import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { addMember, createSampleHousehold, getHousehold } from './test/test-household.ts';

function renderAsOwner() {
  return renderApp({ path: '/household', session: { sampleStartDate: true } });
}

async function renderAsMember() {
  const inviteCode = await createSampleHousehold();
  return renderApp({
    path: '/household',
    prepare: ({ client }) => client.households.joinHousehold(inviteCode, false),
  });
}

test('a new member appears live with their diets and allergens', async () => {
  const app = await renderAsOwner();

  await addMember(getHousehold(app).inviteCode, {
    diets: ['vegan'],
    allergens: ['peanut', 'sesame'],
  });

  expect(await screen.findByText('Vegan · Avoids peanuts and sesame')).toBeOnTheScreen();
});

test('an eater without an account is named with the members', async () => {
  await renderApp({
    path: '/household',
    session: { sampleStartDate: true },
    prepare: ({ client }) =>
      client.applyMutations([{ type: 'addEater', id: 'leo', displayName: 'Leo' }]),
  });

  expect(await screen.findByText('Alex, Blair and Leo')).toBeOnTheScreen();
});

test('the shared invite contains the link', async () => {
  const app = await renderAsOwner();

  await pressControl('button', 'Share invite');

  expect(app.fakes.textSharer.getSharedText()).toContain(`/invite/${getHousehold(app).inviteCode}`);
});

test('Copy puts the invite code on the clipboard', async () => {
  const app = await renderAsOwner();

  await pressControl('button', 'Copy code');

  expect(setStringAsync).toHaveBeenCalledWith(getHousehold(app).inviteCode);
});

test('a household of 8 offers no invite', async () => {
  const app = await renderAsOwner();

  await Promise.all(Array.from({ length: 6 }, () => addMember(getHousehold(app).inviteCode)));

  expect(await screen.findByText(/^This household is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Share invite')).not.toBeOnTheScreen();
});

describe('the owner', () => {
  test('renames the household', async () => {
    await renderAsOwner();
    await pressControl('button', 'Rename household');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Flat 4');

    await pressControl('button', 'Save');

    expect(await screen.findByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  test('regenerates the invite code', async () => {
    const app = await renderAsOwner();
    const previousCode = getHousehold(app).inviteCode;

    await pressControl('button', 'Get a new invite code');
    app.fakes.dialogPresenter.pressButton('Get new code');

    await screen.findByText('Your new invite code is ready');
    expect(getHousehold(app).inviteCode).not.toBe(previousCode);
  });

  test('removes a member', async () => {
    const { fakes } = await renderAsOwner();
    await pressControl('button', /Blair/);

    await pressControl('button', 'Remove from household');
    fakes.dialogPresenter.pressButton('Remove');

    expect(await screen.findByText('Members · 1 of 8')).toBeOnTheScreen();
  });

  test('cannot leave while other members remain', async () => {
    await renderAsOwner();

    expect(await screen.findByRole('button', { name: 'Leave household' })).toBeDisabled();
  });

  test('can leave after transferring ownership', async () => {
    const { fakes } = await renderAsOwner();
    await pressControl('button', /Blair/);

    await pressControl('button', 'Make owner');
    fakes.dialogPresenter.pressButton('Make owner');

    expect(
      await screen.findByRole('button', { name: 'Leave household', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('has none of the owner’s actions', async () => {
    await renderAsMember();

    await screen.findByText('Leave household');
    expect(screen.queryAllByRole('button', { name: /Blair|Rename|new invite code/ })).toEqual([]);
  });

  test('leaves after confirming', async () => {
    const { fakes } = await renderAsMember();

    await pressControl('button', 'Leave household');
    fakes.dialogPresenter.pressButton('Leave');

    expect(await screen.findByText('Start a household')).toBeOnTheScreen();
  });

  test('is told when leaving fails offline', async () => {
    const { fakes } = await renderAsMember();
    fakes.networkMonitor.setOnline(false);

    await pressControl('button', 'Leave household');
    fakes.dialogPresenter.pressButton('Leave');

    expect(await screen.findByText(/^Can’t reach Weeknight/)).toBeOnTheScreen();
  });
});
