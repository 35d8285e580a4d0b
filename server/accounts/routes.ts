import { Router } from "express";
import {
  codeRequestSchema,
  guestRequestSchema,
  linkRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  updateUserRequestSchema,
  verifiedCredentialSchema,
} from "@/domain/api/accounts";
import { OK_RESPONSE } from "@/domain/api/common";
import type { Feature, ServerContext } from "../context";
import { createRateLimit, getClientNetwork } from "../http/rate-limit";
import { readJsonBody } from "../http/request-input";
import { authenticate, runWithUserLock } from "./authenticate";
import { sendCode } from "./codes";
import { linkGoogle, signInWithGoogle } from "./google";
import { linkPassword, resetPassword, signInWithPassword } from "./passwords";
import { refreshSession, registerGuest } from "./sessions";

export function createAccountsFeature(context: ServerContext): Feature {
  const { storage, clock, hooks } = context;
  // The limits per network are high, because a mobile carrier puts many phones behind one address.
  const guestsPerNetwork = createRateLimit(storage, "guest", 300, "hour");
  const refreshesPerNetwork = createRateLimit(storage, "refresh", 600, "minute");
  const credentialsPerNetwork = createRateLimit(storage, "credential", 300, "hour");
  const codesPerNetwork = createRateLimit(storage, "code-network", 60, "hour");
  const codesPerEmail = createRateLimit(storage, "code-email", 10, "day");
  const passwordsPerEmail = createRateLimit(storage, "password", 20, "hour");
  const router = Router();

  router.post("/auth/guest", async (request, response) => {
    await guestsPerNetwork.consume(getClientNetwork(request));
    const { refreshToken } = await readJsonBody(request, guestRequestSchema);
    response.json(await registerGuest(context, refreshToken));
  });

  router.post("/auth/refresh", async (request, response) => {
    await refreshesPerNetwork.consume(getClientNetwork(request));
    const { refreshToken } = await readJsonBody(request, refreshRequestSchema);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post("/auth/code", async (request, response) => {
    await codesPerNetwork.consume(getClientNetwork(request));
    const body = await readJsonBody(request, codeRequestSchema);
    await codesPerEmail.consume(body.email);
    try {
      await sendCode(context, body);
    } catch (error) {
      // Retrying during a mail outage must not lock the address out for a day.
      await codesPerEmail.refund(body.email);
      throw error;
    }
    response.json(OK_RESPONSE);
  });

  router.post("/auth/link", async (request, response) => {
    const { user } = await authenticate(context, request);
    await credentialsPerNetwork.consume(getClientNetwork(request));
    const body = await readJsonBody(request, linkRequestSchema);
    const linkedUser =
      "googleIdToken" in body
        ? await linkGoogle(context, user.id, body.googleIdToken)
        : await linkPassword(context, user, body);
    response.json({ user: linkedUser });
  });

  router.post("/auth/sign-in", async (request, response) => {
    await credentialsPerNetwork.consume(getClientNetwork(request));
    const body = await readJsonBody(request, signInRequestSchema);
    if ("googleIdToken" in body) {
      response.json(await signInWithGoogle(context, body.googleIdToken));
      return;
    }
    await passwordsPerEmail.consume(body.email);
    response.json(await signInWithPassword(context, body.email, body.password));
  });

  router.post("/auth/reset-password", async (request, response) => {
    await credentialsPerNetwork.consume(getClientNetwork(request));
    const body = await readJsonBody(request, verifiedCredentialSchema);
    const session = await resetPassword(context, body);
    await passwordsPerEmail.reset(body.email);
    response.json(session);
  });

  router.post("/auth/sign-out", async (request, response) => {
    const { sessionId } = await authenticate(context, request);
    await storage.sessions.delete(sessionId);
    response.json(OK_RESPONSE);
  });

  router.get("/me", async (request, response) => {
    const { user } = await authenticate(context, request);
    response.json({ user });
  });

  router.patch("/me", async (request, response) => {
    const { user } = await authenticate(context, request);
    const { displayName } = await readJsonBody(request, updateUserRequestSchema);
    response.json({
      user: await runWithUserLock(context, user.id, ({ users }) => users.setDisplayName(user.id, displayName || null)),
    });
  });

  router.delete("/me", async (request, response) => {
    const { user } = await authenticate(context, request);
    await runWithUserLock(context, user.id, async (repositories) => {
      if (user.email) {
        await repositories.codes.deleteByEmail(user.email);
      }
      await hooks.onAccountDeleting(repositories, user.id);
      await repositories.users.delete(user.id);
    });
    response.json(OK_RESPONSE);
  });

  return {
    router,
    async runMaintenance() {
      await storage.sessions.deleteExpiredAccessTokens(clock.getNow());
      await storage.codes.deleteExpired(clock.getNow());
    },
  };
}
