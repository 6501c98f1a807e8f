import { describeRestrictions } from '@weeknight/core/diets/describe-diets.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { DefaultServingsRow } from '../preferences/default-servings-row.tsx';
import { DinnerTimeRow } from '../preferences/dinner-time-row.tsx';
import { UnitsRow } from '../preferences/units-row.tsx';

export function DinnerSection(): ReactElement {
  const client = useClient();
  const { user } = useAccount();
  return (
    <ListGroup title="Dinner">
      <ListRow
        title="How you eat"
        subtitle={describeRestrictions(user)}
        onPress={() => router.push('/your-diets')}
      />
      <DefaultServingsRow
        value={user.defaultServings}
        onChange={(defaultServings) => client.updateProfile({ defaultServings })}
      />
      <DinnerTimeRow
        value={user.dinnerTime}
        onChange={(dinnerTime) => client.updateProfile({ dinnerTime })}
      />
      <UnitsRow value={user.units} onChange={(units) => client.updateProfile({ units })} />
    </ListGroup>
  );
}
