import type { Household, HouseholdMember } from '@weeknight/core/account/account.ts';
import { describeEater } from '@weeknight/core/eaters/describe-eater.ts';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface MemberRowProps {
  household: Household;
  member: HouseholdMember;
  onPress?: () => void;
}

export function MemberRow({ household, member, onPress }: MemberRowProps): ReactElement {
  const { user } = useAccount();
  return (
    <ListRow
      title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={describeEater(member)}
      leading={
        <Avatar
          name={member.displayName}
          colorIndex={household.members.indexOf(member)}
          size={40}
        />
      }
      badge={
        member.id === household.ownerId && <Badge label="Owner" tone="highlight" icon={Crown} />
      }
      onPress={onPress}
    />
  );
}
