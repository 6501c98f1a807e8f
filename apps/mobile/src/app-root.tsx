import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesProvider } from './services/services-provider.tsx';
import type { Services } from './services/services.ts';

const routes = require.context('./app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
