import { isEqual } from "es-toolkit";
import { useEffect } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getDropIndex, moveItem } from "@/domain/trip";
import { useErrorDialog } from "./use-async-action";
import { type ScrollViewRef, useEdgeScroll } from "./use-edge-scroll";

const ESTIMATED_ROW_HEIGHT = 63;

type LengthsById = Record<string, number>;

interface ListLayout {
  tops: LengthsById;
  height: number;
}

export interface DragOrder {
  layout: DerivedValue<ListLayout>;
  draggedRow: DerivedValue<{ id: string; top: number } | null>;
  setRowHeight(id: string, height: number): void;
  createDragGesture(id: string): PanGesture;
}

function getListLayout(ids: readonly string[], heights: LengthsById): ListLayout {
  "worklet";
  const layout: ListLayout = { tops: {}, height: 0 };
  for (const id of ids) {
    layout.tops[id] = layout.height;
    layout.height += heights[id] ?? ESTIMATED_ROW_HEIGHT;
  }
  return layout;
}

/** Drag to reorder for rows of different heights. The drag runs on the UI thread and calls `saveOrder` on release. */
export function useDragOrder(
  ids: readonly string[],
  scrollRef: ScrollViewRef,
  saveOrder: (ids: readonly string[]) => Promise<void>,
): DragOrder {
  const showError = useErrorDialog();
  const { scrollOffset, pointerY, setIsActive: setIsEdgeScrollActive } = useEdgeScroll(scrollRef);
  const order = useSharedValue(ids);
  const heights = useSharedValue<LengthsById>({});
  // `grabOffset` is the distance from the row's top in the list to the finger's position in the scroll content.
  const drag = useSharedValue<{ id: string; grabOffset: number; maxTop: number } | null>(null);
  const layout = useDerivedValue(() => getListLayout(order.get(), heights.get()));
  const draggedRow = useDerivedValue(() => {
    const current = drag.get();
    const contentY = pointerY.get() + scrollOffset.get();
    return current && { id: current.id, top: clamp(contentY - current.grabOffset, 0, current.maxTop) };
  });

  useEffect(() => order.set(ids), [ids, order]);

  useAnimatedReaction(
    () => draggedRow.get(),
    (row) => {
      if (!row) {
        return;
      }
      const otherIds = order.get().filter((id) => id !== row.id);
      const otherHeights = otherIds.map((id) => heights.get()[id]);
      const dropIndex = getDropIndex(otherHeights, row.top);
      if (dropIndex !== order.get().indexOf(row.id)) {
        order.set(moveItem(order.get(), row.id, dropIndex));
      }
    },
  );

  function finishDrag(droppedOrder: readonly string[]): void {
    setIsEdgeScrollActive(false);
    if (!isEqual(droppedOrder, ids)) {
      saveOrder(droppedOrder).catch((error) => {
        order.set(ids);
        showError(error);
      });
    }
  }

  function createDragGesture(id: string): PanGesture {
    // The short activation distance claims the touch before the scroll view does.
    return Gesture.Pan()
      .minDistance(1)
      .onBegin(({ absoluteY }) => {
        pointerY.set(absoluteY);
      })
      .onStart(() => {
        const { tops, height } = layout.get();
        const grabOffset = pointerY.get() + scrollOffset.get() - tops[id];
        drag.set({ id, grabOffset, maxTop: height - heights.get()[id] });
        scheduleOnRN(setIsEdgeScrollActive, true);
      })
      .onUpdate(({ absoluteY }) => {
        pointerY.set(absoluteY);
      })
      .onEnd(() => {
        drag.set(null);
        scheduleOnRN(finishDrag, order.get());
      });
  }

  function setRowHeight(id: string, height: number): void {
    heights.modify((current) => {
      "worklet";
      return { ...current, [id]: height };
    });
  }

  return { layout, draggedRow, setRowHeight, createDragGesture };
}
