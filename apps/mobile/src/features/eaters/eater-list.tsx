import { describeEater } from '@weeknight/core/eaters/describe-eater.ts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';

const AVATAR_SIZE = 40;

/** Every eater. Another member's row is read-only, since their profile is their own. */
export function EaterList({
  editorPath,
}: {
  editorPath: '/eater' | '/onboarding/eater';
}): ReactElement {
  const { user, household } = useAccount();
  const eaters = useEaters();
  const memberIds = (household?.members ?? []).map(({ id }) => id);
  const otherMemberIds = memberIds.filter((id) => id !== user.id);
  // Members come first in the household's order, so that each has the color that Household shows.
  const idsByColorIndex = [...new Set([...memberIds, ...eaters.map(({ id }) => id)])];

  return (
    <ListGroup
      footnote={
        otherMemberIds.length > 0 ? 'Household members set their own on their phones.' : undefined
      }
    >
      {eaters.map((eater) => (
        <ListRow
          key={eater.id}
          title={eater.id === user.id ? 'You' : eater.displayName}
          subtitle={describeEater(eater)}
          leading={
            <Avatar
              name={eater.displayName || 'You'}
              colorIndex={idsByColorIndex.indexOf(eater.id)}
              size={AVATAR_SIZE}
            />
          }
          onPress={
            otherMemberIds.includes(eater.id)
              ? undefined
              : () => router.push({ pathname: editorPath, params: { eaterId: eater.id } })
          }
        />
      ))}
      <ListRow
        title="Add someone"
        subtitle="They don’t need an account"
        leading={<IconCircle icon={Plus} tone="accent" size={AVATAR_SIZE} />}
        onPress={() => router.push(editorPath)}
      />
    </ListGroup>
  );
}
