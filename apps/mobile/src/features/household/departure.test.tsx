import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp, startClient, type TestApp } from '../../test/render-app.tsx';
import { createHousehold, getHousehold } from './test/test-household.ts';

const SUBSCRIBER = { isSubscribed: true, profile: { displayName: 'Sam' } };

function getDialog({ fakes }: TestApp) {
  return fakes.dialogPresenter.getDialog();
}

/** Renders the app of Alex, who owns "Home". Sam, its subscriber, has a second device. */
async function renderAsOwner() {
  const subscriber = await startClient(SUBSCRIBER);
  const owner = await renderApp({
    path: '/household',
    prepare: ({ client }) => client.households.createHousehold('Home', false),
  });
  await subscriber.client.households.joinHousehold(getHousehold(owner).inviteCode, false);
  await screen.findByText('Everyone has Weeknight Plus, thanks to Sam.');
  return { owner, subscriber };
}

async function renderAsSubscriber(path: string) {
  const inviteCode = await createHousehold({});
  return renderApp({
    path,
    session: SUBSCRIBER,
    prepare: ({ client }) => client.households.joinHousehold(inviteCode, false),
  });
}

test('an invite says what stays behind after a removal', async () => {
  await renderApp({ path: `/invite/${await createHousehold({})}` });

  expect(await screen.findByText(/stay there if you leave or are removed/)).toBeOnTheScreen();
});

test('the subscriber is told who loses access before leaving', async () => {
  const app = await renderAsSubscriber('/household');

  await pressControl('button', 'Leave household');

  expect(getDialog(app)?.message).toContain('Weeknight Plus ends for Alex.');
});

test('the subscriber is told who loses access before deleting the account', async () => {
  await renderAsSubscriber('/delete-account');

  expect(await screen.findByText('Weeknight Plus ends for Alex.')).toBeOnTheScreen();
});

test('the owner is told that access ends before removing the subscriber', async () => {
  const { owner } = await renderAsOwner();

  await pressControl('button', /Sam/);
  await pressControl('button', 'Remove from household');

  expect(getDialog(owner)?.message).toContain('Weeknight Plus ends for you.');
});

test.each([
  ['leaves', ({ client }: TestApp) => client.households.leaveHousehold()],
  ['deletes the account', ({ client }: TestApp) => client.deleteAccount()],
])('a member is told when the subscriber %s', async (_description, depart) => {
  const { owner, subscriber } = await renderAsOwner();

  await depart(subscriber);

  await waitFor(() => expect(getDialog(owner)?.message).toMatch(/^Sam is no longer in Home/));
});

test('a member whose app was closed is told at the next launch, and only then', async () => {
  const { owner, subscriber } = await renderAsOwner();
  owner.client.stop();
  await subscriber.client.households.leaveHousehold();

  const restartedApp = await restartApp(owner);
  await waitFor(() => owner.fakes.dialogPresenter.pressButton('Not now'));
  await (await restartApp(restartedApp)).client.synchronize();

  expect(getDialog(owner)).toBeNull();
});

test('a removed member is told that their access has ended', async () => {
  const owner = await startClient(SUBSCRIBER);
  await owner.client.households.createHousehold('Home', false);
  const member = await renderApp({
    prepare: ({ client }) => client.households.joinHousehold(getHousehold(owner).inviteCode, false),
  });
  await screen.findByRole('heading', { name: 'This Week' });

  await owner.client.households.removeMember(member.client.store.getState().account!.user.id);

  await waitFor(() => expect(getDialog(member)?.title).toBe('Weeknight Plus has ended'));
});
