import type { UpcomingNeed } from '@weeknight/core/grocery/demand.ts';
import { formatNeeds } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { ManualGroceryItem } from '@weeknight/core/grocery/grocery-rows.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatExactAmount } from '@weeknight/core/quantities/format-amount.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAccount } from '../../../hooks/use-account.ts';
import { ListGroup } from '../../../ui/list-group.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useGroupRow } from '../entries/use-group-row.tsx';

interface ItemSourcesProps {
  needs: UpcomingNeed[];
  manualItems?: ManualGroceryItem[];
}

/** Shows how an item's amount adds up: plan entries by date, then manual items. */
export function ItemSources({ needs, manualItems = [] }: ItemSourcesProps): ReactElement {
  return (
    <ListGroup title="Needed for">
      {[...Map.groupBy(needs, (need) => need.group)].map(([group, groupNeeds]) => (
        <SourceRow key={group.id} group={group} needs={groupNeeds} />
      ))}
      {manualItems.map(({ id, amount }) => (
        <ListRow
          key={id}
          title="Added by hand"
          icon={Pencil}
          value={amount ? formatExactAmount(amount) : 'Extra'}
        />
      ))}
    </ListGroup>
  );
}

function SourceRow({ group, needs }: { group: PlanGroup; needs: UpcomingNeed[] }): ReactElement {
  const { units } = useAccount().user;
  const rowProps = useGroupRow(group);
  return <ListRow {...rowProps} value={formatNeeds(needs, units)} />;
}
