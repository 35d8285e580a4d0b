import { router } from "expo-router";
import type { Grave } from "@/domain/records";

/** Opens New Trip with `graves` ticked. */
export function openNewTrip(graves: readonly Grave[]): void {
  router.push({ pathname: "/trip/new", params: { graveIds: graves.map((grave) => grave.id).join(",") } });
}
