import { orderBy, sortBy } from "es-toolkit";
import { applyTimers, getFavorRole, getNextTimer } from "@/domain/favor";
import { type Coordinates, getDistanceM } from "@/domain/geo";
import type { FavorDetails, FavorGrave, FavorRepository, StoredFavor } from "@/server/favors/repository";
import type { Repositories } from "@/server/storage";
import { findGraveDetails } from "@/server/sync/read-records";
import { deleteWhere, type MemoryDatabase } from "./memory-database";

function isDue(favor: StoredFavor, now: string): boolean {
  const timer = getNextTimer(favor);
  return timer !== null && timer.dueAt <= now;
}

async function findFavorGrave(repositories: Repositories, favor: StoredFavor): Promise<FavorGrave | null> {
  const details = await findGraveDetails(repositories, favor.requesterId, favor.graveId);
  if (!details) {
    return null;
  }
  const { grave, cemetery = null, people, photos } = details;
  return {
    lat: grave.lat,
    lng: grave.lng,
    cemetery,
    cemeteryName: cemetery?.name ?? null,
    plotNote: grave.plotNote ?? null,
    coverPhotoId: photos.at(0)?.id ?? null,
    people,
  };
}

/** `getRepositories` is a function because this repository is one of them. */
export function createMemoryFavors(database: MemoryDatabase, getRepositories: () => Repositories): FavorRepository {
  const favors = new Map<string, StoredFavor>();

  function listByParty(userId: string): StoredFavor[] {
    return [...favors.values()].filter((favor) => getFavorRole(favor, userId) !== "visitor");
  }

  function getDisplayName(userId: string | null): string | null {
    return (userId && database.users.get(userId)?.user.displayName) ?? null;
  }

  async function getDetails(favor: StoredFavor): Promise<FavorDetails> {
    return {
      favor,
      grave: await findFavorGrave(getRepositories(), favor),
      requesterName: getDisplayName(favor.requesterId),
      helperName: getDisplayName(favor.helperId),
    };
  }

  database.deletions.on("user", (userId) => {
    deleteWhere(favors, ({ requesterId }) => requesterId === userId);
    listByParty(userId).forEach((favor) => favors.set(favor.id, { ...favor, helperId: null }));
  });

  return {
    async save(favor) {
      favors.set(favor.id, favor);
    },
    lockById: async (id) => favors.get(id),
    lockByParty: async (userId) => listByParty(userId),
    lockNextDue: async (now) => [...favors.values()].find((favor) => isDue(favor, now)),
    listDetails: (ids) => Promise.all(ids.flatMap((id) => favors.get(id) ?? []).map(getDetails)),
    async listIdsByParty(userId, limit) {
      const newestFirst = orderBy(listByParty(userId), ["statusChangedAt", "id"], ["desc", "asc"]);
      const inProgressFirst = sortBy(newestFirst, [(favor) => getNextTimer(favor) === null]);
      return inProgressFirst.slice(0, limit).map(({ id }) => id);
    },
    async listNearbyIds({ userId, position, rangeM, now, limit }) {
      const isInRange = (point: Coordinates | null): boolean =>
        point !== null && getDistanceM(position, point) <= rangeM;
      const openFavors = [...favors.values()].filter(
        (favor) => favor.requesterId !== userId && applyTimers(favor, now).status === "open",
      );
      const matches = (await Promise.all(openFavors.map(getDetails))).flatMap(({ favor, grave }) =>
        grave && [grave, grave.cemetery].some(isInRange)
          ? { id: favor.id, distanceM: getDistanceM(position, grave) }
          : [],
      );
      return sortBy(matches, ["distanceM", "id"])
        .slice(0, limit)
        .map(({ id }) => id);
    },
  };
}
