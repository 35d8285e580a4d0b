import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import express from "express";
import { runExpo, spawnExpo } from "./expo-cli";

const DEV_DIRECTORY = path.resolve(__dirname, "..");
const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** Files that the browser loads by URL instead of through the bundle. */
const VENDOR_FILES = [
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "maplibre-gl/dist/maplibre-gl-worker.mjs",
  "maplibre-gl/dist/maplibre-gl-shared.mjs",
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

function copyVendorFiles(): void {
  for (const file of VENDOR_FILES) {
    cpSync(require.resolve(file), path.join(DEV_DIRECTORY, "public/vendor", path.basename(file)));
  }
}

/** Starts Metro with hot reloading. */
export function startWebDevServer(port: number, env: Record<string, string>): ChildProcess {
  copyVendorFiles();
  return spawnExpo(DEV_DIRECTORY, ["start", "--localhost", "--port", String(port)], env);
}

/** Builds the dev entry in production mode. */
export async function buildWebApp(): Promise<void> {
  copyVendorFiles();
  await runExpo(DEV_DIRECTORY, ["export", "--platform", "web", "--output-dir", BUILD_DIRECTORY]);
}

export interface WebAppServer {
  url: string;
  close(): void;
}

/** Serves the output of `buildWebApp` on a free port. */
export async function serveWebApp(): Promise<WebAppServer> {
  const server = express()
    .use(express.static(BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: BUILD_DIRECTORY }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
