import { buildGrave } from "@/test/support/record-builders";

/** Saves a grave, and collects console errors in `window.loggedErrors` so that they do not fail the test. */
export async function prepareRenderFailure(phone) {
  const grave = buildGrave();
  await phone.saveRecords({ graves: [grave] });
  await phone.page.addInitScript(() => {
    window.loggedErrors = [];
    console.error = (error) => window.loggedErrors.push(error.message);
  });
  await phone.openRoute("/people");
  await phone.page.getByRole("heading", { name: "People", exact: true }).waitFor();
  return `/grave/${grave.id}`;
}

/** The grave screen formats coordinates with `toFixed(6)`. Resolves to a function that restores it. */
export async function breakGraveScreen({ page }) {
  const toFixed = await page.evaluateHandle(() => Number.prototype.toFixed);
  await toFixed.evaluate((original) => {
    Number.prototype.toFixed = function (digitCount) {
      if (digitCount === 6) {
        throw new Error("Injected failure");
      }
      return original.call(this, digitCount);
    };
  });
  return () => toFixed.evaluate((original) => void (Number.prototype.toFixed = original));
}

/** The overlay host, which is outside every screen, lists its elements with `Array.from`. */
export function breakOverlays({ page }) {
  return page.evaluate(() => {
    const { from } = Array;
    Array.from = (source, ...args) => {
      if (source instanceof Map && from(source.values())[0]?.isVisible && window.loggedErrors.length === 0) {
        throw new Error("Injected failure");
      }
      return from(source, ...args);
    };
  });
}
