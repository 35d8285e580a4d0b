import { gzipSync } from "node:zlib";
import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";
import { buildPerson } from "@/test/support/record-builders";
import { createEmail, createSavedUser, PASSWORD, requestCode, signIn } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("request bodies", (server) => {
  test.each([
    [
      "an oversized sync",
      "/sync",
      " ".repeat(2 * 1024 * 1024 + 1),
      413,
      "This is too large to send. The limit is 2 MB.",
    ],
    [
      "an oversized sign-in",
      "/auth/sign-in",
      " ".repeat(20_000),
      413,
      "This is too large to send. The limit is 16 KB.",
    ],
    [
      "deep nesting",
      "/sync",
      "[".repeat(500_000) + "]".repeat(500_000),
      400,
      "The request is nested more than 16 levels deep.",
    ],
    ["truncated JSON", "/sync", '{"cursor":', 400, "The request is not valid JSON."],
    ["null", "/sync", "null", 422, "The request is not valid."],
    ["a negative cursor", "/sync", '{"cursor":-1}', 422, 'The value of "cursor" is missing or not valid.'],
    ["an unknown table", "/sync", '{"records":{"users":[]}}', 422, expect.stringContaining("records")],
    ["an unknown route", "/graves", "{}", 404, "There is nothing at this address."],
    ["a malformed path", "/photos/%E0", "{}", 400, "This address could not be read."],
  ])("refuses %s", async (_name, path, requestBody, expectedStatus, expectedMessage) => {
    const guest = await server.createGuest();
    const { status, body } = await guest.request("POST", path, requestBody);
    expect([status, body.error.message]).toEqual([expectedStatus, expectedMessage]);
  });

  test("applies the size limit after decompression", async () => {
    const guest = await server.createGuest();
    const response = await guest.request("POST", "/sync", gzipSync(" ".repeat(20e6)), { "Content-Encoding": "gzip" });
    expect(response.status).toBe(413);
  });

  test("brackets inside text are not nesting", async () => {
    const guest = await server.createGuest();
    const person = buildPerson({ notes: `\\"${"[{".repeat(50)}` });
    await guest.saveRecords({ people: [person] });
    expect((await guest.sync()).records.people).toMatchObject([person]);
  });
});

describeOnEachStorage(
  "rate limits behind one proxy",
  (server) => {
    const postFrom = (address, path, body) =>
      server.anonymous.request("POST", path, body, { "X-Forwarded-For": address });

    async function countStatuses(requestCount, sendRequest) {
      return countBy(await Promise.all(range(requestCount).map(sendRequest)), ({ status }) => status);
    }

    test("an email address gets ten codes a day, whoever asks", async () => {
      const body = { email: createEmail(), purpose: "reset" };
      expect(await countStatuses(10, (index) => postFrom(`192.0.2.${index}`, "/auth/code", body))).toEqual({ 200: 10 });
      const response = await postFrom("192.0.2.99", "/auth/code", body);
      expect(response.body.error.message).toMatch(
        /^There have been too many attempts. Try again in (24 hours|1 day)\.$/,
      );
      expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(86_000);
    });

    test.each([
      ["addresses that the client itself forwards", (index) => `203.0.113.${index}, 198.51.100.1`],
      ["addresses in one IPv6 /64", (index) => `2001:db8::${index}`],
    ])("%s share a limit", async (_name, getAddress) => {
      expect(await countStatuses(61, (index) => postFrom(getAddress(index), "/auth/code"))).toEqual({
        422: 60,
        429: 1,
      });
    });

    test("a reset lifts the limit that wrong passwords reached", async () => {
      const { user } = await createSavedUser(server.url);
      const { email } = user;
      const guessPassword = (index) => postFrom(`192.0.2.${index}`, "/auth/sign-in", { email, password: "a guess" });
      expect(await countStatuses(21, guessPassword)).toEqual({ 401: 20, 429: 1 });
      const code = await requestCode(server.url, email, "reset");
      await server.anonymous.requestOk("POST", "/auth/reset-password", { email, password: PASSWORD, code });
      expect((await signIn(server.url, { email, password: PASSWORD })).user).toEqual(user);
    });
  },
  { hasRateLimits: true, environment: { TRUSTED_PROXY_COUNT: "1" } },
);
