import type { KnipConfig } from "knip";

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // Loaded by URL or read from disk.
  ignoreFiles: ["dev/public/dev-page.css", "server/share/page/page.css"],
  workspaces: {
    ".": {
      entry: ["app/**/*.tsx", "scripts/bench/{pure,server,browser}/*.ts", "scripts/**/{playwright.config,*.spec}.ts"],
      // A config plugin used only with Firebase's files, and language data that is copied by path.
      ignoreDependencies: ["expo-build-properties", "@tesseract.js-data/eng"],
    },
    dev: {},
  },
} satisfies KnipConfig;
