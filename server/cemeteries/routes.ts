import { Router } from "express";
import { coordinatesSchema } from "@/domain/records";
import { authenticate } from "../accounts/authenticate";
import type { Feature, ServerContext } from "../context";
import { createRateLimit } from "../http/rate-limit";
import { readJsonBody } from "../http/request-input";
import { suggestCemetery } from "./suggest-cemetery";

export function createCemeteriesFeature(context: ServerContext): Feature {
  const suggestionsPerUser = createRateLimit(context.storage, "suggestion", 600, "minute");
  const router = Router();

  // POST keeps the position out of the URL, which proxies log.
  router.post("/cemeteries/suggestion", async (request, response) => {
    const { user } = await authenticate(context, request);
    await suggestionsPerUser.consume(user.id);
    const position = await readJsonBody(request, coordinatesSchema);
    response.json({ suggestion: await suggestCemetery(context.storage.cemeteries, position) });
  });

  return { router };
}
