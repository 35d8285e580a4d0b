import type { ShareLinkRepository, ShareLinkRow } from "@/server/share/repository";
import { deleteWhere, type MemoryDatabase } from "./memory-database";

export function createMemoryShareLinks({ deletions }: MemoryDatabase): ShareLinkRepository {
  const activeLinks = new Map<string, ShareLinkRow>();
  deletions.on("user", (userId) => deleteWhere(activeLinks, (link) => link.ownerId === userId));
  return {
    async insert(link) {
      activeLinks.set(link.token, link);
    },
    findByToken: async (token) => activeLinks.get(token),
    findByGrave: async (ownerId, graveId) =>
      [...activeLinks.values()].find((link) => link.ownerId === ownerId && link.graveId === graveId),
    revokeByGraves: async (ownerId, graveIds) =>
      deleteWhere(activeLinks, (link) => link.ownerId === ownerId && graveIds.includes(link.graveId)),
  };
}
