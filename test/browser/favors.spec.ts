import { range } from "es-toolkit";
import { getDateAfterDays, getFavor, requestFavor, sendAction } from "../api/support/favors";
import { createSavedUser } from "../api/support/test-client";
import { buildGrave, getPositionAt } from "../support/record-builders";
import { openSignedInPhone, submitSaveAccount } from "./support/accounts";
import { openFavorAsHelper, openNearbyFavors, takeProofPhoto } from "./support/favors";
import { expect, test } from "./support/fixtures";

async function openRequesterPhone(openPhone) {
  const client = await createSavedUser(process.env.API_SERVER_URL);
  const { grave } = await client.saveGrave();
  return { ...(await openSignedInPhone(openPhone, { client })), grave };
}

function getGalleryImage(phone) {
  return phone.getButton("Open photo 1 of 1").locator("img");
}

test("acceptance check 9: a helper at the cemetery sends proof, and the requester gets a push and confirms", async ({
  openPhone,
}) => {
  // Away from the favors of the other tests, which share the server.
  const simulatorState = { position: getPositionAt(0, 50_000) };
  const { phone: requester, client } = await openSignedInPhone(openPhone, { simulatorState });
  await requester.callControl("loadSampleFamily");
  await requester.openTab("Favors");
  await requester.pressButton("Request a favor");
  await requester.pressButton("Choose a grave");
  await requester.pressButton(/^Ana and Luis Reyes/);
  await requester.getField("Message").fill("For <b>All Saints</b>");
  await requester.pressButton("Send request");
  await expect(requester.getButton("Cancel request")).toBeVisible();

  const { phone: helper } = await openSignedInPhone(openPhone, { simulatorState });
  await openNearbyFavors(helper);
  await helper.pressButton(/^Ana and Luis Reyes Light a candle/);
  await expect(helper.getText("For <b>All Saints</b>")).toBeVisible();
  await expect(getGalleryImage(helper)).toHaveJSProperty("naturalWidth", 900);
  await helper.pressButton("Accept favor");
  await takeProofPhoto(helper);
  await helper.pressButton("Send proof");

  await expect(requester.getText("Proof of your favor has arrived")).toBeVisible();
  expect((await client.requestOk("GET", "/favors")).favors).toMatchObject([{ status: "proof_submitted" }]);
  await expect(requester.getButton("Confirm proof")).toBeVisible();
  await expect(getGalleryImage(requester)).toHaveJSProperty("naturalWidth", 900);
  await requester.pressButton("Confirm proof");
  await expect(requester.getText(/^Completed$/)).toBeVisible();
  await expect(helper.getText(/^Completed$/)).toBeVisible();
});

test("acceptance check 10: proof from 2 km away is blocked", async ({ openPhone }) => {
  const { phone, requester, favorId } = await openFavorAsHelper(openPhone);
  await phone.updateSimulator({ position: getPositionAt(2000, 0) });
  await phone.pressButton("Accept favor");
  await takeProofPhoto(phone);
  await phone.pressButton("Send proof");
  await expect(phone.getText("You need to be at the cemetery")).toBeVisible();
  expect((await getFavor(requester, favorId)).status).toBe("accepted");
});

test("proof that fails to upload survives a restart and is sent later", async ({ openPhone }) => {
  const { phone, requester, favorId } = await openFavorAsHelper(openPhone);
  await phone.pressButton("Accept favor");
  await takeProofPhoto(phone);
  await phone.getField("Note").fill("Lit at dusk");
  await phone.updateSimulator({ isOffline: true });
  await phone.pressButton("Send proof");
  await phone.pressButton("OK");

  await phone.updateSimulator({ isOffline: false });
  await phone.restartApp();
  await phone.pressButton("Send proof");
  await expect(phone.getText(/^Proof sent$/)).toBeVisible();
  expect((await getFavor(requester, favorId)).proof).toEqual({ photoIds: [expect.any(String)], note: "Lit at dusk" });
});

test("the proof form says when its favor has been cancelled", async ({ openPhone }) => {
  const { phone, requester, grave } = await openFavorAsHelper(openPhone);
  await phone.pressButton("Accept favor");
  await phone.pressButton("Add proof");
  await requester.deleteRecords({ graves: [grave] });
  await expect(phone.getText("there is no need to go")).toBeVisible();
  await expect(phone.getButton("Send proof")).toBeDisabled();
});

test("a helper finds an accepted favor from far away and hands it back", async ({ openPhone }) => {
  const { phone, requester, favorId } = await openFavorAsHelper(openPhone);
  await phone.pressButton("Accept favor");
  await phone.getButton("Add proof").waitFor();
  await phone.updateSimulator({ position: getPositionAt(30_000, 0) });
  await phone.pressButton("Back");
  await openNearbyFavors(phone);
  await phone.pressButton(/^Ana Reyes.*Accepted/);
  await phone.pressButton("Hand favor back");
  await phone.pressButton("Hand back");
  await expect(phone.getButton("Accept favor")).toBeVisible();
  expect((await getFavor(requester, favorId)).status).toBe("open");
});

test("the compass leads a helper to the grave after the signal is lost", async ({ openPhone }) => {
  const { phone } = await openFavorAsHelper(openPhone);
  await phone.pressButton("Accept favor");
  await phone.getButton("Add proof").waitFor();
  await phone.updateSimulator({ position: getPositionAt(0, -60), isOffline: true });
  await phone.pressButton(/^Walk to the grave/);
  await expect(phone.getText(/^60 m$/)).toBeVisible();
  await expect(phone.getButton(/^Ana Reyes.*Section B, row 4/)).toBeVisible();
});

test("a guest is led to save the account, and then sends the request", async ({ phone }) => {
  const grave = buildGrave();
  await phone.saveRecords({ graves: [grave, buildGrave()] });
  await phone.pushRoute(`/favor/new?graveId=${grave.id}`);
  await phone.pressButton("Save account");
  await submitSaveAccount(phone);
  await phone.pressButton("Send request");
  await expect(phone.getText("Waiting for a helper")).toBeVisible();
});

test("the request form explains each refusal and keeps what was typed", async ({ openPhone }) => {
  const { phone, client, grave } = await openRequesterPhone(openPhone);
  await Promise.all(range(5).map(() => requestFavor(client, grave.id)));
  await phone.pushRoute("/favor/new");
  await phone.getField("Message").fill("For her birthday");
  await phone.page.getByLabel("Deadline").fill(getDateAfterDays(40));
  await phone.pressButton("Send request");
  await expect(phone.getText("Choose a deadline 1 to 30 days from today.")).toBeVisible();
  await phone.page.getByLabel("Deadline").fill(getDateAfterDays(10));
  await phone.pressButton("Send request");
  await expect(phone.getText("You can have up to 5 favors open at once.")).toBeVisible();
  await phone.pressButton("OK");
  await expect(phone.getField("Message")).toHaveValue("For her birthday");
});

test("an update that was missed offline is announced on reconnecting, and opens its favor", async ({ openPhone }) => {
  const { phone, client, grave } = await openRequesterPhone(openPhone);
  await phone.updateSimulator({ isOffline: true });
  await phone.openTab("Favors");
  await expect(phone.getText("You're offline")).toBeVisible();
  const favor = await requestFavor(client, grave.id);
  await sendAction(await createSavedUser(process.env.API_SERVER_URL), favor.id, "accept");
  await phone.updateSimulator({ isOffline: false });
  await phone.pressButton("View");
  await expect(phone.getText(/^Your helper has until/)).toBeVisible();
});

test("with notifications off, an update is listed and not announced", async ({ openPhone }) => {
  const { phone, client, grave } = await openRequesterPhone(openPhone);
  const favor = await requestFavor(client, grave.id);
  await phone.openTab("Settings");
  await phone.page.getByRole("switch", { name: "Favor updates", checked: true }).click();
  await phone.page.getByRole("switch", { name: "Favor updates", checked: false }).waitFor();
  await phone.openTab("Favors");
  await phone.pressButton("Updates");
  await phone.getText("No updates yet").waitFor();
  await sendAction(await createSavedUser(process.env.API_SERVER_URL), favor.id, "accept");
  await expect(phone.getButton(/^Your favor was accepted/)).toBeVisible();
  expect(await phone.getButton("View").count()).toBe(0);
});

test("the development panel plays both sides of a favor on one phone", async ({ openPhone }) => {
  const phone = await openPhone({ position: getPositionAt(0, -50_000) });
  await phone.callControl("requestFavorAsKeeper");
  await phone.getButton("Cancel request").waitFor();
  await phone.callControl("signInAs", "helper");
  await openNearbyFavors(phone);
  await phone.pressButton(/Light a candle/);
  await phone.pressButton("Accept favor");
  await takeProofPhoto(phone);
  await phone.callControl("walkToAcceptedFavor");
  await phone.pressButton("Send proof");
  await phone.getText(/^Proof sent$/).waitFor();
  await phone.callControl("signInAs", "keeper");
  await phone.pressButton("View");
  await expect(phone.getButton("Confirm proof")).toBeVisible();
});
