import { subDays } from "date-fns/subDays";
import { Router } from "express";
import { OK_RESPONSE } from "@/domain/api/common";
import { MAX_MESSAGES_PER_RESPONSE, pollRequestSchema, pushTokenRequestSchema } from "@/domain/api/push";
import { authenticate } from "../accounts/authenticate";
import { hashToken } from "../accounts/tokens";
import type { Feature, ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { createRateLimit } from "../http/rate-limit";
import { readJsonBody } from "../http/request-input";
import { createInboxWatcher } from "./inbox-watcher";

const MESSAGE_LIFETIME_DAYS = 90;

export function createPushFeature(context: ServerContext): Feature {
  const { storage, clock } = context;
  const { inbox } = storage;
  const pollsPerDevice = createRateLimit(storage, "push-poll", 120, "minute");
  const watcher = createInboxWatcher(context);
  const router = Router();

  router.put("/me/push-token", async (request, response) => {
    const session = await authenticate(context, request);
    const { pushToken } = await readJsonBody(request, pushTokenRequestSchema);
    await inbox.registerToken(hashToken(pushToken), session, clock.getNow().toISOString());
    response.json(OK_RESPONSE);
  });

  router.get("/inbox", async (request, response) => {
    const { user } = await authenticate(context, request);
    response.json({ messages: await inbox.listByUser(user.id, MAX_MESSAGES_PER_RESPONSE) });
  });

  // The push token is the credential, so a background task can poll without opening the account.
  router.post("/inbox/poll", async (request, response) => {
    const { pushToken, acknowledgedIds, isLongPoll } = await readJsonBody(request, pollRequestSchema);
    const tokenHash = hashToken(pushToken);
    const sessionId = await inbox.findSessionId(tokenHash);
    if (!sessionId) {
      throw new HttpError(404, "unknown_push_token", "This phone is not registered for notifications.");
    }
    await pollsPerDevice.consume(sessionId);
    await inbox.acknowledge(sessionId, acknowledgedIds);
    if (isLongPoll) {
      await watcher.waitForMessage(tokenHash, response);
    }
    response.json({ messages: await inbox.listPending(tokenHash, MAX_MESSAGES_PER_RESPONSE) });
  });

  return {
    router,
    runMaintenance: () => inbox.deleteOlderThan(subDays(clock.getNow(), MESSAGE_LIFETIME_DAYS).toISOString()),
  };
}
