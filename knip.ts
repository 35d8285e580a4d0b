import type { KnipConfig } from "knip";

export default {
  workspaces: {
    ".": {
      entry: ["app/**/*.tsx", "scripts/bench/{pure,server,browser}/*.ts", "scripts/**/{playwright.config,*.spec}.ts"],
    },
    dev: {},
  },
} satisfies KnipConfig;
