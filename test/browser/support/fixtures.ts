import { test as baseTest, expect } from "@playwright/test";
import { SIMULATOR_STORAGE_KEY } from "@/dev/simulator-state";
import { Phone } from "./phone";

// Chromium itself logs these, for refused requests and for software WebGL.
const BROWSER_MESSAGES = /Failed to load resource|GL Driver Message|GPU stall|willReadFrequently/;

export const test = baseTest.extend({
  /** Opens the app on a new phone with empty storage. A console error or warning on any phone fails the test. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (simulatorState = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        ([key, state]) => {
          if (location.protocol === "http:" && !localStorage.getItem(key)) {
            localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
          }
        },
        [SIMULATOR_STORAGE_KEY, { apiUrl: process.env.API_SERVER_URL, ...simulatorState }],
      );
      const page = await context.newPage();
      page.on("pageerror", (error) => consoleProblems.push(error.stack ?? String(error)));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type()) && !BROWSER_MESSAGES.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      const phone = new Phone(page);
      await phone.openRoute("/");
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  /** A guest on the Graves tab. */
  phone: async ({ openPhone }, provide) => {
    const phone = await openPhone();
    await phone.continueAsGuest();
    await provide(phone);
  },
});

export { expect };
