import { buildGrave, buildPerson } from "../support/record-builders";
import { expect, test } from "./support/fixtures";

/** Sends both taps to one element, as a phone does while the next screen slides in. */
async function pressTwice(button) {
  const element = await button.elementHandle();
  await element.dispatchEvent("click");
  await element.dispatchEvent("click");
}

test("a double tap on a row opens its screen once", async ({ phone }) => {
  await phone.saveRecords({ people: [buildPerson()] });
  await phone.openTab("People");
  await pressTwice(phone.getButton(/Ana Reyes/));
  await phone.pressButton("Back");
  await expect(phone.page.getByRole("heading", { name: "People", exact: true })).toBeVisible();
});

test("a sheet is hidden under a pushed screen, and returns with its text", async ({ phone }) => {
  const grave = buildGrave();
  await phone.saveRecords({ graves: [grave] });
  await phone.pushRoute("/grave/new");
  await phone.pressButton("Enter coordinates");
  await phone.getField("Latitude and longitude").fill("48.86");
  await phone.pushRoute(`/grave/${grave.id}`);
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await phone.pressButton("Back");
  await expect(phone.getField("Latitude and longitude")).toHaveValue("48.86");
});
