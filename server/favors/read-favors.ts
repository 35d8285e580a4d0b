import type { Favor } from "@/domain/api/favors";
import { NEARBY_DISTANCE_M } from "@/domain/favor";
import type { Coordinates } from "@/domain/geo";
import type { ServerContext } from "../context";
import type { FavorDetails } from "./repository";
import { selectVisibleFavor, throwFavorNotFound } from "./visibility";

const MAX_OWN_FAVORS = 200;
const MAX_NEARBY_FAVORS = 50;

async function listVisibleFavors({ storage, clock }: ServerContext, userId: string, ids: string[]): Promise<Favor[]> {
  const now = clock.getNow().toISOString();
  const allDetails = await storage.favors.listDetails(ids);
  return allDetails.flatMap((details) => selectVisibleFavor(details, userId, now) ?? []);
}

/** Only `favor` may be sent to the user. */
export async function getVisibleFavor(
  { storage, clock }: ServerContext,
  userId: string,
  favorId: string,
): Promise<{ favor: Favor; details: FavorDetails }> {
  const details = (await storage.favors.listDetails([favorId])).at(0) ?? throwFavorNotFound();
  const favor = selectVisibleFavor(details, userId, clock.getNow().toISOString()) ?? throwFavorNotFound();
  return { favor, details };
}

export async function listOwnFavors(context: ServerContext, userId: string): Promise<Favor[]> {
  const ids = await context.storage.favors.listIdsByParty(userId, MAX_OWN_FAVORS);
  return (await listVisibleFavors(context, userId, ids)).filter(({ role }) => role !== "visitor");
}

export async function listNearbyFavors(
  context: ServerContext,
  userId: string,
  position: Coordinates,
): Promise<Favor[]> {
  const now = context.clock.getNow().toISOString();
  const search = { userId, position, now, rangeM: NEARBY_DISTANCE_M, limit: MAX_NEARBY_FAVORS };
  return listVisibleFavors(context, userId, await context.storage.favors.listNearbyIds(search));
}
