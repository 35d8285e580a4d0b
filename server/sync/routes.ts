import { Router } from "express";
import { MAX_SYNC_BODY_BYTES, syncRequestSchema } from "@/domain/api/sync";
import { authenticate } from "../accounts/authenticate";
import type { Feature, ServerContext } from "../context";
import { createRateLimit } from "../http/rate-limit";
import { readJsonBody } from "../http/request-input";
import { syncRecords } from "./sync-records";

export function createSyncFeature(context: ServerContext): Feature {
  const syncsPerUser = createRateLimit(context.storage, "sync", 600, "minute");
  const router = Router();

  router.post("/sync", async (request, response) => {
    const { user } = await authenticate(context, request);
    await syncsPerUser.consume(user.id);
    const body = await readJsonBody(request, syncRequestSchema, MAX_SYNC_BODY_BYTES);
    response.json(await syncRecords(context, user.id, body));
  });

  return { router };
}
