import { requestFavor } from "@/test/api/support/favors";
import { createSavedUser } from "@/test/api/support/test-client";
import { openSignedInPhone } from "./accounts";

/** Opens a signed-in phone on a favor that another user has requested through the API. */
export async function openFavorAsHelper(openPhone) {
  const requester = await createSavedUser(process.env.API_SERVER_URL);
  const { grave } = await requester.saveGrave({ plotNote: "Section B, row 4" });
  const { id: favorId } = await requestFavor(requester, grave.id);
  const { phone } = await openSignedInPhone(openPhone);
  await phone.pushRoute(`/favor/${favorId}`);
  return { phone, requester, grave, favorId };
}

export async function takeProofPhoto(phone) {
  await phone.pressButton("Add proof");
  await phone.pressButton("Use camera");
  await phone.pressButton("Take photo");
  await phone.getButton("Remove photo 1").waitFor();
}

export async function openNearbyFavors(phone) {
  await phone.openTab("Favors");
  await phone.page.getByRole("radio", { name: "Nearby" }).click();
}
