import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref for a list that scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  return listRef;
}
