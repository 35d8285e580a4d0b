import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { omit } from "es-toolkit";
import getPort from "get-port";
import { createLogger } from "@/server/logger";
import { waitForStopSignal } from "@/server/stop-signal";
import { ensureDevDatabase } from "./server/databases";
import { type DevServer, openStorage, startDevServer } from "./server/dev-server";
import { startWebDevServer } from "./tooling/web-app";

const DATA_DIRECTORY = path.join(__dirname, ".data");

async function runWebApp(server: DevServer): Promise<void> {
  const appPort = await getPort({ port: 8081 });
  const metro = startWebDevServer(appPort, { EXPO_PUBLIC_API_URL: server.url });
  console.log(`App:     http://localhost:${appPort}\nServer:  ${server.url}\nMailbox: ${server.url}/dev/mailbox`);
  await Promise.race([waitForStopSignal(), once(metro, "exit")]);
  metro.kill();
}

async function runDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { memory: { type: "boolean" } } });
  const logger = createLogger("warn");
  const storage = await openStorage(values.memory ? undefined : await ensureDevDatabase(), logger);
  const server = await startDevServer({
    storage,
    logger,
    photoDirectory: path.join(DATA_DIRECTORY, values.memory ? "memory-photos" : "photos"),
    port: Number(process.env.PORT || 3000),
    // Mail always goes to the mailbox, and Google tokens always come from the local issuer.
    environment: omit(process.env, ["SMTP_URL", "GOOGLE_CLIENT_IDS"]),
  });
  await runWebApp(server);
  await server.close();
  await storage.close();
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
