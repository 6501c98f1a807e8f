import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { useAccessLossNotice } from './use-access-loss-notice.ts';
import { usePurchaseRecovery } from './use-purchase-recovery.ts';

/** Redeems purchases in the background, and announces paid access that ends, or begins outside the Paywall. */
export function SubscriptionObserver(): null {
  usePurchaseRecovery();
  useAccessLossNotice();
  const showToast = useShowToast();
  const isPaywallOpen = usePathname() === '/paywall';
  const hasPaidAccess = useHasPaidAccess();
  const hadPaidAccessRef = useRef(hasPaidAccess);

  useEffect(() => {
    const hasGainedAccess = hasPaidAccess && !hadPaidAccessRef.current;
    hadPaidAccessRef.current = hasPaidAccess;
    if (!hasGainedAccess) return;
    playSuccessHaptic();
    if (!isPaywallOpen) showToast({ message: 'You now have Weeknight Plus.' });
  }, [hasPaidAccess, isPaywallOpen, showToast]);

  return null;
}
