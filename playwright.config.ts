import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/tooling/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: require.resolve("./test/browser/support/global-setup.ts"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
});
