import { ApiError } from '@weeknight/core/api/api-error.ts';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import type { Offering, StorePurchase } from '../../services/billing-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import type { Services } from '../../services/services.ts';
import type { Tone } from '../../ui/theme/tokens.ts';
import { redeemPurchase } from '../subscription/redeem-purchase.ts';

interface Notice {
  tone: Tone;
  icon?: LucideIcon;
  message: string;
}

export interface PurchaseState {
  isPurchasing: boolean;
  isRestoring: boolean;
  isAwaitingApproval: boolean;
  /** Why the latest purchase or restore gave no access. */
  notice: Notice | null;
  purchaseOffering: (offering: Offering) => void;
  restorePurchases: () => void;
}

const NOTICES = {
  canceled: { tone: 'neutral', message: 'Purchase canceled. You weren’t charged.' },
  pending: {
    tone: 'highlight',
    icon: Hourglass,
    message: 'Waiting for approval. Plus unlocks as soon as the payment goes through.',
  },
  failed: {
    tone: 'danger',
    message: 'The purchase didn’t go through. Try again, or tap Restore if you already subscribe.',
  },
  unverified: {
    tone: 'highlight',
    message: 'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore in a moment.',
  },
  noSubscription: { tone: 'neutral', message: 'This store account has no active subscription.' },
  restoreFailed: { tone: 'danger', message: 'Couldn’t check your store account. Try again.' },
} as const satisfies Record<string, Notice>;

async function redeemPurchases(
  services: Services,
  purchases: StorePurchase[],
): Promise<Notice | null> {
  try {
    const entitlements = await Promise.all(
      purchases.map((purchase) => redeemPurchase(services, purchase)),
    );
    return entitlements.includes(true) ? null : NOTICES.noSubscription;
  } catch (error) {
    const isRejected = error instanceof ApiError && error.statusCode < 500;
    return isRejected ? { tone: 'danger', message: error.message } : NOTICES.unverified;
  }
}

/** Success needs no state here: the account gains access, which replaces the offer. */
export function usePurchase(): PurchaseState {
  const services = useServices();
  const { user } = useAccount();
  const [notice, setNotice] = useState<Notice | null>(null);

  const purchase = useAsyncAction(async (offering: Offering) => {
    const result = await services.billingClient
      .purchase(offering, user.id)
      .catch(() => 'failed' as const);
    setNotice(
      typeof result === 'string' ? NOTICES[result] : await redeemPurchases(services, [result]),
    );
  });

  const restore = useAsyncAction(async () => {
    const purchases = await services.billingClient.restore().catch(() => null);
    setNotice(purchases ? await redeemPurchases(services, purchases) : NOTICES.restoreFailed);
  });

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    isAwaitingApproval: notice === NOTICES.pending,
    notice: purchase.isPending || restore.isPending ? null : notice,
    purchaseOffering: purchase.run,
    restorePurchases: restore.run,
  };
}
