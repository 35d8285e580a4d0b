import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildFavorRequest, createFavorScenario } from "@/test/api/support/favors";
import { createSavedUser } from "@/test/api/support/test-client";
import { setUpTestServer } from "@/test/api/support/test-server";
import { getPositionAt } from "@/test/support/record-builders";
import { loseRepliesTo, openSignedInDevice } from "@/test/sync/support/test-device";
import { fetchFavorPhotoUri, requestFavor, sendFavorAction, sendProof } from "./favor-requests";

const server = setUpTestServer({ storageKind: "memory" });

async function prepareRequest() {
  const client = await createSavedUser(server.url);
  const device = await openSignedInDevice(server, client);
  const { grave } = await device.addGrave();
  return { client, device, values: buildFavorRequest(grave.id, server.clock.getNow()) };
}

async function prepareProof() {
  const { favorId } = await createFavorScenario(server);
  const device = await openSignedInDevice(server, await createSavedUser(server.url));
  const photoIds = [randomUUID(), randomUUID()];
  await Promise.all(photoIds.map((id) => device.writePhotoFiles(id)));
  await sendFavorAction(device.account, favorId, "accept");
  return { device, favorId, proof: { photoIds, note: "", position: getPositionAt(0, 0) } };
}

test("requesting a favor uploads a photo that was still waiting", async () => {
  const { device, values } = await prepareRequest();
  const { id, site } = await requestFavor(device.account, values, randomUUID());
  expect(await fetchFavorPhotoUri(device.account, id, site.photoId, "full")).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test("repeating a request whose reply was lost creates one favor", async () => {
  const { client, device, values } = await prepareRequest();
  const idempotencyKey = randomUUID();
  device.interceptRequest = loseRepliesTo("POST /favors");
  await expect(requestFavor(device.account, values, idempotencyKey)).rejects.toThrow("could not be reached");
  device.interceptRequest = null;
  await requestFavor(device.account, values, idempotencyKey);
  expect((await client.requestOk("GET", "/favors")).favors).toHaveLength(1);
});

test("repeating proof whose reply was lost succeeds", async () => {
  const { device, favorId, proof } = await prepareProof();
  device.interceptRequest = loseRepliesTo(`POST /favors/${favorId}/submit`);
  await expect(sendProof(device.account, favorId, proof)).rejects.toThrow("could not be reached");
  device.interceptRequest = null;
  expect((await sendProof(device.account, favorId, proof)).status).toBe("proof_submitted");
});

test("repeating interrupted proof uploads only the missing photos", async () => {
  const { device, favorId, proof } = await prepareProof();
  const [firstUpload, secondUpload] = proof.photoIds.map((id) => `PUT /favors/${favorId}/photos/${id}`);
  device.interceptRequest = loseRepliesTo(firstUpload);
  await expect(sendProof(device.account, favorId, proof)).rejects.toThrow("could not be reached");
  const routes = [];
  device.interceptRequest = (route, send) => {
    routes.push(route);
    return send();
  };
  await sendProof(device.account, favorId, proof);
  expect(routes.filter((route) => route.startsWith("PUT"))).toEqual([secondUpload]);
});
