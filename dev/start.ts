import getPort from "get-port";
import { startWebDevServer } from "./tooling/web-app";

async function startDevelopment(): Promise<void> {
  const appPort = await getPort({ port: 8081 });
  startWebDevServer(appPort, {});
  console.log(`App: http://localhost:${appPort}`);
}

void startDevelopment();
