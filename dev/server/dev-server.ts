import cors from "cors";
import getPort from "get-port";
import { crossOriginResourcePolicy } from "helmet";
import type { Logger } from "pino";
import type { ServerDependencies } from "@/server/context";
import { createServer, type Server } from "@/server/create-server";
import { createSmtpMailer } from "@/server/mailer";
import { openImageStore } from "@/server/photos/image-store";
import { migrateDatabase } from "@/server/postgres/migrate";
import { createPostgresStorage } from "@/server/postgres/postgres-storage";
import { readAppSettings } from "@/server/settings";
import type { Storage } from "@/server/storage";
import { createGoogleIssuer, DEV_GOOGLE_CLIENT_ID, type GoogleIssuer } from "./google-issuer";
import { type Mailbox, startMailbox } from "./mailbox";
import { createMemoryServerStorage } from "./memory/memory-server-storage";

const LOOPBACK_ADDRESS = "127.0.0.1";
/** The browser build is served from another local port. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevServerOptions {
  storage: Storage;
  photoDirectory: string;
  logger: Logger;
  /** A free port is used when this one is absent or taken. */
  port?: number;
  clock?: ServerDependencies["clock"];
  /** Settings, named as in production. SMTP_URL replaces the mailbox. */
  environment?: Record<string, string | undefined>;
}

export interface DevServer extends Omit<Server, "listen"> {
  url: string;
  mailbox: Mailbox;
  googleIssuer: GoogleIssuer;
}

/** Opens the migrated database at `databaseUrl`, or in-memory storage when there is none. */
export async function openStorage(databaseUrl: string | undefined, logger: Logger): Promise<Storage> {
  if (!databaseUrl) {
    return createMemoryServerStorage();
  }
  await migrateDatabase(databaseUrl, logger);
  return createPostgresStorage(databaseUrl, logger);
}

/** Starts the real server with a local mailbox, local Google keys and CORS. The caller closes `storage`. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { storage, logger, environment, clock = { getNow: () => new Date() } } = options;
  const [mailbox, googleIssuer, images] = await Promise.all([
    startMailbox(),
    createGoogleIssuer(clock),
    openImageStore(options.photoDirectory),
  ]);
  const port = await getPort({ port: options.port, host: LOOPBACK_ADDRESS });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const settings = readAppSettings({ PUBLIC_URL: url, GOOGLE_CLIENT_IDS: DEV_GOOGLE_CLIENT_ID, ...environment });
  const mailer = createSmtpMailer(environment?.SMTP_URL ?? mailbox.smtpUrl, "Candlewalk <no-reply@candlewalk.example>");
  const server = createServer({ settings, storage, images, mailer, googleKeys: googleIssuer.keys, clock, logger }, [
    cors({ origin: LOCAL_ORIGIN, maxAge: 3600 }),
    crossOriginResourcePolicy({ policy: "cross-origin" }),
    mailbox.router,
    googleIssuer.router,
  ]);
  await server.listen(port, LOOPBACK_ADDRESS);
  return {
    ...server,
    url,
    mailbox,
    googleIssuer,
    async close() {
      await server.close();
      await mailbox.close();
    },
  };
}
