import { useDeferredValue } from "react";

const FIRST_PAGE_SIZE = 40;

/**
 * FlashList lays out every item before it shows the first. When `contentKey` changes, this returns one page for the
 * urgent render, and all of `items` for a deferred one.
 */
export function useProgressiveData<Item>(items: readonly Item[], contentKey: string): readonly Item[] {
  const isSettled = useDeferredValue<string | null>(contentKey, null) === contentKey;
  return isSettled || items.length <= FIRST_PAGE_SIZE ? items : items.slice(0, FIRST_PAGE_SIZE);
}
