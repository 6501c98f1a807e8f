import { describeEater } from '@weeknight/core/eaters/describe-eater.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { DefaultServingsRow } from '../preferences/default-servings-row.tsx';
import { MealTimeRow } from '../preferences/meal-time-row.tsx';
import { UnitsRow } from '../preferences/units-row.tsx';

export function MealSection(): ReactElement {
  const client = useClient();
  const { user } = useAccount();
  const names = useEaters().map(({ displayName }) => displayName);
  return (
    <ListGroup title="Dinner">
      <ListRow
        title="Who’s eating"
        subtitle={names.length > 1 ? formatList(names) : `Just you · ${describeEater(user)}`}
        onPress={() => router.push('/eaters')}
      />
      <DefaultServingsRow
        value={user.defaultServings}
        onChange={(defaultServings) => client.updateProfile({ defaultServings })}
      />
      <MealTimeRow
        value={user.dinnerTime}
        onChange={(dinnerTime) => client.updateProfile({ dinnerTime })}
      />
      <UnitsRow value={user.units} onChange={(units) => client.updateProfile({ units })} />
    </ListGroup>
  );
}
