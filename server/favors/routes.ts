import { type Request, type Response, Router } from "express";
import { OK_RESPONSE } from "@/domain/api/common";
import { createFavorRequestSchema, submitProofRequestSchema } from "@/domain/api/favors";
import { FAVOR_ACTIONS } from "@/domain/favor";
import { coordinatesSchema } from "@/domain/records";
import { authenticate, runWithUserLock } from "../accounts/authenticate";
import type { Feature, ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { createRateLimit } from "../http/rate-limit";
import { readIdParameter, readJsonBody } from "../http/request-input";
import { readImageBody, sendImage } from "../photos/image-transfer";
import { createFavor, performAction, saveProofPhoto, submitProof } from "./actions";
import { cancelFavorsOfGraves, withdrawUserFromFavors } from "./deletions";
import { getVisibleFavor, listNearbyFavors, listOwnFavors } from "./read-favors";
import { createFavorTransaction, type FavorTransaction, saveAllDueTimers } from "./transitions";

export function createFavorsFeature(context: ServerContext): Feature {
  const { storage, images } = context;
  const writesPerUser = createRateLimit(storage, "favor-write", 300, "hour");
  const searchesPerUser = createRateLimit(storage, "favor-search", 600, "hour");
  const router = Router();

  /** Resolves to the user's id. A guest is refused before the rest of the request is read. */
  async function authenticateSavedUser(request: Request): Promise<string> {
    const { user } = await authenticate(context, request);
    if (user.isGuest) {
      throw new HttpError(403, "account_required", "Save your account to request favors or help with them.");
    }
    return user.id;
  }

  function runAsUser<T>(userId: string, operation: (transaction: FavorTransaction) => Promise<T>): Promise<T> {
    return runWithUserLock(context, userId, (repositories) => operation(createFavorTransaction(context, repositories)));
  }

  async function sendFavor(response: Response, userId: string, favorId: string): Promise<void> {
    const { favor } = await getVisibleFavor(context, userId, favorId);
    response.json({ favor });
  }

  router.get("/favors", async (request, response) => {
    response.json({ favors: await listOwnFavors(context, await authenticateSavedUser(request)) });
  });

  router.post("/favors", async (request, response) => {
    const userId = await authenticateSavedUser(request);
    await writesPerUser.consume(userId);
    const body = await readJsonBody(request, createFavorRequestSchema);
    const favorId = await runAsUser(userId, (transaction) => createFavor(transaction, userId, body));
    await sendFavor(response, userId, favorId);
  });

  // POST keeps the position out of the URL, which proxies log.
  router.post("/favors/nearby", async (request, response) => {
    const userId = await authenticateSavedUser(request);
    await searchesPerUser.consume(userId);
    const position = await readJsonBody(request, coordinatesSchema);
    response.json({ favors: await listNearbyFavors(context, userId, position) });
  });

  router.get("/favors/:id", async (request, response) => {
    await sendFavor(response, await authenticateSavedUser(request), readIdParameter(request));
  });

  for (const action of FAVOR_ACTIONS) {
    router.post(`/favors/:id/${action}`, async (request, response) => {
      const userId = await authenticateSavedUser(request);
      const favorId = readIdParameter(request);
      await writesPerUser.consume(userId);
      if (action === "submit") {
        const proof = await readJsonBody(request, submitProofRequestSchema);
        await runAsUser(userId, (transaction) => submitProof(transaction, userId, favorId, proof));
      } else {
        await runAsUser(userId, (transaction) => performAction(transaction, userId, favorId, action));
      }
      await sendFavor(response, userId, favorId);
    });
  }

  router.put("/favors/:id/photos/:photoId", async (request, response) => {
    const userId = await authenticateSavedUser(request);
    const favorId = readIdParameter(request);
    await writesPerUser.consume(userId);
    const photo = { photoId: readIdParameter(request, "photoId"), image: await readImageBody(request) };
    await runAsUser(userId, (transaction) => saveProofPhoto(transaction, userId, favorId, photo));
    response.json(OK_RESPONSE);
  });

  router.get("/favors/:id/photos/:photoId", async (request, response) => {
    const userId = await authenticateSavedUser(request);
    const photoId = readIdParameter(request, "photoId");
    const { favor, details } = await getVisibleFavor(context, userId, readIdParameter(request));
    if (favor.proof?.photoIds.includes(photoId)) {
      await sendImage(response, images, favor.id, photoId);
    } else if (favor.site?.photoId === photoId) {
      await sendImage(response, images, details.favor.requesterId, photoId);
    } else {
      throw new HttpError(404, "not_found", "This photo is not available.");
    }
  });

  return {
    router,
    onGravesDeleted: (repositories, ownerId, graveIds) =>
      cancelFavorsOfGraves(createFavorTransaction(context, repositories), ownerId, graveIds),
    onAccountDeleting: (repositories, userId) =>
      withdrawUserFromFavors(createFavorTransaction(context, repositories), userId),
    runMaintenance: () => saveAllDueTimers(context),
  };
}
