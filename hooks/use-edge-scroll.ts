import { useWindowDimensions } from "react-native";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  interpolate,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MAX_SPEED_POINTS_PER_MS = 0.8;
/** The height of a screen's header or footer, where the speed reaches its maximum. */
const BAR_HEIGHT = 60;
const EDGE_ZONE_HEIGHT = 60;

export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

interface EdgeScroll {
  scrollOffset: SharedValue<number>;
  /** The finger's position in window coordinates. */
  pointerY: SharedValue<number>;
  setIsActive(isActive: boolean): void;
}

/** While active, scrolls a full-screen scroll view when `pointerY` is near its top or bottom. */
export function useEdgeScroll(scrollRef: ScrollViewRef): EdgeScroll {
  const insets = useSafeAreaInsets();
  const top = insets.top + BAR_HEIGHT;
  const bottom = useWindowDimensions().height - insets.bottom - BAR_HEIGHT;
  const scrollOffset = useScrollOffset(scrollRef);
  const pointerY = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const zoneEdges = [top, top + EDGE_ZONE_HEIGHT, bottom - EDGE_ZONE_HEIGHT, bottom];
    const speed = interpolate(pointerY.get(), zoneEdges, [-1, 0, 0, 1], "clamp") * MAX_SPEED_POINTS_PER_MS;
    if (speed !== 0) {
      scrollTo(scrollRef, 0, scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0), false);
    }
  }, false);

  return { scrollOffset, pointerY, setIsActive: frameCallback.setActive };
}
