import { type ReactElement, type ReactNode, useState } from "react";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { RelativeRole } from "@/domain/family";
import type { Point, Rectangle, TreeCard, TreeLayout } from "@/domain/family/tree-layout";
import { getCenter, type Scene, toTreePoint, TRANSITION_DURATION_MS } from "./camera";
import { listNearestCards } from "./nearest-cards";
import { CARD_PADDING, PersonCard } from "./person-card";
import { SlotCard } from "./slot-card";
import type { TreeCamera } from "./use-tree-camera";

/** Each count fills the screen with cards: the first down to `NEAR_SCALE`, the second while names can be read. */
const MOUNTED_CARD_COUNTS = { near: 32, far: 80 };
const NEAR_SCALE = 0.75;
/** The pan distance, in screen points, after which the mounted cards are chosen again. */
const REMOUNT_DISTANCE = 120;
const NO_PADDING: Point = { x: 0, y: 0 };
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Returns the cards around the middle of the frame. It causes no render in a tree that is always mounted whole. */
function useMountedCards(
  cards: readonly TreeCard[],
  { targetCamera }: TreeCamera,
  { focus, frame }: Scene,
): TreeCard[] {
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
  return listNearestCards(cards, { x: view.x - focus.x, y: view.y - focus.y }, view.count);
}

interface PositionedProps {
  rectangle: Rectangle;
  origin: Point;
  padding: Point;
  children: ReactNode;
}

/** Fades in when it is mounted, and glides when `rectangle` moves. */
function Positioned({ rectangle: { x, y, width, height }, origin, padding, children }: PositionedProps): ReactElement {
  const durationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Animated.View
      style={{
        position: "absolute",
        left: "50%",
        top: "50%",
        width: width + 2 * padding.x,
        height: height + 2 * padding.y,
        transform: [{ translateX: origin.x + x - padding.x }, { translateY: origin.y + y - padding.y }],
        transitionProperty: "transform",
        transitionDuration: durationMs,
        transitionTimingFunction: "ease-in-out",
        animationName: FADE_IN,
        animationDuration: durationMs,
      }}
    >
      {children}
    </Animated.View>
  );
}

interface CardLayerProps {
  layout: TreeLayout;
  scene: Scene;
  treeCamera: TreeCamera;
  onPressCard: (card: TreeCard) => void;
  onLongPressCard: (card: TreeCard) => void;
  onPressSlot: (role: RelativeRole) => void;
}

/** The cards are native views, so that every script renders and screen readers reach them. */
export function CardLayer({
  layout,
  scene,
  treeCamera,
  onPressCard,
  onLongPressCard,
  onPressSlot,
}: CardLayerProps): ReactElement {
  const { camera } = treeCamera;
  const { bounds, focus: origin } = scene;
  const mountedCards = useMountedCards(layout.cards, treeCamera, scene);
  const shownIds = new Set(layout.cards.map((card) => card.personId));
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  // The layer contains every card, or Android would drop their touches. It is centered on the tree's point (0, 0),
  // because a view scales about its center.
  const radiusX = Math.abs(bounds.x) + bounds.width + CARD_PADDING.x;
  const radiusY = Math.abs(bounds.y) + bounds.height + CARD_PADDING.y;

  return (
    <Animated.View
      style={[
        { position: "absolute", left: -radiusX, top: -radiusY, width: 2 * radiusX, height: 2 * radiusY },
        cameraStyle,
      ]}
    >
      {mountedCards.map((card) => (
        <Positioned key={card.key} rectangle={card} origin={origin} padding={CARD_PADDING}>
          <PersonCard card={card} shownIds={shownIds} onPress={onPressCard} onLongPress={onLongPressCard} />
        </Positioned>
      ))}
      {layout.slots.map((slot) => (
        <Positioned key={`${layout.cards[0].key}/${slot.role}`} rectangle={slot} origin={origin} padding={NO_PADDING}>
          <SlotCard role={slot.role} onPress={onPressSlot} />
        </Positioned>
      ))}
    </Animated.View>
  );
}
