import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { getScreenOptions } from './get-screen-options.ts';

/** The routes of a signed-in, onboarded user. */
export function AppStack(): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, ...getScreenOptions(route.name) })}
    />
  );
}
