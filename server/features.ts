import { createAccountsFeature } from "./accounts/routes";
import { createCemeteriesFeature } from "./cemeteries/routes";
import type { Feature, ServerContext } from "./context";
import { createFavorsFeature } from "./favors/routes";
import { createPhotosFeature } from "./photos/routes";
import { createPushFeature } from "./push/routes";
import { createShareFeature } from "./share/routes";
import { createSyncFeature } from "./sync/routes";

export function createFeatures(context: ServerContext): Feature[] {
  return [
    createAccountsFeature(context),
    createSyncFeature(context),
    createShareFeature(context),
    createCemeteriesFeature(context),
    createPushFeature(context),
    // Hooks run in this order. Favors and photos are last, because a rollback cannot restore a removed file.
    createFavorsFeature(context),
    createPhotosFeature(context),
  ];
}
