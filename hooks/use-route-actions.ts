import { router } from "expo-router";
import { formatDistance } from "@/domain/geo";
import { isWithinWalkingRange } from "@/domain/guidance";
import { findShorterRoute, setNextStops } from "@/domain/trip";
import { UserFacingError } from "@/domain/user-facing-error";
import { showDialog } from "@/store/dialog-store";
import { showSnackbar } from "@/store/snackbar-store";
import type { PositionState } from "./use-position";
import { type TripDetails, useTripEditor } from "./use-trips";

/** A smaller saving is not worth a question at the start. */
const MIN_OFFERED_SAVING_M = 50;

interface RouteActions {
  reorderFromHere(): Promise<void>;
  startVisit(): Promise<void>;
}

export function useRouteActions({ trip, pendingStops }: TripDetails, { fix, status }: PositionState): RouteActions {
  const editTrip = useTripEditor(trip.id);
  const start = status === "precise" ? fix : null;

  async function reorderFromHere(): Promise<void> {
    if (!start) {
      throw new UserFacingError(
        "Reordering needs your precise position. Check that location is on for Candlewalk, and move under open sky.",
      );
    }
    const route = findShorterRoute(pendingStops, start);
    if (route) {
      const message = `The route is now ${formatDistance(route.savedDistanceM)} shorter`;
      await editTrip((current) => setNextStops(current, route.graveIds), message);
    } else {
      showSnackbar("No shorter route was found from here");
    }
  }

  /** Resolves to the grave ids in the chosen order, or to `null` when the user cancels. */
  async function chooseStartOrder(): Promise<string[] | null> {
    const plannedIds = pendingStops.map((stop) => stop.graveId);
    const isAtCemetery = start !== null && pendingStops.some((stop) => isWithinWalkingRange(start, stop.grave));
    const route = isAtCemetery ? findShorterRoute(pendingStops, start) : null;
    if (!route || route.savedDistanceM < MIN_OFFERED_SAVING_M) {
      return plannedIds;
    }
    return showDialog({
      title: "There is a shorter route",
      message: `From where you stand, another order saves ${formatDistance(route.savedDistanceM)}.`,
      choices: [
        { label: "Reorder from here", value: route.graveIds },
        { label: "Keep my order", value: plannedIds, style: "secondary" },
      ],
    });
  }

  async function startVisit(): Promise<void> {
    const graveIds = await chooseStartOrder();
    if (graveIds) {
      await editTrip((current) => ({ ...setNextStops(current, graveIds), status: "active" }));
      // Replacing the trip screen releases its map for the length of the walk.
      router.replace(`/visit/${trip.id}`);
    }
  }

  return { reorderFromHere, startVisit };
}
