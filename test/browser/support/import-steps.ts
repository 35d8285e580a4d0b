import { test } from "@playwright/test";
import { writeHeadstoneJpeg } from "@/test/support/headstone-jpeg";

/** Adds one JPEG per entry of `photos` to the library, taken a minute apart. */
export async function addHeadstonePhotos(phone, photos) {
  for (const [minute, photo] of photos.entries()) {
    const filePath = test.info().outputPath(`headstone-${minute}.jpg`);
    await writeHeadstoneJpeg(filePath, { minute, ...photo });
    await phone.addLibraryFiles([filePath]);
  }
}

export async function selectHeadstonePhotos(phone) {
  await phone.pushRoute("/import");
  await phone.pressButton("Select all: 1 November 2024");
}

/** Opens the review of the photos that `addHeadstonePhotos` added. */
export async function startReview(phone) {
  await selectHeadstonePhotos(phone);
  await phone.pressButton(/^Review [\d,]+ photos?$/);
  await phone.page.getByRole("heading", { name: "Review graves" }).waitFor();
}

export function waitForProgress(phone, taskTitle, completedCount) {
  return phone.page.waitForFunction(
    ([title, count]) => Number(document.querySelector(`[aria-label^="${title}"]`)?.ariaLabel.match(/\d+/)) >= count,
    [taskTitle, completedCount],
    { timeout: 0, polling: 100 },
  );
}

export function waitForRecognition(phone) {
  return phone.page.getByRole("progressbar").waitFor({ state: "detached", timeout: 90_000 });
}

export async function reviewHeadstonePhotos(phone, photos) {
  await addHeadstonePhotos(phone, photos);
  await startReview(phone);
  await waitForRecognition(phone);
}

/** `name` is "Grave 1", "Unplaced photo" or a pattern. */
export function getCard(phone, name) {
  return phone.page.getByRole("group", { name, exact: true });
}

export function pressCardButton(phone, cardName, buttonName) {
  return getCard(phone, cardName).getByRole("button", { name: buttonName, exact: true }).click();
}
