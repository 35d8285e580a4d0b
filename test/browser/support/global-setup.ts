import { startTemporaryServer } from "@/dev/server/temporary-server";
import { buildWebApp, serveWebApp } from "@/dev/tooling/web-app";

// SKIP_WEB_BUILD=1 reuses the previous build, for runs in which only tests changed.
export default async function startServers() {
  if (!process.env.SKIP_WEB_BUILD) {
    await buildWebApp();
  }
  const apiServer = await startTemporaryServer();
  const webServer = await serveWebApp();
  process.env.API_SERVER_URL = apiServer.url;
  process.env.WEB_APP_URL = webServer.url;
  return async () => {
    webServer.close();
    await apiServer.close();
  };
}
