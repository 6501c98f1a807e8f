import type { Household } from '@weeknight/core/account/account.ts';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';

const LEADING_SIZE = 44;

function describeHousehold(household: Household | null): string {
  if (!household) return 'Share your plan and grocery list';
  const memberCount = household.members.length;
  return memberCount === 1 ? 'Household · Just you so far' : `Household · ${memberCount} members`;
}

export function ProfileSection(): ReactElement {
  const { user, household } = useAccount();
  const memberIndex = household?.members.findIndex((member) => member.id === user.id);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={user.displayName} colorIndex={memberIndex} size={LEADING_SIZE} />}
        title={user.displayName}
        subtitle={user.email}
        accessibilityHint="Changes your name"
        onPress={() => router.push('/your-name')}
      />
      <ListRow
        leading={<IconCircle icon={House} size={LEADING_SIZE} />}
        title={household?.name ?? 'Household'}
        subtitle={describeHousehold(household)}
        onPress={() => router.push('/household')}
      />
    </ListGroup>
  );
}
