import { useDeferredValue, useMemo, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TreeCard } from "@/domain/family/tree-layout";
import { getCenter, type Scene, toTreePoint } from "./camera";
import { listNearestCards } from "./nearest-cards";
import type { TreeCamera } from "./use-tree-camera";

/** Each count fills the screen with cards: the first down to `NEAR_SCALE`, the second while names can be read. */
const MOUNTED_CARD_COUNTS = { near: 32, far: 80 };
const NEAR_SCALE = 0.75;
/** The pan distance, in screen points, after which the mounted cards are chosen again. */
const REMOUNT_DISTANCE = 120;

/** Returns the cards around the middle of the frame. It causes no render in a tree that is always mounted whole. */
function useCardsInView(cards: readonly TreeCard[], { targetCamera }: TreeCamera, { focus, frame }: Scene): TreeCard[] {
  const [view, setView] = useState({ ...focus, count: MOUNTED_CARD_COUNTS.near });
  const reportedView = useSharedValue(view);
  const isEnabled = cards.length > MOUNTED_CARD_COUNTS.near;
  useAnimatedReaction(
    () => targetCamera.get(),
    (camera) => {
      const { x, y } = toTreePoint(camera, getCenter(frame));
      const count = camera.scale < NEAR_SCALE ? MOUNTED_CARD_COUNTS.far : MOUNTED_CARD_COUNTS.near;
      const previous = reportedView.get();
      const hasMoved = Math.hypot(x - previous.x, y - previous.y) * camera.scale > REMOUNT_DISTANCE;
      if (isEnabled && (hasMoved || count !== previous.count)) {
        reportedView.set({ x, y, count });
        scheduleOnRN(setView, { x, y, count });
      }
    },
  );
  return useMemo(
    () => listNearestCards(cards, { x: view.x - focus.x, y: view.y - focus.y }, view.count),
    [cards, focus, view],
  );
}

function isBesideFocus(card: TreeCard): boolean {
  return Math.abs(card.generation) <= 1 && Math.abs(getCenter(card).x) <= 2 * card.width;
}

/** Returns the cards to render. New cards away from the focus follow in a deferred render, so a tap is answered sooner. */
export function useMountedCards(cards: readonly TreeCard[], treeCamera: TreeCamera, scene: Scene): TreeCard[] {
  const cardsInView = useCardsInView(cards, treeCamera, scene);
  const mountedKeys = new Set(useDeferredValue(cardsInView).map((card) => card.key));
  return cardsInView.filter((card) => mountedKeys.has(card.key) || isBesideFocus(card));
}
