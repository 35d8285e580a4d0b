import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList throws when a layout event reports an index that its data no longer has, which happens while a search
 * narrows the list. This cell drops the events that arrive after it was recycled or unmounted.
 */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const mountedIndexRef = useRef<number>(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);
  return <View {...props} onLayout={(event) => mountedIndexRef.current === index && onLayout?.(event)} />;
}

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
