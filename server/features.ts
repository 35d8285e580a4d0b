import { createAccountsFeature } from "./accounts/routes";
import { createCemeteriesFeature } from "./cemeteries/routes";
import type { Feature, ServerContext } from "./context";
import { createPhotosFeature } from "./photos/routes";
import { createShareFeature } from "./share/routes";
import { createSyncFeature } from "./sync/routes";

export function createFeatures(context: ServerContext): Feature[] {
  return [
    createAccountsFeature(context),
    createSyncFeature(context),
    createShareFeature(context),
    createCemeteriesFeature(context),
    // Hooks run in this order. Photos are last, because a rollback cannot restore a removed file.
    createPhotosFeature(context),
  ];
}
