import type { Router } from "express";
import { OK_RESPONSE } from "@/domain/api/common";
import type { ShareLink } from "@/domain/api/share";
import { authenticate, runWithUserLock } from "../accounts/authenticate";
import type { ServerContext } from "../context";
import { createRateLimit } from "../http/rate-limit";
import { readIdParameter } from "../http/request-input";
import type { Repositories } from "../storage";
import { assertGraveExists } from "../sync/read-records";
import type { ShareLinkRow } from "./repository";
import { generateShareToken } from "./tokens";

async function findOrCreateLink(
  repositories: Repositories,
  ownerId: string,
  graveId: string,
  now: Date,
): Promise<ShareLinkRow> {
  await assertGraveExists(repositories, ownerId, graveId);
  const activeLink = await repositories.shareLinks.findByGrave(ownerId, graveId);
  if (activeLink) {
    return activeLink;
  }
  const link = { token: generateShareToken(), ownerId, graveId };
  await repositories.shareLinks.insert(link, now);
  return link;
}

export function addOwnerRoutes(router: Router, context: ServerContext): void {
  const { storage, settings, clock } = context;
  const linksPerUser = createRateLimit(storage, "share-link", 600, "hour");

  function describeLink({ token }: ShareLinkRow): ShareLink {
    return { token, url: `${settings.PUBLIC_URL}/g/${token}` };
  }

  router.get("/graves/:id/share-link", async (request, response) => {
    const { user } = await authenticate(context, request);
    const link = await storage.shareLinks.findByGrave(user.id, readIdParameter(request));
    response.json({ link: link ? describeLink(link) : null });
  });

  router.put("/graves/:id/share-link", async (request, response) => {
    const { user } = await authenticate(context, request);
    const graveId = readIdParameter(request);
    await linksPerUser.consume(user.id);
    const link = await runWithUserLock(context, user.id, (repositories) =>
      findOrCreateLink(repositories, user.id, graveId, clock.getNow()),
    );
    response.json(describeLink(link));
  });

  router.delete("/graves/:id/share-link", async (request, response) => {
    const { user } = await authenticate(context, request);
    const graveId = readIdParameter(request);
    await runWithUserLock(context, user.id, ({ shareLinks }) =>
      shareLinks.revokeByGraves(user.id, [graveId], clock.getNow()),
    );
    response.json(OK_RESPONSE);
  });
}
