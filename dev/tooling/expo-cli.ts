import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function spawnExpo(
  projectDirectory: string,
  args: readonly string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export async function runExpo(
  projectDirectory: string,
  args: readonly string[],
  env: Record<string, string> = {},
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, args, env), "exit");
  if (exitCode !== 0) {
    throw new Error(`"expo ${args.join(" ")}" exited with code ${exitCode}`);
  }
}
