import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useRef } from "react";

/** Returns a ref for a list that scrolls back to its top whenever `contentKey` changes. */
export function useScrollReset<Item>(contentKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);
  return listRef;
}
