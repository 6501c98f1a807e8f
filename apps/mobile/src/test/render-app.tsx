import { render, screen } from '@testing-library/react-native';
import type { AppClient } from '@weeknight/client/app-client.ts';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { DevSessionRequest } from '../../../../dev/dev-api.ts';
import { Fakes } from '../../../../dev/fakes/app/fakes.ts';
import { ServicesProvider } from '../services/services-provider.tsx';
import { createServices } from '../services/services.ts';

export interface TestApp {
  client: AppClient;
  fakes: Fakes;
}

interface RenderAppOptions {
  path?: string;
  /** Defaults to a new onboarded user. With null, only a session stored in `fakes` is restored. */
  session?: DevSessionRequest | null;
  fakes?: Fakes;
  /** Runs after sign-in and the first synchronization, and before the first render. */
  prepare?: (app: TestApp) => unknown;
}

const startedClients: AppClient[] = [];

afterEach(() => startedClients.splice(0).forEach((client) => client.stop()));

/** Starts a client without screens, such as the device of a second household member. */
export async function startClient(
  session: DevSessionRequest | null = {},
  fakes = new Fakes(process.env.API_URL!),
): Promise<TestApp> {
  const { client } = createServices(fakes);
  startedClients.push(client);
  await client.start();
  if (session) {
    await client.startSession(await fakes.devApi.createSession(session));
    await client.synchronize();
  }
  return { client, fakes };
}

/** Renders the real route tree at `path`, with fakes for the device and the real server behind it. */
export async function renderApp({
  path = '/',
  session,
  fakes,
  prepare,
}: RenderAppOptions = {}): Promise<TestApp> {
  const app = await startClient(session, fakes);
  await prepare?.(app);
  // `renderRouter` would install fake timers, which stall real requests.
  await render(
    <ServicesProvider services={{ ...app.fakes, client: app.client, storage: app.client.storage }}>
      <ExpoRoot context={getMockContext(`${__dirname}/../app`)} location={path} />
    </ServicesProvider>,
  );
  return app;
}

/** Terminates `app` and launches it again with the same storage and fakes. */
export async function restartApp(app: TestApp, path = '/'): Promise<TestApp> {
  await screen.unmount();
  app.client.stop();
  return renderApp({ path, session: null, fakes: app.fakes });
}
