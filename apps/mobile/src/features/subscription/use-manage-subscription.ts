import type { StoreName, Subscription } from '@weeknight/core/billing/subscription.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Returns a function that opens the subscription in its store, or on the web if it is the other platform's. */
export function useManageSubscription(): (subscription: Subscription) => Promise<void> {
  const { billingClient, linkOpener } = useServices();
  const showToast = useShowToast();
  return async ({ store, period }) => {
    try {
      if (store === billingClient.storeName) await billingClient.openSubscriptionManagement(period);
      else await linkOpener.openUrl(MANAGEMENT_URLS[store]);
    } catch {
      showToast({
        message: 'Couldn’t open the store. Look under Subscriptions in your store account.',
      });
    }
  };
}
