import { Router } from "express";
import { OK_RESPONSE } from "@/domain/api/common";
import { authenticate, runWithUserLock } from "../accounts/authenticate";
import type { Feature, ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { createRateLimit } from "../http/rate-limit";
import { readIdParameter } from "../http/request-input";
import type { Repositories } from "../storage";
import { findRecord } from "../sync/read-records";
import { readImageBody, sendImage } from "./image-transfer";

/** A file needs a record through which a later deletion reaches it. Its grave may not have been synced yet. */
async function assertPhotoExists(repositories: Repositories, ownerId: string, photoId: string): Promise<void> {
  const photo = await findRecord(repositories, ownerId, "photos", photoId);
  const graves = photo ? await repositories.records.listByIds(ownerId, "graves", [photo.graveId]) : [];
  if (!photo || graves.at(0)?.deletedAt) {
    throw new HttpError(404, "not_found", "This photo was deleted, or its record has not been synced yet.");
  }
}

export function createPhotosFeature(context: ServerContext): Feature {
  const { storage, images, clock } = context;
  const uploadsPerUser = createRateLimit(storage, "upload", 3000, "hour");
  const router = Router();

  router.put("/photos/:id", async (request, response) => {
    const { user } = await authenticate(context, request);
    const photoId = readIdParameter(request);
    await uploadsPerUser.consume(user.id);
    const image = await readImageBody(request);
    await runWithUserLock(context, user.id, async (repositories) => {
      await assertPhotoExists(repositories, user.id, photoId);
      await images.save(user.id, photoId, image);
    });
    response.json(OK_RESPONSE);
  });

  router.get("/photos/:id", async (request, response) => {
    const { user } = await authenticate(context, request);
    await sendImage(response, images, user.id, readIdParameter(request));
  });

  return {
    router,
    async onGravesDeleted({ records }, ownerId, graveIds) {
      const photos = await records.listByGraves(ownerId, "photos", graveIds);
      await images.remove(
        ownerId,
        photos.map(({ id }) => id),
      );
    },
    onAccountDeleting: (_repositories, userId) => images.removeByOwner(userId),
    runMaintenance: () => images.removeStaleTemporaryFiles(clock.getNow()),
  };
}
