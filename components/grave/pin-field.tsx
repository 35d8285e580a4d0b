import { type ReactElement, useRef, useState } from "react";
import { LocationNotice } from "@/components/map/location-notice";
import { AppText, Notice } from "@/components/ui";
import { type Coordinates, formatCoordinates, formatDistance, getDistanceM } from "@/domain/geo";
import { averageFixes, INITIAL_PIN_REFINEMENT, MAX_GOOD_ACCURACY_M, type Pin, refinePin } from "@/domain/grave";
import { MAX_CEMETERY_RADIUS_M } from "@/domain/records";
import { usePositionWatch } from "@/hooks/use-position";
import { useTable } from "@/hooks/use-records";
import { PinEditor } from "./pin-editor";

const BURIAL_PLACE_ZOOM = 16;
const MAX_PHOTO_DISTANCE_M = 50;

/** "automatic" is the GPS default of a new grave, and "requested" follows "Use my position". */
type GpsMode = "automatic" | "requested" | "off";

function describePin(pin: Pin, isRefining: boolean): string {
  if (pin.accuracyM === undefined) {
    return `Placed by hand at ${formatCoordinates(pin)}.`;
  }
  const advice = isRefining
    ? "Stand at the stone to refine it, or tap the map."
    : "The pin stays here when you walk on.";
  return `Within ${formatDistance(pin.accuracyM)}. ${advice}`;
}

interface PinFieldProps {
  pin: Pin | null;
  /** The approximate burial place from an imported tree. It only centers the map. */
  burialPosition?: Coordinates;
  photoPosition?: Coordinates;
  mapCenter: Coordinates | null;
  onMapCenterChange: (center: Coordinates) => void;
  onChange: (pin: Pin, isUserChange: boolean) => void;
}

export function PinField({
  pin,
  burialPosition,
  photoPosition,
  mapCenter,
  onMapCenterChange,
  onChange,
}: PinFieldProps): ReactElement {
  const latestGrave = useTable("graves").list().at(-1);
  const [gpsMode, setGpsMode] = useState<GpsMode>(pin ? "off" : "automatic");
  const refinementRef = useRef(INITIAL_PIN_REFINEMENT);
  const isRefining = gpsMode !== "off";

  const status = usePositionWatch((fix) => {
    if (gpsMode === "automatic" && burialPosition && getDistanceM(fix, burialPosition) > MAX_CEMETERY_RADIUS_M) {
      setGpsMode("off");
      return;
    }
    const refinement = refinePin(refinementRef.current, fix, Date.now());
    refinementRef.current = refinement;
    if (isRefining && refinement.fixes.length > 0) {
      onChange(averageFixes(refinement.fixes), gpsMode === "requested");
    }
    if (refinement.isHeld) {
      setGpsMode("off");
    }
  }, isRefining);

  function placePin({ lat, lng }: Coordinates): void {
    setGpsMode("off");
    onChange({ lat, lng, accuracyM: undefined }, true);
  }

  function restartRefinement(): void {
    refinementRef.current = INITIAL_PIN_REFINEMENT;
    setGpsMode("requested");
  }

  const isAwaitingFix = isRefining && status !== "denied" && status !== "unavailable";
  const placeholderText = isAwaitingFix
    ? "Finding your position. You can also tap the map."
    : "Move the map or tap it to place the pin.";
  const photoDistanceM = pin && photoPosition ? getDistanceM(pin, photoPosition) : Infinity;

  return (
    <>
      <PinEditor
        position={pin}
        placeholderPosition={isAwaitingFix ? null : mapCenter}
        initialCenter={burialPosition ?? latestGrave}
        initialMaxZoom={burialPosition && !pin ? BURIAL_PLACE_ZOOM : undefined}
        onCenterChange={pin ? undefined : onMapCenterChange}
        onChange={placePin}
        onDragStart={() => setGpsMode("off")}
        onUseMyPosition={restartRefinement}
      />
      <AppText variant="detail" color="muted" className="px-1">
        {pin ? describePin(pin, isAwaitingFix) : placeholderText}
      </AppText>
      {(pin?.accuracyM ?? 0) > MAX_GOOD_ACCURACY_M && (
        <Notice
          tone="warning"
          title="Move the pin to the exact spot"
          message="Your position is too rough to find this grave again."
        />
      )}
      {isRefining && <LocationNotice status={status} fallback="Place the pin on the map, or enter its coordinates." />}
      {photoPosition && photoDistanceM > MAX_PHOTO_DISTANCE_M && (
        <Notice
          icon="photos"
          title={
            pin
              ? `The photo was taken ${formatDistance(photoDistanceM)} from this pin`
              : "The photo records where it was taken"
          }
          action={{ label: "Use the photo's position", onPress: () => placePin(photoPosition) }}
        />
      )}
    </>
  );
}
