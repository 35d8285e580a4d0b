import { getPositionAt } from "@/test/support/record-builders";
import { createJpeg } from "../support/test-client";
import { ANY_ACCOUNT, OWNER_ONLY } from "./statuses";

async function createPhotoPath(owner) {
  return `/photos/${(await owner.saveGrave()).photo.id}`;
}

export const recordRules = [
  {
    route: "POST /sync",
    statuses: ANY_ACCOUNT,
    prepareRequest: ({ owner }) => owner.saveGrave({ notes: owner.user.email }),
  },
  {
    route: "POST /cemeteries/suggestion",
    statuses: ANY_ACCOUNT,
    prepareRequest: () => ({ body: getPositionAt(0, 0) }),
  },
  {
    route: "GET /photos/:id",
    statuses: OWNER_ONLY,
    prepareRequest: async ({ owner }) => ({ path: await createPhotoPath(owner) }),
  },
  {
    route: "PUT /photos/:id",
    statuses: OWNER_ONLY,
    prepareRequest: async ({ owner }) => ({ path: await createPhotoPath(owner), body: await createJpeg() }),
  },
];
