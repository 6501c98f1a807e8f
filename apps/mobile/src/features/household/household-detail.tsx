import type { Household } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { Banner } from '../../ui/banner.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { HouseholdActions } from './household-actions.tsx';
import { InviteCard } from './invite-card.tsx';
import { MemberRow } from './member-row.tsx';
import { OfflineNotice } from './offline-notice.tsx';

function describeEntitlement(
  { members, entitlementSourceUserId }: Household,
  userId: string,
): string | undefined {
  const subscriber = members.find(({ id }) => id === entitlementSourceUserId);
  return (
    subscriber &&
    `Everyone has Weeknight Plus, thanks to ${subscriber.id === userId ? 'you' : subscriber.displayName}.`
  );
}

function openMember(memberId: string): void {
  router.push({ pathname: '/household-member', params: { memberId } });
}

export function HouseholdDetail({ household }: { household: Household }): ReactElement {
  const { user } = useAccount();
  const refreshControl = useRefreshControl();
  const eaterNames = useEaters().map(({ displayName }) => displayName);
  const isOwner = household.ownerId === user.id;

  return (
    <Screen header={<NavigationHeader />} refreshControl={refreshControl}>
      <LargeTitle eyebrow="Household" title={household.name} />
      <OfflineNotice />
      {household.members.length < LIMITS.householdMembers ? (
        <InviteCard household={household} />
      ) : (
        <Banner
          tone="neutral"
          icon={Users}
          message="This household is full. To invite someone new, one member has to leave."
        />
      )}
      <ListGroup
        title={`Members · ${household.members.length} of ${LIMITS.householdMembers}`}
        footnote={describeEntitlement(household, user.id)}
      >
        {household.members.map((member) => (
          <MemberRow
            key={member.id}
            household={household}
            member={member}
            onPress={isOwner && member.id !== user.id ? () => openMember(member.id) : undefined}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Utensils}
          title="Who’s eating"
          subtitle={
            eaterNames.length > household.members.length
              ? formatList(eaterNames)
              : 'Add children and others without an account'
          }
          onPress={() => router.push('/eaters')}
        />
      </ListGroup>
      <HouseholdActions household={household} isOwner={isOwner} />
    </Screen>
  );
}
