import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useClient } from '../../../hooks/use-client.ts';
import { Button } from '../../../ui/button.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { findGroceryItem } from '../use-grocery-items.ts';
import { ItemForm } from './item-form.tsx';

/** Edits a snapshot of the item, so that another member's change cannot alter the open form. */
export function ItemSheet(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const [snapshot] = useState(useClient().store.getState);
  const item = findGroceryItem(snapshot, itemId);
  if (item) return <ItemForm item={item} rows={snapshot.sharedRows} />;
  return (
    <Sheet title="No longer on the list" footer={<Button label="Done" onPress={navigateBack} />}>
      <Text color="textSecondary">This item was bought or deleted.</Text>
    </Sheet>
  );
}
