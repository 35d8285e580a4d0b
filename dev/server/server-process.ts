import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

export interface ServerProcess {
  url: string;
  child: ChildProcessWithoutNullStreams;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on a free port. Rejects with its error output if it exits before listening. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    cwd: path.resolve(__dirname, "../.."),
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      PUBLIC_URL: "http://127.0.0.1",
      MAIL_FROM: "no-reply@candlewalk.example",
      ...settings,
    },
  });
  const exit = once(child, "exit");
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => line.includes('"Listening"') && resolve(JSON.parse(line).port));
    void text(child.stderr).then((output) => reject(new Error(output)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
