import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  // The map and the tree need WebGL, which SwiftShader provides without a GPU.
  return {
    executablePath,
    args: [
      "--use-angle=swiftshader",
      "--enable-unsafe-swiftshader",
      "--disable-gpu-compositing",
      "--use-fake-device-for-media-stream",
    ],
  };
}
