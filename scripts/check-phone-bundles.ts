import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { runExpo } from "@/dev/tooling/expo-cli";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");
const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE =
  /^\/(dev|test|scripts|server)\/|\/node_modules\/(maplibre-gl|canvaskit-wasm|tesseract\.js|exifr|idb-keyval)\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

async function checkPhoneBundles(): Promise<void> {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArgs = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  await runExpo(PROJECT_DIRECTORY, ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY, ...bytecodeArgs], {
    API_URL: "https://candlewalk.example",
  });
  for (const platform of PLATFORMS) {
    const sources = listBundleSources(platform);
    assert.ok(sources.includes("/main.ts"), `The ${platform} source map does not list "/main.ts"`);
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev tooling`);
  }
}

void checkPhoneBundles();
