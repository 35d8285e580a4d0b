import { shareNewGrave } from "@/test/api/support/share";
import { createGuest } from "@/test/api/support/test-client";
import { buildGrave } from "@/test/support/record-builders";
import { expect, test } from "./support/fixtures";

const DESKTOP = { viewport: { width: 1280, height: 800 } };

async function openShareSheet(phone) {
  const grave = buildGrave();
  await phone.saveRecords({ graves: [grave] });
  await phone.pushRoute(`/grave/${grave.id}`);
  await phone.pressButton("Share");
}

test("acceptance check 11: a shared grave opens in a desktop browser until its link is revoked", async ({
  phone,
  browser,
}) => {
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Pin: Ana and Luis Reyes");
  await phone.pressButton(/^Ana and Luis Reyes/);
  await phone.pressButton("Share");
  await phone.pressButton("Create link");
  await phone.pressButton("Send link");
  await phone.page.getByText("Link copied").waitFor();
  const url = await phone.page.evaluate(() => navigator.clipboard.readText());

  const desktopPage = await browser.newPage({ ...DESKTOP, javaScriptEnabled: false });
  await desktopPage.goto(url);
  const photo = desktopPage.getByRole("img", { name: "The grave, photo 1 of 1" });
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  await expect(desktopPage.getByRole("heading", { level: 1 })).toHaveText("Ana and Luis Reyes");
  await expect(desktopPage.getByRole("listitem")).toHaveText([/Ana Reyes.*1931.*2004/, /Luis Reyes.*1928.*1997/]);
  await expect(desktopPage.getByRole("img", { name: /^Map with the grave’s pin at/ })).toBeVisible();
  const photoUrl = new URL(await photo.getAttribute("src"), url).href;

  await phone.pressButton("Revoke link");
  await phone.pressButton("Revoke");
  await phone.getText("Link revoked").waitFor();
  await desktopPage.reload();
  await expect(desktopPage.getByRole("heading")).toHaveText("No longer shared");
  expect((await desktopPage.goto(photoUrl)).status()).toBe(404);
  await desktopPage.close();
});

test("markup in a name shows as text on the public page", async ({ page }) => {
  const name = { givenName: '"></title><script>alert(1)</script>', familyName: "<b>Reyes</b> &amp;" };
  const fullName = `${name.givenName} ${name.familyName}`;
  const { url } = await shareNewGrave(await createGuest(process.env.API_SERVER_URL), {}, name);
  await page.goto(url);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(fullName);
  await expect(page).toHaveTitle(`${fullName} · Candlewalk`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute("content", fullName);
  await expect(page.locator("script, b")).toHaveCount(0);
});

test("the content security policy allows the public page's stylesheet", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto(`${process.env.API_SERVER_URL}/g/unknown`);
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(14, 13, 12)");
});

test("the share sheet says that the phone is offline, and recovers on reconnecting", async ({ phone }) => {
  await phone.updateSimulator({ isOffline: true });
  await openShareSheet(phone);
  await expect(phone.getText("You're offline")).toBeVisible();
  await expect(phone.getButton("Create link")).toBeHidden();

  await phone.updateSimulator({ isOffline: false });
  await phone.pressButton("Create link");
  await expect(phone.getText("This grave is shared")).toBeVisible();
});

test("the app opens a link read-only and without an account, until it is revoked", async ({ openPhone }) => {
  const owner = await createGuest(process.env.API_SERVER_URL);
  const { token, linkPath } = await shareNewGrave(owner);
  const phone = await openPhone();
  await phone.openRoute(`/g/${token}`);
  await expect(phone.page.getByRole("heading", { name: "Ana Reyes" })).toBeVisible();
  await expect(phone.getText("1931 – 2004")).toBeVisible();
  await expect(phone.getButton("Open photo 1 of 1").locator("img")).toHaveJSProperty("naturalWidth", 640);
  await expect(phone.page.getByRole("img", { name: "The grave's pin" })).toBeVisible();
  await expect(phone.getButton("More actions")).toBeHidden();

  await owner.requestOk("DELETE", linkPath);
  await phone.updateSimulator({ isOffline: true });
  await phone.updateSimulator({ isOffline: false });
  await expect(phone.getText("No longer shared")).toBeVisible();
  await phone.pressButton("Go back");
  await expect(phone.getButton("Continue as guest")).toBeVisible();
});
