import type { ReactElement, ReactNode } from "react";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import type { RelativeRole } from "@/domain/family";
import type { Point, Rectangle, TreeCard, TreeLayout } from "@/domain/family/tree-layout";
import { type Scene, TRANSITION_DURATION_MS } from "./camera";
import { CARD_PADDING, PersonCard } from "./person-card";
import { SlotCard } from "./slot-card";
import { useMountedCards } from "./use-mounted-cards";
import type { TreeCamera } from "./use-tree-camera";

const NO_PADDING: Point = { x: 0, y: 0 };
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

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
