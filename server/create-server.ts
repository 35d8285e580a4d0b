import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import type { AddressInfo } from "node:net";
import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { OK_RESPONSE } from "@/domain/api/common";
import type { Feature, ServerContext, ServerDependencies } from "./context";
import { createFeatures } from "./features";
import { createErrorHandler } from "./http/error-handler";
import { HttpError } from "./http/http-error";
import { createRequestLogger } from "./logger";

const MAINTENANCE_INTERVAL_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Above the 60 s that proxies keep an idle connection, so a proxy never reuses one that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Server {
  readonly features: readonly Feature[];
  /** Resolves to the bound port. */
  listen(port: number, host?: string): Promise<number>;
  runMaintenance(): Promise<void>;
  /** Stops accepting connections and waits for the requests in progress. The caller closes the storage. */
  close(): Promise<void>;
}

function createApp(context: ServerContext, features: Feature[], middleware: RequestHandler[]): Express {
  return express()
    .set("trust proxy", context.settings.TRUSTED_PROXY_COUNT)
    .set("etag", false)
    .use(createRequestLogger(context.logger), helmet(), compression(), ...middleware)
    .use((_request, response, next) => {
      response.set("Cache-Control", "no-store");
      next();
    })
    .get("/health", async (_request, response) => {
      await context.storage.checkHealth();
      response.json(OK_RESPONSE);
    })
    .use(features.map((feature) => feature.router))
    .use(() => {
      throw new HttpError(404, "not_found", "There is nothing at this address.");
    })
    .use(createErrorHandler(context.logger));
}

/** `middleware` runs before every route. */
export function createServer(dependencies: ServerDependencies, middleware: RequestHandler[] = []): Server {
  const shutdown = new AbortController();
  const context: ServerContext = {
    ...dependencies,
    shutdownSignal: shutdown.signal,
    hooks: {
      async onGravesDeleted(...args) {
        for (const feature of features) {
          await feature.onGravesDeleted?.(...args);
        }
      },
      async onAccountDeleting(...args) {
        for (const feature of features) {
          await feature.onAccountDeleting?.(...args);
        }
      },
    },
  };
  const features = createFeatures(context);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, features, middleware),
  );
  let maintenanceInterval: NodeJS.Timeout | undefined;
  let lastMaintenance: Promise<void> | undefined;

  async function runMaintenance(): Promise<void> {
    for (const feature of features) {
      await feature
        .runMaintenance?.()
        .catch((error: unknown) => context.logger.error({ err: error }, "Maintenance failed"));
    }
  }

  return {
    features,
    runMaintenance,
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening");
      maintenanceInterval = setInterval(() => (lastMaintenance = runMaintenance()), MAINTENANCE_INTERVAL_MS);
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      clearInterval(maintenanceInterval);
      shutdown.abort();
      // `close` ends only the connections that are idle when it is called.
      const idleCheckInterval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), "close"), lastMaintenance]);
      clearInterval(idleCheckInterval);
      clearTimeout(timeout);
    },
  };
}
