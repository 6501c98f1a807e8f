import { router } from 'expo-router';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { openPaywall } from '../../navigation/open-paywall.ts';

/** Returns a function that opens Import, by way of the Paywall for a user without access. */
export function useOpenImport(): () => void {
  const hasPaidAccess = useHasPaidAccess();
  return () => (hasPaidAccess ? router.push('/import') : openPaywall('/import'));
}
