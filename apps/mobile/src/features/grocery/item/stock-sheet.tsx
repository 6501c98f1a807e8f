import { formatFoodName } from '@weeknight/core/grocery/format-grocery-item.ts';
import { buildSettingsMutation } from '@weeknight/core/grocery/item-actions.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/use-account.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useToday } from '../../../hooks/use-today.ts';
import { Button } from '../../../ui/button.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { describeStock } from '../describe-stock.ts';
import { useGroceryList } from '../use-grocery-list.ts';
import { useItemActions } from '../use-item-actions.ts';
import { ItemSources } from './item-sources.tsx';
import { MissingItemSheet } from './missing-item-sheet.tsx';

/** Stays open when its switch moves the food to the list, so that the switch can be turned back. */
export function StockSheet(): ReactElement {
  const { foodKey } = useLocalSearchParams<{ foodKey: string }>();
  const client = useClient();
  const { units } = useAccount().user;
  const today = useToday();
  const { markOutOfStock } = useItemActions();
  const item = useGroceryList().stockItems.find((stockItem) => stockItem.foodKey === foodKey);
  const [initialItem] = useState(item);
  if (!initialItem) return <MissingItemSheet />;

  function submitSheet(): void {
    if (item) markOutOfStock(item);
    navigateBack();
  }

  return (
    <Sheet
      title={formatFoodName(initialItem)}
      subtitle={item ? describeStock(item, today, units) : 'Now on your list'}
      footer={<Button label={item ? 'Need it' : 'Done'} onPress={submitSheet} />}
    >
      <ListGroup>
        <SwitchRow
          title="I always have this"
          subtitle="It stays off the list until you need it."
          value={item?.isAlwaysInStock ?? false}
          onChange={(isAlwaysInStock) =>
            client.applyMutations([buildSettingsMutation(initialItem, { isAlwaysInStock })])
          }
        />
      </ListGroup>
      <ItemSources needs={initialItem.needs} />
    </Sheet>
  );
}
