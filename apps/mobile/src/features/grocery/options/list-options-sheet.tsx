import { formatGroceryList } from '@weeknight/core/grocery/format-grocery-item.ts';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAccount } from '../../../hooks/use-account.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { useGroceryList } from '../use-grocery-list.ts';
import { useHidesCheckedItems } from '../use-hides-checked-items.ts';

export function ListOptionsSheet(): ReactElement {
  const { textSharer } = useServices();
  const { units } = useAccount().user;
  const { items } = useGroceryList();
  const [hidesCheckedItems, setHidesCheckedItems] = useHidesCheckedItems();
  return (
    <Sheet title="List options">
      <ListGroup>
        <SwitchRow
          title="Hide checked items"
          icon={EyeOff}
          value={hidesCheckedItems}
          onChange={setHidesCheckedItems}
        />
        <ListRow
          title="Reorder aisles"
          icon={ArrowUpDown}
          onPress={() => router.replace('/grocery-aisles')}
        />
        <ListRow
          title="Share list"
          icon={Share}
          trailing={null}
          disabled={items.every((item) => item.checked)}
          onPress={() => void textSharer.shareText(formatGroceryList(items, units))}
        />
      </ListGroup>
    </Sheet>
  );
}
