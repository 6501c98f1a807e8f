import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Fakes } from '../../../../../dev/fakes/app/fakes.ts';
import { loadStorageSample } from '../../../../../test/support/storage-sample.ts';
import { ServicesProvider } from '../../services/services-provider.tsx';
import { createServices } from '../../services/services.ts';
import { renderApp } from '../../test/render-app.tsx';
import { CookSessionStore } from '../cook/session/cook-session-store.ts';
import { useHandsFreeSettings } from '../hands-free/use-hands-free-settings.ts';
import { PENDING_INVITE_CODE_KEY } from '../household/pending-invite.ts';
import { PENDING_SHARE_KEY } from '../import/pending-share.ts';
import { useCalendarAccess } from '../plan-week/use-calendar-access.ts';

const sample = readFileSync(`${__dirname}/../../../../../test/support/storage-v1.tsv`, 'utf8');

function createSampleFakes() {
  const fakes = new Fakes(process.env.API_URL!);
  fakes.networkMonitor.setOnline(false);
  loadStorageSample(fakes, sample);
  return fakes;
}

function renderSampleHook<Result>(useHook: () => Result, fakes = createSampleFakes()) {
  const services = createServices(fakes);
  return renderHook(useHook, {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
}

test('format v1 keeps the cook session and its timer', () => {
  const endTime = 1799468192959;
  const fakes = createSampleFakes();
  fakes.clock.setTime(endTime - 60_000);
  const { actor } = new CookSessionStore(createServices(fakes)).state.getState();
  expect(actor?.getSnapshot()).toMatchObject({
    value: 'cooking',
    context: {
      recipe: { title: 'Pea toast' },
      servings: 2,
      timers: [{ state: { status: 'running', endTime } }],
    },
  });
});

test('format v1 keeps the cooking history', async () => {
  const fakes = createSampleFakes();
  for (const name of ['pendingInviteCode', 'pendingShare']) fakes.storage.remove(`v1.${name}`);
  await renderApp({ session: null, fakes, path: '/cooking-history' });
  expect(
    await screen.findByRole('button', { name: /Burst Tomato Spaghetti.*2 servings/ }),
  ).toBeOnTheScreen();
});

test('format v1 keeps the hands-free settings', async () => {
  const { result } = await renderSampleHook(useHandsFreeSettings);
  expect(result.current.settings).toMatchObject({ openBaseline: 0.9, isReadAloudEnabled: true });
});

test('format v1 keeps the selected calendars', async () => {
  const fakes = createSampleFakes();
  fakes.calendarReader.store.setState({ permission: 'granted' });
  const { result } = await renderSampleHook(useCalendarAccess, fakes);
  await waitFor(() => expect(result.current.selectedIds).toEqual(['family']));
});

test('format v1 keeps a pending invite', () => {
  expect(createServices(createSampleFakes()).storage.read(PENDING_INVITE_CODE_KEY)).toBe(
    'ACDE3467',
  );
});

test('format v1 keeps a pending share', () => {
  expect(createServices(createSampleFakes()).storage.read(PENDING_SHARE_KEY)?.text).toBe(
    'https://example.com/pea-toast',
  );
});

test.each([
  ['Unsaved import', '/import'],
  ['Unsaved edit', '/import?recipeId=ef910be3-4d21-4944-9139-9dfd3ca2915f'],
])('format v1 keeps the draft "%s"', async (title, path) => {
  const fakes = createSampleFakes();
  fakes.storage.remove('v1.pendingInviteCode');
  await renderApp({ session: null, fakes, path });
  expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
});
