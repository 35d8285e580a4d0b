import type { Router } from "express";
import { HttpError } from "../http/http-error";
import type { ShareSettings } from "./settings";

/** These two match app.config.ts. */
export const APP_ID = "app.candlewalk";
export const APP_SCHEME = "candlewalk";

function throwNotConfigured(): never {
  throw new HttpError(404, "not_found", "App links are not set up on this server.");
}

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function addAppLinkRoutes(router: Router, settings: ShareSettings): void {
  router.get("/.well-known/apple-app-site-association", (_request, response) => {
    const teamId = settings.APPLE_TEAM_ID ?? throwNotConfigured();
    response.json({ applinks: { details: [{ appIDs: [`${teamId}.${APP_ID}`], components: [{ "/": "/g/*" }] }] } });
  });

  router.get("/.well-known/assetlinks.json", (_request, response) => {
    const fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS ?? throwNotConfigured();
    response.json([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: { namespace: "android_app", package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
      },
    ]);
  });
}
