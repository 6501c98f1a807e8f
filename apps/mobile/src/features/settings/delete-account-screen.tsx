import type { Household } from '@weeknight/core/account/account.ts';
import { hasEnded } from '@weeknight/core/billing/subscription.ts';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { describeAccessLoss } from '../subscription/describe-access-loss.ts';
import { useManageSubscription } from '../subscription/use-manage-subscription.ts';
import { ExportRow } from './export-row.tsx';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function describeHouseholdOutcome({ members, ownerId }: Household, userId: string): string {
  const oldestMember = members.find((member) => member.id !== userId);
  if (!oldestMember)
    return 'You’re its only member, so it’s deleted with its plan, list and collections.';
  const keptData =
    'The others keep the shared plan, list and collections, with any recipes of yours in them.';
  return ownerId === userId
    ? `${oldestMember.displayName || 'The oldest member'} becomes the owner. ${keptData}`
    : keptData;
}

export function DeleteAccountScreen(): ReactElement {
  const client = useClient();
  const { user, household, subscription } = useAccount();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const manageSubscription = useManageSubscription();
  const accessLoss =
    household?.subscriberIds.includes(user.id) &&
    describeAccessLoss(household, { memberId: user.id, userId: user.id });

  const deletion = useAsyncAction(async () => {
    await client.deleteAccount();
    showToast({ message: 'Your account is deleted.' });
  });

  async function confirmDeletion(): Promise<void> {
    if (await confirm(CONFIRMATION)) await deletion.run();
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          {deletion.errorMessage && <Banner tone="danger" message={deletion.errorMessage} />}
          {!isOnline && !deletion.errorMessage && (
            <Banner icon={CloudOff} message="You’re offline. Connect to delete your account." />
          )}
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <LargeTitle
        title="Delete account"
        subtitle={`Permanently deletes the account for\n${user.email}`}
      />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Your data"
          subtitle="Your profile and your own plan, list, collections and imported recipes are erased."
        />
        {household && (
          <ListRow
            icon={House}
            title={household.name}
            subtitle={describeHouseholdOutcome(household, user.id)}
          />
        )}
        {accessLoss && <ListRow icon={ChefHat} title="Your subscription" subtitle={accessLoss} />}
        <ListRow
          icon={Smartphone}
          title="Your phones"
          subtitle="You’re signed out everywhere, and Weeknight’s data is cleared from each phone."
        />
      </ListGroup>
      {subscription?.willRenew && !hasEnded(subscription) && (
        <Banner
          icon={CreditCard}
          message="The store keeps billing for Weeknight Plus until you cancel it there."
          action={{ label: 'Manage', onPress: () => manageSubscription(subscription) }}
        />
      )}
      <ListGroup title="Want a copy first?">
        <ExportRow />
      </ListGroup>
    </Screen>
  );
}
