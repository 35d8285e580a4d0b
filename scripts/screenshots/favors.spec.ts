import { requestFavor, sendAction } from "@/test/api/support/favors";
import { createSavedUser } from "@/test/api/support/test-client";
import { openSignedInPhone } from "@/test/browser/support/accounts";
import { openNearbyFavors, takeProofPhoto } from "@/test/browser/support/favors";
import { test } from "@/test/browser/support/fixtures";
import { getPositionAt } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

test("favors as a guest", async ({ phone }) => {
  await phone.openTab("Favors");
  await captureScreen(phone, "favors-guest");
});

test("favors with nothing to show", async ({ openPhone }) => {
  const { phone } = await openSignedInPhone(openPhone, { simulatorState: { position: getPositionAt(0, 9000) } });
  await phone.openTab("Favors");
  await phone.getText("No requests yet").waitFor();
  await captureScreen(phone, "favors-empty");
  await phone.updateSimulator({ isOffline: true });
  await openNearbyFavors(phone);
  await captureScreen(phone, "favors-offline");
  await phone.updateSimulator({ isOffline: false });
  await phone.getText("No favors nearby").waitFor();
  await captureScreen(phone, "favors-nearby-empty");
  await phone.updateSimulator({ locationPermission: "denied" });
  await captureScreen(phone, "favors-location-denied");
  await phone.pushRoute("/favor/unknown");
  await phone.getButton("Go back").waitFor();
  await captureScreen(phone, "favor-unavailable");
});

test("both sides of a favor", async ({ openPhone }) => {
  test.slow();
  const { phone: requester, client } = await openSignedInPhone(openPhone);
  await client.requestOk("PATCH", "/me", { displayName: "Elena" });
  await requester.callControl("loadSampleFamily");
  await requester.pushRoute("/favor/new");
  await requester.pressButton("Choose a grave");
  await requester.pressButton(/^Ana and Luis Reyes/);
  await requester.getField("Message").fill("I live abroad and cannot come this year. Thank you for stopping by.");
  await captureScreen(requester, "favor-form");
  await requester.pressButton("Send request");
  await requester.getButton("Cancel request").waitFor();

  const { phone: helper } = await openSignedInPhone(openPhone);
  await openNearbyFavors(helper);
  await helper.getButton(/^Ana and Luis Reyes/).waitFor();
  await captureScreen(helper, "favors-nearby");
  await helper.pressButton(/^Ana and Luis Reyes/);
  await captureScreen(helper, "favor-open");
  await helper.pressButton("Accept favor");
  await helper.pressButton(/^Walk to the grave Section/);
  await captureScreen(helper, "favor-walk");
  await takeProofPhoto(helper);
  await helper.getField("Note").fill("The grave is tidy. I lit the candle at dusk.");
  await captureScreen(helper, "favor-proof-form");
  await helper.pressButton("Send proof");

  await requester.getButton("Confirm proof").waitFor();
  await captureScreen(requester, "favor-proof-review");
  await requester.pushRoute("/favor/updates");
  await captureScreen(requester, "favor-updates");
});

test("favors with long names", async ({ openPhone }) => {
  const { phone, client } = await openSignedInPhone(openPhone);
  const name = { givenName: "Maria Magdalena Konstancja", familyName: "Wolfeschlegelsteinhausen-Bergdorf" };
  const helper = await createSavedUser(process.env.API_SERVER_URL);
  await helper.requestOk("PATCH", "/me", { displayName: `${name.givenName} ${name.familyName}` });
  const acceptedFavor = await requestFavor(client, (await client.saveGrave({}, name)).grave.id);
  const cancelledFavor = await requestFavor(client, (await client.saveGrave()).grave.id, new Date(), { type: "both" });
  await sendAction(helper, acceptedFavor.id, "accept");
  await sendAction(client, cancelledFavor.id, "cancel");
  await phone.pressButton("View");
  await captureScreen(phone, "favor-long-name");
  await phone.pressButton("Back");
  await phone.openTab("Favors");
  await captureScreen(phone, "favors-own");
});
