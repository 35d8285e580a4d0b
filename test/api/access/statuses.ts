export const EVERYONE = { nobody: 200, guest: 200, otherUser: 200, owner: 200 };
/** The route acts on the caller's own account. */
export const ANY_ACCOUNT = { ...EVERYONE, nobody: 401 };
/** Others get the same answer as for an id that does not exist. */
export const OWNER_ONLY = { nobody: 401, guest: 404, otherUser: 404, owner: 200 };
