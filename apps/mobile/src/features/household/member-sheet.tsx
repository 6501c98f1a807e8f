import { useLocalSearchParams } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useCloseSheet } from '../../hooks/use-close-sheet.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { NoticeSheet } from '../../ui/notice-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { ConfirmedActionRow } from './confirmed-action-row.tsx';
import { describeRemoval } from './describe-departure.ts';
import { MemberRow } from './member-row.tsx';

/** The owner's actions on another member. */
export function MemberSheet(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { households } = useClient();
  const closeSheet = useCloseSheet();
  // A snapshot keeps a removed member on screen while the sheet closes.
  const [household] = useState(useAccount().household);
  const member = household?.members.find(({ id }) => id === memberId);

  if (!household || !member) {
    return <NoticeSheet title="No longer a member" message="That person has left the household." />;
  }
  const name = member.displayName;
  return (
    <Sheet title="Manage member">
      <ListGroup>
        <MemberRow household={household} member={member} />
      </ListGroup>
      <ListGroup>
        <ConfirmedActionRow
          icon={Crown}
          title="Make owner"
          confirmation={{
            title: `Make ${name} the owner?`,
            message:
              'You stay a member. Only the owner can rename the household, change its code or remove people.',
            confirmLabel: 'Make owner',
          }}
          sendRequest={() => households.transferOwnership(memberId).then(closeSheet)}
          successMessage={`${name} is now the owner`}
        />
        <ConfirmedActionRow
          icon={UserMinus}
          title="Remove from household"
          isDestructive
          confirmation={{
            title: `Remove ${name}?`,
            message: describeRemoval(household, member),
            confirmLabel: 'Remove',
          }}
          sendRequest={() => households.removeMember(memberId).then(closeSheet)}
          successMessage={`Removed ${name}`}
        />
      </ListGroup>
    </Sheet>
  );
}
