import { Router } from "express";
import type { Feature, ServerContext } from "../context";
import { addAppLinkRoutes } from "./app-links";
import { addOwnerRoutes } from "./owner-routes";
import { addPublicRoutes } from "./public-routes";

export function createShareFeature(context: ServerContext): Feature {
  const router = Router();
  addOwnerRoutes(router, context);
  addPublicRoutes(router, context);
  addAppLinkRoutes(router, context.settings);
  return {
    router,
    // A later edit from another device can restore a deleted grave, which must not restore its link.
    onGravesDeleted: ({ shareLinks }, ownerId, graveIds) =>
      shareLinks.revokeByGraves(ownerId, graveIds, context.clock.getNow()),
  };
}
