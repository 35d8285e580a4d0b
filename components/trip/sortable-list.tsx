import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Card, Icon } from "@/components/ui";
import { useColorToken } from "@/hooks/use-color-token";
import { type DragOrder, useDragOrder } from "@/hooks/use-drag-order";
import type { ScrollViewRef } from "@/hooks/use-edge-scroll";

const SHIFT_ANIMATION = { duration: 150 };
/** The other rows start off screen, so they mount after the first frame. */
const INITIAL_ROW_COUNT = 6;

// The negative offset hides the first row's separator behind the card's edge.
const styles = StyleSheet.create({ row: { position: "absolute", top: -1, right: 0, left: 0 } });

interface SortableRowProps {
  id: string;
  dragOrder: DragOrder;
  children: ReactNode;
}

/** Positioned by a transform alone, so the saved order can render without moving anything. */
function SortableRow({ id, dragOrder, children }: SortableRowProps): ReactElement {
  const { layout, draggedRow, setRowHeight, createDragGesture } = dragOrder;
  const restingColor = useColorToken("card");
  const draggedColor = useColorToken("fill");
  const positionStyle = useAnimatedStyle(() => {
    const dragged = draggedRow.get();
    if (dragged?.id === id) {
      return { zIndex: 1, backgroundColor: draggedColor, transform: [{ translateY: dragged.top }] };
    }
    const translateY = withTiming(layout.get().tops[id] ?? layout.get().height, SHIFT_ANIMATION);
    return { zIndex: 0, backgroundColor: restingColor, transform: [{ translateY }] };
  });

  return (
    <Animated.View role="listitem" style={[styles.row, positionStyle]}>
      <View
        className="flex-row border-t border-border"
        onLayout={(event) => setRowHeight(id, event.nativeEvent.layout.height)}
      >
        <View className="flex-1">{children}</View>
        <GestureDetector gesture={createDragGesture(id)}>
          <View aria-hidden collapsable={false} testID="drag-handle" className="w-12 items-center justify-center">
            <Icon name="dragHandle" color="muted" />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

interface SortableListProps {
  ids: readonly string[];
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: ScrollViewRef;
  /** The row must offer buttons that reorder it, because the drag handle is hidden from screen readers. */
  renderRow: (index: number) => ReactNode;
  onReorder: (ids: readonly string[]) => Promise<void>;
}

export function SortableList({ ids, scrollRef, renderRow, onReorder }: SortableListProps): ReactElement {
  const dragOrder = useDragOrder(ids, scrollRef, onReorder);
  const { layout } = dragOrder;
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const heightStyle = useAnimatedStyle(() => ({ height: layout.get().height }));
  return (
    <Card>
      <Animated.View role="list" style={heightStyle}>
        {ids.slice(0, rowLimit).map((id, index) => (
          <SortableRow key={id} id={id} dragOrder={dragOrder}>
            {renderRow(index)}
          </SortableRow>
        ))}
      </Animated.View>
    </Card>
  );
}
