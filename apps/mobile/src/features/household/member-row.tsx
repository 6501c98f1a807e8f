import type { Household, HouseholdMember } from '@weeknight/core/account/account.ts';
import { formatAllergens } from '@weeknight/core/diets/describe-diets.ts';
import { DIET_LABELS } from '@weeknight/core/diets/diets.ts';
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

function describeRestrictions({ diets, allergens }: HouseholdMember): string {
  const phrases = diets.map((diet) => DIET_LABELS[diet]);
  if (allergens.length > 0) phrases.push(`Avoids ${formatAllergens(allergens)}`);
  return phrases.join(' · ') || 'Eats everything';
}

export function MemberRow({ household, member, onPress }: MemberRowProps): ReactElement {
  const { user } = useAccount();
  return (
    <ListRow
      title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={describeRestrictions(member)}
      leading={
        <Avatar
          name={member.displayName}
          colorIndex={household.members.indexOf(member)}
          size={40}
        />
      }
      trailing={
        member.id === household.ownerId ? (
          <Badge label="Owner" tone="highlight" icon={Crown} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
