import { randomUUID } from "node:crypto";
import { getPositionAt } from "@/test/support/record-builders";
import { buildFavorRequest, getFavor, requestFavor, sendAction, uploadProofPhoto } from "../support/favors";
import { registerDevice } from "../support/push";
import { createJpeg } from "../support/test-client";
import { ANY_ACCOUNT, EVERYONE } from "./statuses";

const ANY_SAVED_ACCOUNT = { ...ANY_ACCOUNT, guest: 403 };
const PARTY_ONLY = { ...ANY_SAVED_ACCOUNT, otherUser: 404 };

async function createFavor(server, requester, helper, helperActions) {
  const { id } = await requestFavor(requester, (await requester.saveGrave()).grave.id, server.clock.getNow());
  for (const action of helperActions) {
    await sendAction(helper, id, action);
  }
  return id;
}

async function createFavorAsRequester({ server, owner }, helperActions = []) {
  return createFavor(server, owner, await server.createUser(), helperActions);
}

async function acceptFavorAsHelper({ server, owner }) {
  return createFavor(server, await server.createUser(), owner, ["accept"]);
}

function createRequesterRule(route, statuses, helperActions = []) {
  return {
    route,
    statuses,
    prepareRequest: async (context) => ({
      path: route.split(" ")[1].replace(":id", await createFavorAsRequester(context, helperActions)),
    }),
  };
}

export const favorRules = [
  createRequesterRule("GET /favors", ANY_SAVED_ACCOUNT),
  createRequesterRule("GET /favors/:id", ANY_SAVED_ACCOUNT),
  createRequesterRule("GET /favors/:id", PARTY_ONLY, ["accept"]),
  createRequesterRule("POST /favors/:id/accept", { ...ANY_SAVED_ACCOUNT, owner: 403 }),
  createRequesterRule("POST /favors/:id/cancel", { ...ANY_SAVED_ACCOUNT, otherUser: 403 }),
  createRequesterRule("POST /favors/:id/confirm", PARTY_ONLY, ["accept", "submit"]),
  createRequesterRule("POST /favors/:id/report", PARTY_ONLY, ["accept", "submit"]),
  {
    route: "POST /favors",
    statuses: PARTY_ONLY,
    prepareRequest: async ({ server, owner }) => ({
      body: buildFavorRequest((await owner.saveGrave()).grave.id, server.clock.getNow()),
    }),
  },
  {
    route: "POST /favors/nearby",
    statuses: ANY_SAVED_ACCOUNT,
    async prepareRequest(context) {
      await createFavorAsRequester(context);
      return { body: getPositionAt(0, 0) };
    },
  },
  {
    route: "POST /favors/:id/release",
    statuses: PARTY_ONLY,
    prepareRequest: async (context) => ({ path: `/favors/${await acceptFavorAsHelper(context)}/release` }),
  },
  {
    route: "POST /favors/:id/submit",
    statuses: PARTY_ONLY,
    async prepareRequest(context) {
      const favorId = await acceptFavorAsHelper(context);
      const photoIds = [await uploadProofPhoto(context.owner, favorId)];
      return { path: `/favors/${favorId}/submit`, body: { photoIds, position: getPositionAt(0, 0) } };
    },
  },
  {
    route: "PUT /favors/:id/photos/:photoId",
    statuses: PARTY_ONLY,
    prepareRequest: async (context) => ({
      path: `/favors/${await acceptFavorAsHelper(context)}/photos/${randomUUID()}`,
      body: await createJpeg(),
    }),
  },
  {
    route: "GET /favors/:id/photos/:photoId",
    statuses: PARTY_ONLY,
    async prepareRequest(context) {
      const { id, proof } = await getFavor(context.owner, await createFavorAsRequester(context, ["accept", "submit"]));
      return { path: `/favors/${id}/photos/${proof.photoIds[0]}` };
    },
  },
  { route: "PUT /me/push-token", statuses: ANY_ACCOUNT, prepareRequest: () => ({ body: { pushToken: randomUUID() } }) },
  { route: "GET /inbox", statuses: ANY_ACCOUNT },
  {
    // The push token in the body is the credential.
    route: "POST /inbox/poll",
    statuses: EVERYONE,
    prepareRequest: async ({ owner }) => ({ body: { pushToken: (await registerDevice(owner)).pushToken } }),
  },
  {
    route: "POST /inbox/poll",
    statuses: { nobody: 404, guest: 404, otherUser: 404, owner: 404 },
    prepareRequest: () => ({ body: { pushToken: randomUUID() } }),
  },
];
