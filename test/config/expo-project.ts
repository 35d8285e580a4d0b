import { execFile } from "node:child_process";
import { cp, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, "node_modules");
const CONFIG_FILES = ["app.config.ts", "react-native.config.js", "package.json", "assets"];

/** Runs one of Expo's commands in a copy of the configuration, which lacks the developer's .env and Firebase files. */
async function readExpoOutput(command, args, { environment = {}, files = {} }) {
  const directory = await mkdtemp(path.join(tmpdir(), "candlewalk-config-"));
  try {
    for (const name of CONFIG_FILES) {
      await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    for (const [name, content] of Object.entries(files)) {
      await writeFile(path.join(directory, name), content);
    }
    await symlink(MODULES_DIRECTORY, path.join(directory, "node_modules"), "junction");
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [path.join(MODULES_DIRECTORY, "expo/bin", command), ...args, "--json"],
      { cwd: directory, env: { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment } },
    );
    return JSON.parse(stdout);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs the config plugins. `ios` and `android` hold the native files that they produce. */
export async function introspectConfig(options = {}) {
  const config = await readExpoOutput("cli", ["config", "--type", "introspect"], options);
  return { config, ...config._internal.modResults };
}

export async function listLinkedPackages(platform, options = {}) {
  const { dependencies } = await readExpoOutput(
    "autolinking",
    ["react-native-config", "--platform", platform],
    options,
  );
  return Object.keys(dependencies);
}
