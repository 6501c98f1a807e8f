import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { AccessGrantedScreen } from './access-granted-screen.tsx';
import { OfferScreen } from './offer-screen.tsx';

/** A deep link can set the parameter, so only a path inside the app is accepted. */
function parseDestination(parameter: unknown): string | undefined {
  return typeof parameter === 'string' && /^\/[a-z]/.test(parameter) ? parameter : undefined;
}

export function PaywallScreen(): ReactElement {
  const destination = parseDestination(useLocalSearchParams().destination);
  return useHasPaidAccess() ? (
    <AccessGrantedScreen destination={destination} />
  ) : (
    <OfferScreen destination={destination} />
  );
}
