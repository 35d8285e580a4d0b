import { shareNewGrave } from "../support/share";

function createPublicStatuses(status) {
  return { nobody: status, guest: status, otherUser: status, owner: status };
}

function createRule(route, statuses, getPath) {
  return { route, statuses, prepareRequest: async ({ owner }) => ({ path: getPath(await shareNewGrave(owner)) }) };
}

const getLinkPath = ({ linkPath }) => linkPath;

// Grave ids are scoped to the caller, so another user's GET and DELETE address a link that does not exist.
export const shareRules = [
  createRule("GET /graves/:id/share-link", { nobody: 401, guest: 200, otherUser: 200, owner: 200 }, getLinkPath),
  createRule("PUT /graves/:id/share-link", { nobody: 401, guest: 404, otherUser: 404, owner: 200 }, getLinkPath),
  createRule("DELETE /graves/:id/share-link", { nobody: 401, guest: 200, otherUser: 200, owner: 200 }, getLinkPath),
  createRule("GET /g/:token", createPublicStatuses(200), ({ token }) => `/g/${token}`),
  createRule("GET /shared-graves/:token", createPublicStatuses(200), ({ token }) => `/shared-graves/${token}`),
  createRule(
    "GET /shared-graves/:token/photos/:id",
    createPublicStatuses(200),
    ({ token, photo }) => `/shared-graves/${token}/photos/${photo.id}`,
  ),
  { route: "GET /.well-known/apple-app-site-association", statuses: createPublicStatuses(404) },
  { route: "GET /.well-known/assetlinks.json", statuses: createPublicStatuses(404) },
];
