import { createRemoteJWKSet } from "jose";
import { createServer } from "./create-server";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mailer";
import { openImageStore } from "./photos/image-store";
import { migrateDatabase } from "./postgres/migrate";
import { createPostgresStorage } from "./postgres/postgres-storage";
import { readSettings } from "./settings";
import { waitForStopSignal } from "./stop-signal";

const GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs";

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const images = await openImageStore(settings.PHOTO_DIR);
  await migrateDatabase(settings.DATABASE_URL, logger);
  const storage = createPostgresStorage(settings.DATABASE_URL, logger);
  const server = createServer({
    settings,
    storage,
    images,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    googleKeys: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
    clock: { getNow: () => new Date() },
    logger,
  });
  const stopSignal = waitForStopSignal();
  logger.info({ port: await server.listen(settings.PORT, settings.HOST) }, "Listening");

  await stopSignal;
  logger.info("Shutting down");
  await server.close();
  await storage.close();
}

runServer().catch((error: Error) => {
  console.error(`The server cannot run.\n${error.message}`);
  process.exit(1);
});
