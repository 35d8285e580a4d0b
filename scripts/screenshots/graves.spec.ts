import { test } from "@/test/browser/support/fixtures";
import { captureScreen } from "./capture-screen";

test("graves map and list", async ({ phone }) => {
  await captureScreen(phone, "graves-empty");
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Pin: Ana and Luis Reyes");
  await captureScreen(phone, "graves-map");
  await phone.pressButton("Show list");
  await captureScreen(phone, "graves-list");
});

test("grave detail", async ({ phone }) => {
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Pin: Ana and Luis Reyes");
  await phone.pressButton(/^Ana and Luis Reyes/);
  await captureScreen(phone, "grave-detail");
  await phone.pressButton("Open photo 1 of 1");
  await phone.pressButton("Zoom in");
  await captureScreen(phone, "grave-photo-viewer");
  await phone.pressButton("Back");
  await phone.pressButton("More actions");
  await phone.pressButton("Delete");
  await captureScreen(phone, "grave-delete");
  await phone.pressButton("Cancel");
  await phone.pressButton(/^Oak Hill Cemetery/);
  await captureScreen(phone, "cemetery");
});

test("grave form", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await captureScreen(phone, "grave-form-empty");
  await phone.pressButton("Use camera");
  await captureScreen(phone, "grave-form-camera");
  await phone.pressButton("Take photo");
  await phone.getButton(/^Add Ana Reyes/).waitFor();
  await phone.pressButton("Add person");
  await phone.getField(/^Given name/).fill("Maria Magdalena Konstancja");
  await phone.getField("Family name").fill("Wolfeschlegelsteinhausen-Bergdorf");
  await phone.pressButton("Done");
  await captureScreen(phone, "grave-form-filled");
  await phone.pressButton("Save grave");
  await phone.getButton("Navigate here").waitFor();
  await captureScreen(phone, "grave-detail-long-name");
});

test("grave form without permissions", async ({ phone }) => {
  await phone.updateSimulator({ locationPermission: "denied", libraryPermission: "denied" });
  await phone.pressButton("Add grave");
  await phone.getButton("Open Settings").scrollIntoViewIfNeeded();
  await captureScreen(phone, "grave-form-location-denied");
  await phone.pressButton("From library");
  await captureScreen(phone, "grave-form-library-denied");
});
