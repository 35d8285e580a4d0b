import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { type ReactElement, useEffect } from "react";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useColorToken } from "@/hooks/use-color-token";
import { useVisitStore } from "@/store/visit-store";

/** Eases out only, so a turn that interrupts another does not restart from rest. */
const TURN_ANIMATION = { duration: 300, easing: Easing.out(Easing.quad) };
/** Android's heading is unfiltered and sways with each step. A slow animation averages that out. */
const SWAY_ANIMATION = { ...TURN_ANIMATION, duration: 900 };
const MAX_SWAY_DEGREES = 25;

/** Follows the visit store through a shared value, so a new heading renders nothing. */
export function CompassArrow({ size }: { size: number }): ReactElement {
  const color = useColorToken("accent");
  const rotationDegrees = useSharedValue(useVisitStore.getState().arrowDegrees ?? 0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDegrees.get()}deg` }] }));

  useEffect(() => {
    rotationDegrees.set(useVisitStore.getState().arrowDegrees ?? 0);
    return useVisitStore.subscribe(({ arrowDegrees }, previous) => {
      if (arrowDegrees !== null && arrowDegrees !== previous.arrowDegrees) {
        const isSway = Math.abs(arrowDegrees - (previous.arrowDegrees ?? 0)) < MAX_SWAY_DEGREES;
        rotationDegrees.set(withTiming(arrowDegrees, isSway ? SWAY_ANIMATION : TURN_ANIMATION));
      }
    });
  }, [rotationDegrees]);

  return (
    <Animated.View role="img" aria-label="Arrow to the grave" style={rotationStyle}>
      {/* One glyph on every platform, because the rotation requires a tip that points straight up. */}
      <MaterialIcons aria-hidden name="navigation" size={size} color={color} />
    </Animated.View>
  );
}
