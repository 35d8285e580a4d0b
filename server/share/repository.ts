export interface ShareLinkRow {
  token: string;
  ownerId: string;
  graveId: string;
}

/** The `find` methods exclude revoked links. Writes require the owner's lock. */
export interface ShareLinkRepository {
  insert(link: ShareLinkRow, now: Date): Promise<void>;
  findByToken(token: string): Promise<ShareLinkRow | undefined>;
  findByGrave(ownerId: string, graveId: string): Promise<ShareLinkRow | undefined>;
  revokeByGraves(ownerId: string, graveIds: readonly string[], now: Date): Promise<void>;
}
