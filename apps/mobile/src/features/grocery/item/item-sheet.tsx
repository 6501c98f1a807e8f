import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useGroceryList } from '../use-grocery-list.ts';
import { ItemForm } from './item-form.tsx';
import { MissingItemSheet } from './missing-item-sheet.tsx';

/** The form stays open if another member removes the item, so that nothing typed is lost. */
export function ItemSheet(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { items, laterItems } = useGroceryList();
  const item = [...items, ...laterItems].find(({ id }) => id === itemId);
  const [initialItem] = useState(item);
  return initialItem ? (
    <ItemForm
      item={item ?? initialItem}
      canEditAmount={!laterItems.some(({ id }) => id === itemId)}
    />
  ) : (
    <MissingItemSheet />
  );
}
