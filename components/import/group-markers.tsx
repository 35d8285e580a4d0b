import { View } from "react-native";
import { StopBadge } from "@/components/trip/stop-badge";
import type { ImportGroup } from "@/domain/import";
import { isInViewport, type Viewport } from "@/domain/map/viewport";
import type { MapMarker } from "@/services/device/map";

const MAX_MARKER_COUNT = 60;

/** Numbers the pins as their cards are numbered. The cards give screen readers the same information. */
export function createGroupMarkers(groups: readonly ImportGroup[], viewport: Viewport): MapMarker[] {
  return groups
    .flatMap(({ id, pin, decision }) => (pin ? { id, pin, decision } : []))
    .map((group, index) => ({ ...group, cardNumber: index + 1 }))
    .filter(({ pin, decision }) => decision !== "discarded" && isInViewport(pin, viewport))
    .slice(0, MAX_MARKER_COUNT)
    .map(({ id, pin, cardNumber }) => ({
      id,
      position: pin,
      isPassive: true,
      element: (
        <View aria-hidden>
          <StopBadge stopNumber={cardNumber} state="pending" />
        </View>
      ),
    }));
}
