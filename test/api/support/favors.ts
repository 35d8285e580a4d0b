import { randomUUID } from "node:crypto";
import { getPositionAt } from "@/test/support/record-builders";
import { createJpeg } from "./test-client";

const HOUR_MS = 3_600_000;

export function getDateAfterDays(dayCount, now = new Date()) {
  return new Date(now.getTime() + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
}

export function buildFavorRequest(graveId, now, overrides = {}) {
  return { graveId, type: "candle", message: "For her birthday", deadlineDate: getDateAfterDays(7, now), ...overrides };
}

export async function requestFavor(requester, graveId, now = new Date(), overrides = {}) {
  return (await requester.requestOk("POST", "/favors", buildFavorRequest(graveId, now, overrides))).favor;
}

export async function getFavor(client, favorId) {
  return (await client.requestOk("GET", `/favors/${favorId}`)).favor;
}

/** Resolves to the photo's id, whether or not the server took it. */
export async function uploadProofPhoto(client, favorId) {
  const photoId = randomUUID();
  await client.request("PUT", `/favors/${favorId}/photos/${photoId}`, await createJpeg(64, 48));
  return photoId;
}

/** For "submit", first uploads one photo and sends it from the default position. */
export async function sendAction(client, favorId, action, proofOverrides = {}) {
  const body =
    action === "submit"
      ? { photoIds: [await uploadProofPhoto(client, favorId)], position: getPositionAt(0, 0), ...proofOverrides }
      : undefined;
  return client.request("POST", `/favors/${favorId}/${action}`, body);
}

export async function advanceHours(server, hourCount, clients) {
  server.clock.advance(hourCount * HOUR_MS);
  await Promise.all(clients.map((client) => client.refreshToken()));
}

export async function listInboxTitles(client) {
  return (await client.requestOk("GET", "/inbox")).messages.map(({ title }) => title);
}

const ACCEPT = ["helper", "accept"];
const SUBMIT = ["helper", "submit"];
const STEPS_TO_STATUS = {
  open: [],
  accepted: [ACCEPT],
  proof_submitted: [ACCEPT, SUBMIT],
  completed: [ACCEPT, SUBMIT, ["requester", "confirm"]],
  disputed: [ACCEPT, SUBMIT, ["requester", "report"]],
  cancelled: [ACCEPT],
  expired: [ACCEPT],
};

/** Creates three users and a favor in `status`. `helper` has accepted it, unless it is open. */
export async function createFavorScenario(server, status = "open", graveOverrides = {}) {
  const [requester, helper, visitor] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
  ]);
  const users = { requester, helper, visitor };
  const records = await requester.saveGrave(graveOverrides);
  const { id: favorId } = await requestFavor(requester, records.grave.id, server.clock.getNow());
  for (const [role, action] of STEPS_TO_STATUS[status]) {
    await sendAction(users[role], favorId, action);
  }
  if (status === "cancelled") {
    await requester.deleteRecords({ graves: [records.grave] });
  }
  if (status === "expired") {
    await advanceHours(server, 6.5 * 24, [helper]);
    await sendAction(helper, favorId, "accept");
    await advanceHours(server, 48, Object.values(users));
  }
  return { ...users, ...records, favorId };
}
