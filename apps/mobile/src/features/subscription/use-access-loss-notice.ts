import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { hasPaidAccess, type Account } from '@weeknight/core/account/account.ts';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { getSubscriberName } from './get-subscriber-name.ts';

/** The account as it last was with paid access. Stored, so that the notice survives a restart. */
const ENTITLED_ACCOUNT_KEY = defineStorageKey<Account>('entitledAccount');

const TITLE = 'Weeknight Plus has ended';

/** Returns null if access ended for another reason than a change of members. */
function describeMembershipCause(entitledAccount: Account, { household }: Account): string | null {
  const formerHousehold = entitledAccount.household;
  if (entitledAccount.entitlementActive || !formerHousehold) return null;
  const name = getSubscriberName(entitledAccount);
  if (household?.id !== formerHousehold.id)
    return `${name}’s subscription covered you while you were in ${formerHousehold.name}.`;
  return household.members.some(({ id }) => id === formerHousehold.entitlementSourceUserId)
    ? null
    : `${name} is no longer in ${household.name}, and it was their subscription.`;
}

/** Tells the user once that their paid access has ended. */
export function useAccessLossNotice(): void {
  const { storage } = useServices();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useShowToast();
  // A hands-free user cannot dismiss a dialog.
  const isCooking = usePathname() === '/cook';

  const showNotice = useEffectEvent(async (cause: string | null) => {
    if (cause === null)
      return showToast({
        message: `${TITLE}.`,
        action: { label: 'See plans', onPress: () => openPaywall() },
      });
    const message = `${cause} You can still cook the recipes you imported.`;
    if (await confirm({ title: TITLE, message, confirmLabel: 'See plans', cancelLabel: 'Not now' }))
      openPaywall();
  });

  useEffect(() => {
    if (hasPaidAccess(account)) return storage.write(ENTITLED_ACCOUNT_KEY, account);
    const entitledAccount = storage.read(ENTITLED_ACCOUNT_KEY);
    if (!entitledAccount || isCooking) return;
    storage.remove(ENTITLED_ACCOUNT_KEY);
    void showNotice(describeMembershipCause(entitledAccount, account));
  }, [account, isCooking, storage]);
}
