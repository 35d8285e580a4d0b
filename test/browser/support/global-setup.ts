import { buildWebApp, serveWebApp } from "@/dev/tooling/web-app";

// SKIP_WEB_BUILD=1 reuses the previous build, for runs in which only tests changed.
export default async function startWebApp() {
  if (!process.env.SKIP_WEB_BUILD) {
    await buildWebApp();
  }
  const server = await serveWebApp();
  process.env.WEB_APP_URL = server.url;
  return server.close;
}
