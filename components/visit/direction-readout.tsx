import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText, Icon, Spinner } from "@/components/ui";
import { type Coordinates, formatDistance, getBearingDegrees, getDistanceM, type PositionFix } from "@/domain/geo";
import { describeArrowDirection, describeBearing, isBearingReliable } from "@/domain/guidance";
import { useVisitStore } from "@/store/visit-store";
import { CompassArrow } from "./compass-arrow";

/** On a shorter screen the dial moves beside the distance, which keeps the grave's card in view. */
const MIN_STACKED_LAYOUT_HEIGHT = 780;
const STACKED_LAYOUT = { dialSize: 160, className: "items-center gap-1", textClassName: "text-center" };
const INLINE_LAYOUT = { dialSize: 96, className: "flex-row items-center justify-center gap-4", textClassName: "" };

interface DirectionReadoutProps {
  /** `null` while the first fix is awaited. */
  fix: PositionFix | null;
  target: Coordinates;
  hasCompass: boolean;
}

/** The arrow, the distance and the direction in words. */
export function DirectionReadout({ fix, target, hasCompass }: DirectionReadoutProps): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_LAYOUT_HEIGHT || !hasCompass;
  const { dialSize, className, textClassName } = isStacked ? STACKED_LAYOUT : INLINE_LAYOUT;
  const arrowDirection = useVisitStore(({ arrowDegrees }) =>
    arrowDegrees === null ? null : describeArrowDirection(arrowDegrees),
  );
  const isAtTarget = fix !== null && !isBearingReliable(fix, target);

  function describePosition(position: PositionFix): string {
    const direction = arrowDirection ?? describeBearing(getBearingDegrees(position, target));
    const accuracy = `GPS within ${formatDistance(position.accuracyM)}`;
    return [isAtTarget ? "Look around you" : direction, accuracy].join(isStacked ? " · " : "\n");
  }

  return (
    <View className={className}>
      {hasCompass ? (
        <View
          className="items-center justify-center rounded-full border-2 border-border bg-card"
          style={{ width: dialSize, height: dialSize }}
        >
          {isAtTarget && <Icon name="pin" size={dialSize * 0.5} color="accent" />}
          {!isAtTarget && (arrowDirection ? <CompassArrow size={dialSize * 0.8} /> : <Spinner />)}
        </View>
      ) : (
        <View role="status" className="flex-row items-center gap-2 rounded-3xl bg-fill px-3.5 py-2">
          <Icon name="compassOff" size={18} color="muted" />
          <AppText variant="label" className="shrink">
            Compass unavailable
          </AppText>
        </View>
      )}
      <View accessible className="shrink">
        {fix && (
          <AppText variant={isStacked ? "display" : "largeTitle"} maxFontSizeMultiplier={1.3} className={textClassName}>
            {formatDistance(getDistanceM(fix, target))}
          </AppText>
        )}
        <AppText variant="detail" color="muted" className={textClassName}>
          {fix ? describePosition(fix) : "Finding your position"}
        </AppText>
      </View>
    </View>
  );
}
