import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";

/** Drives one simulated phone. Locators match visible elements only, because inactive screens stay in the DOM. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Loads `route` from scratch, as after the app was killed. */
  async openRoute(route) {
    await this.page.goto(process.env.WEB_APP_URL + route);
    await this.page.waitForFunction(() => window.devControls);
  }

  async restartApp() {
    const { pathname, search } = new URL(this.page.url());
    await this.openRoute(pathname + search);
  }

  /** Pushes `route` without reloading. */
  pushRoute(route) {
    return this.callControl("pushRoute", route);
  }

  async continueAsGuest() {
    await this.pressButton("Continue as guest");
    await this.page.getByRole("heading", { name: "Graves", exact: true }).waitFor();
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getField(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  callControl(method, ...args) {
    return this.page.evaluate(([name, values]) => window.devControls[name](...values), [method, args]);
  }

  updateSimulator(state) {
    return this.callControl("updateSimulator", state);
  }

  /** Saves drafts directly, for state that the test does not need to create through the screens. */
  saveRecords(draftsByTable) {
    return this.page.evaluate(async (json) => {
      const { database } = await window.devControls.getAccount();
      await database.commit({ save: JSON.parse(json) });
    }, JSON.stringify(draftsByTable));
  }

  listRecords(tableName) {
    return this.page.evaluate(async (name) => {
      const { database } = await window.devControls.getAccount();
      return database.records.getState()[name].list();
    }, tableName);
  }

  async addLibraryFiles(filePaths) {
    for (const filePath of filePaths) {
      await this.page.evaluate(
        async ([name, base64]) => {
          const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
          await window.devControls.addLibraryFiles([new File([blob], name, { type: blob.type })]);
        },
        [path.basename(filePath), await readFile(filePath, "base64")],
      );
    }
  }
}
