import { formatManualItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { ManualItemFields } from '@weeknight/core/grocery/grocery-rows.ts';
import { capitalizeText } from '@weeknight/core/text/format-text.ts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { Button } from '../../../ui/button.tsx';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { playSelectionHaptic } from '../../../ui/haptics.ts';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { usePastItems } from './use-past-items.ts';

const MAX_ITEM_COUNT = 60;

/** Shows a snapshot of the past items, so that one that is added keeps its chip. */
export function PastItemsSheet(): ReactElement {
  const [pastItems] = useState(usePastItems());
  return (
    <Sheet
      title="Buy again"
      subtitle={
        pastItems.length > 0
          ? 'Tap what you need. The usual things come first.'
          : 'Things you type and buy will show up here.'
      }
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <ChipGroup>
        {pastItems.slice(0, MAX_ITEM_COUNT).map((item) => (
          <PastItemChip key={item.id} item={item} />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

function PastItemChip({ item }: { item: ManualItemFields }): ReactElement {
  const { client, generateId } = useServices();
  const [addedItemId, setAddedItemId] = useState<string | null>(null);

  function addItem(): void {
    const id = generateId();
    client.applyMutations([{ type: 'addManualItems', items: [{ ...item, id }] }]);
    setAddedItemId(id);
  }

  function removeItem(id: string): void {
    client.applyMutations([{ type: 'updateManualItems', ids: [id], changes: { deleted: true } }]);
    setAddedItemId(null);
  }

  function toggleItem(): void {
    playSelectionHaptic();
    if (addedItemId) removeItem(addedItemId);
    else addItem();
  }

  return (
    <Chip
      label={capitalizeText(formatManualItem(item))}
      icon={addedItemId ? Check : Plus}
      isSelected={addedItemId !== null}
      onPress={toggleItem}
    />
  );
}
