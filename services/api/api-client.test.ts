import { once } from "node:events";
import { expect, test } from "vitest";
import { okResponseSchema } from "@/domain/api/common";
import { createApiClient } from "./api-client";

function sendRequest(fetch, { isOnline = true, timeoutMs = undefined } = {}) {
  const api = createApiClient({ network: { apiUrl: "", fetch }, isOnline: () => isOnline });
  return api.request("GET", "/health", okResponseSchema, { timeoutMs });
}

test("a refusal carries the server's status, code and message", async () => {
  const error = { code: "too_far", message: "You need to be at the cemetery" };
  await expect(sendRequest(async () => Response.json({ error }, { status: 422 }))).rejects.toMatchObject({
    status: 422,
    ...error,
  });
});

test("a failure without a connection says so", async () => {
  await expect(sendRequest(() => Promise.reject(new TypeError()), { isOnline: false })).rejects.toThrow(
    "You're offline",
  );
});

test("a response whose body stalls times out", async () => {
  const fetch = async (_url, { signal }) => ({
    status: 200,
    text: () => once(signal, "abort").then(() => signal.throwIfAborted()),
  });
  await expect(sendRequest(fetch, { timeoutMs: 1 })).rejects.toMatchObject({ reason: "timeout" });
});

test("a body that the timeout truncates is reported as a timeout", async () => {
  const fetch = async (_url, { signal }) => ({ status: 200, text: () => once(signal, "abort").then(() => '{"ok') });
  await expect(sendRequest(fetch, { timeoutMs: 1 })).rejects.toMatchObject({ reason: "timeout" });
});

test.each([
  [200, { reason: "intercepted" }],
  [413, { code: "too_large" }],
  [502, { reason: "unreachable" }],
  [511, { reason: "intercepted" }],
])("a proxy's page with status %d becomes %j", async (status, expectedError) => {
  await expect(sendRequest(async () => new Response("<html>", { status }))).rejects.toMatchObject(expectedError);
});
