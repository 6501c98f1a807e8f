import type { Household } from '@weeknight/core/account/account.ts';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ConfirmedActionRow } from './confirmed-action-row.tsx';
import { describeLeaving } from './describe-departure.ts';

export function HouseholdActions({
  household,
  isOwner,
}: {
  household: Household;
  isOwner: boolean;
}): ReactElement {
  const { households } = useClient();
  const { user } = useAccount();
  const hasOtherMembers = household.members.length > 1;
  const canLeave = !isOwner || !hasOtherMembers;

  return (
    <ListGroup
      footnote={
        canLeave
          ? undefined
          : 'To leave, first make someone else the owner or remove the other members.'
      }
    >
      {isOwner && (
        <ListRow
          icon={Pencil}
          title="Rename household"
          onPress={() => router.push('/rename-household')}
        />
      )}
      {isOwner && (
        <ConfirmedActionRow
          icon={RefreshCw}
          title="Get a new invite code"
          confirmation={{
            title: 'Get a new invite code?',
            message: 'The current code and its link stop working. Nobody is removed.',
            confirmLabel: 'Get new code',
          }}
          sendRequest={() => households.regenerateInviteCode()}
          successMessage="Your new invite code is ready"
        />
      )}
      <ConfirmedActionRow
        icon={LogOut}
        title="Leave household"
        isDestructive
        disabled={!canLeave}
        confirmation={{
          title: `Leave ${household.name}?`,
          message: describeLeaving(household, user.id),
          confirmLabel: 'Leave',
        }}
        sendRequest={() => households.leaveHousehold()}
        successMessage={`You left ${household.name}`}
      />
    </ListGroup>
  );
}
