import type { Request, Response, Router } from "express";
import { NOT_SHARED_CODE, NOT_SHARED_NOTICE, type SharedGrave } from "@/domain/api/share";
import { createSharedGrave } from "@/domain/shared-grave";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { createRateLimit, getClientNetwork } from "../http/rate-limit";
import { readIdParameter } from "../http/request-input";
import { sendImage } from "../photos/image-transfer";
import { findGraveDetails, findRecord } from "../sync/read-records";
import { sendGravePage, sendNoticePage } from "./page/send-page";
import type { ShareLinkRow } from "./repository";
import { parseShareToken } from "./tokens";

function throwNotShared(): never {
  throw new HttpError(404, NOT_SHARED_CODE, NOT_SHARED_NOTICE.title);
}

/** The routes that need only a link's token. */
export function addPublicRoutes(router: Router, { storage, images, settings, clock, logger }: ServerContext): void {
  const requestsPerNetwork = createRateLimit(storage, "shared-grave", 1200, "minute");

  /** Gives the same 404 for a malformed, an unknown and a revoked token. */
  async function authorizeVisitor(request: Request<{ token: string }>, response: Response): Promise<ShareLinkRow> {
    response.set("X-Robots-Tag", "noindex, nofollow, noarchive");
    await requestsPerNetwork.consume(getClientNetwork(request));
    const token = parseShareToken(request.params.token) ?? throwNotShared();
    return (await storage.shareLinks.findByToken(token)) ?? throwNotShared();
  }

  async function readSharedGrave({ ownerId, graveId }: ShareLinkRow): Promise<SharedGrave> {
    const details = (await findGraveDetails(storage, ownerId, graveId)) ?? throwNotShared();
    const photoIds = details.photos.map(({ id }) => id);
    const missingIds = new Set(await images.listMissing(ownerId, photoIds));
    const photos = details.photos.filter(({ id }) => !missingIds.has(id));
    return createSharedGrave({ ...details, photos }, clock.getNow().getUTCFullYear());
  }

  router.get("/g/:token", async (request, response) => {
    try {
      const link = await authorizeVisitor(request, response);
      sendGravePage(response, { token: link.token, grave: await readSharedGrave(link), settings });
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      if (error.status >= 500) {
        logger.error({ err: error, reqId: request.id }, "Request failed");
      }
      const failureNotice = { title: "This page could not be loaded", message: error.message };
      sendNoticePage(response.status(error.status), error.code === NOT_SHARED_CODE ? NOT_SHARED_NOTICE : failureNotice);
    }
  });

  router.get("/shared-graves/:token", async (request, response) => {
    response.json(await readSharedGrave(await authorizeVisitor(request, response)));
  });

  router.get("/shared-graves/:token/photos/:id", async (request, response) => {
    const { ownerId, graveId } = await authorizeVisitor(request, response);
    const photo = await findRecord(storage, ownerId, "photos", readIdParameter(request));
    if (photo?.graveId !== graveId) {
      throwNotShared();
    }
    await sendImage(response, images, ownerId, photo.id);
  });
}
