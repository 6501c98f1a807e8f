import { DeviceStorage } from '@weeknight/client/storage/device-storage.ts';
import { FakeClock } from '../../../../../../dev/fakes/client/fake-clock.ts';
import { FakeStorage } from '../../../../../../dev/fakes/client/fake-storage.ts';
import { SAMPLE_RECIPE } from '@weeknight/core/cooking/test/sample-recipe.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { CookSessionStore } from './cook-session-store.ts';

function startSession() {
  const services = {
    storage: new DeviceStorage(new FakeStorage(), { reportError: console.error, onFull: () => {} }),
    clock: new FakeClock(),
  };
  const store = new CookSessionStore(services);
  store.startSession({ recipe: SAMPLE_RECIPE, strategyName: 'quickest', servings: 7 });
  return { store, services };
}

test('a new store restores the recipe, servings and step', () => {
  const { store, services } = startSession();
  store.sendEvent({ type: 'openStep', stepIndex: 2 });

  expect(new CookSessionStore(services).getSession()).toMatchObject({
    recipe: { title: SAMPLE_RECIPE.title, ingredients: SAMPLE_RECIPE.ingredients },
    servings: 7,
    stepIndex: 2,
  });
});

test('a session without progress is not restored the next day', () => {
  const { services } = startSession();
  services.clock.advanceTime(DAY_MS);

  expect(new CookSessionStore(services).getSession()).toBeUndefined();
});

test('a deleted session is not restored', () => {
  const { store, services } = startSession();
  store.deleteSession();

  expect(new CookSessionStore(services).getSession()).toBeUndefined();
});

test('a change of step does not cancel a start that became due while the app was terminated', () => {
  const { store, services } = startSession();
  store.sendEvent({ type: 'enableHandsFree' });
  store.sendEvent({ type: 'next' });
  services.clock.advanceTime(60_000);

  const restoredStore = new CookSessionStore(services);
  restoredStore.sendEvent({ type: 'openStep', stepIndex: 1 });

  expect(restoredStore.getSession()?.timers[0]?.state.status).toBe('running');
});
