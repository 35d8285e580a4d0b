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

/** Enough to fill the screen at any scale at which names can be read. */
const MAX_MOUNTED_CARDS = 64;
/** The pan distance, in screen points, after which the mounted cards are chosen again. */
const REMOUNT_DISTANCE = 120;
const NO_PADDING: Point = { x: 0, y: 0 };
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Returns the approximate point of the tree that is in the middle of the frame. It is updated only if `isEnabled`. */
function useViewCenter({ targetCamera }: TreeCamera, { focus, frame }: Scene, isEnabled: boolean): Point {
  const [center, setCenter] = useState(focus);
  const reportedCenter = useSharedValue(focus);
  useAnimatedReaction(
    () => targetCamera.get(),
    (camera) => {
      const next = toTreePoint(camera, getCenter(frame));
      const previous = reportedCenter.get();
      if (isEnabled && Math.hypot(next.x - previous.x, next.y - previous.y) * camera.scale > REMOUNT_DISTANCE) {
        reportedCenter.set(next);
        scheduleOnRN(setCenter, next);
      }
    },
  );
  return center;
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
  const viewCenter = useViewCenter(treeCamera, scene, layout.cards.length > MAX_MOUNTED_CARDS);
  const layoutCenter = { x: viewCenter.x - origin.x, y: viewCenter.y - origin.y };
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
      {listNearestCards(layout.cards, layoutCenter, MAX_MOUNTED_CARDS).map((card) => (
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
