import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useForegroundEffect } from '../../hooks/use-foreground-effect.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import type { StorePurchase } from '../../services/billing-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import type { Services } from '../../services/services.ts';
import { redeemPurchase } from './redeem-purchase.ts';

/** The store keeps the purchase for the next attempt, and Restore shows the user the cause. */
function ignoreRecoveryError(): void {}

function recoverPurchase(services: Services, purchase: StorePurchase): void {
  redeemPurchase(services, purchase).catch(ignoreRecoveryError);
}

function recoverCurrentPurchases(services: Services): void {
  services.billingClient
    .getCurrentPurchases()
    .then((purchases) => purchases.forEach((purchase) => recoverPurchase(services, purchase)))
    .catch(ignoreRecoveryError);
}

/**
 * Redeems purchases that the Paywall did not: ones approved later, made in the store's own app, or
 * interrupted by a lost connection or a restart.
 */
export function usePurchaseRecovery(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const { entitlementActive } = useAccount();

  useEffect(
    () =>
      services.billingClient.subscribeToPurchases((purchase) =>
        recoverPurchase(services, purchase),
      ),
    [services],
  );

  // Runs again when the entitlement ends, in case the server missed a renewal notification.
  useEffect(() => {
    if (isOnline) recoverCurrentPurchases(services);
  }, [services, isOnline, entitlementActive]);

  useForegroundEffect(() => {
    if (!entitlementActive) recoverCurrentPurchases(services);
  });
}
