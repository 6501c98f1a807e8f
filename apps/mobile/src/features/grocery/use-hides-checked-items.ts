import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';

const HIDES_CHECKED_ITEMS_KEY = defineStorageKey<boolean>('hidesCheckedItems');

/** A setting of this device, so that it does not change another member's list. */
export function useHidesCheckedItems(): [boolean, (hidesCheckedItems: boolean) => void] {
  const [value, updateValue] = useStoredState(HIDES_CHECKED_ITEMS_KEY, false);
  return [value, (hidesCheckedItems) => updateValue(() => hidesCheckedItems)];
}
