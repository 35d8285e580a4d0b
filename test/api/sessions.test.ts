import { randomUUID } from "node:crypto";
import { milliseconds } from "date-fns/milliseconds";
import { expect, test } from "vitest";
import { TestClient } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("sessions", (server) => {
  test("a guest gets a user and a working token", async () => {
    const guest = await server.createGuest();
    expect(await guest.requestOk("GET", "/me")).toMatchObject({ user: { id: guest.user.id, isGuest: true } });
  });

  test("concurrent registrations with one refresh token create one guest", async () => {
    const body = { refreshToken: randomUUID() + randomUUID() };
    const sessions = await Promise.all([1, 2, 3].map(() => server.anonymous.requestOk("POST", "/auth/guest", body)));
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
  });

  test("an access token expires after an hour", async () => {
    const guest = await server.createGuest();
    server.clock.advance(milliseconds({ hours: 1 }));
    expect(await guest.request("GET", "/me")).toMatchObject({ status: 401, body: { error: { code: "unauthorized" } } });
  });

  test("a guest's refresh token works after years", async () => {
    const guest = await server.createGuest();
    const { user } = guest;
    server.clock.advance(milliseconds({ years: 3 }));
    await server.runMaintenance();
    await guest.refreshToken();
    expect(await guest.requestOk("GET", "/me")).toEqual({ user });
  });

  test("concurrent refreshes all yield working tokens", async () => {
    const { session } = await server.createGuest();
    const sessions = await Promise.all([1, 2].map(() => server.anonymous.requestOk("POST", "/auth/refresh", session)));
    for (const refreshedSession of [session, ...sessions]) {
      expect((await new TestClient(server.url, refreshedSession).request("GET", "/me")).status).toBe(200);
    }
  });

  test("signing out ends only that device's session", async () => {
    const firstDevice = await server.createUser();
    const secondDevice = await server.createUser(firstDevice.user.email);
    await firstDevice.requestOk("POST", "/auth/sign-out");
    expect((await firstDevice.request("GET", "/me")).status).toBe(401);
    await expect(firstDevice.refreshToken()).rejects.toThrow("session_ended");
    expect((await secondDevice.request("GET", "/me")).status).toBe(200);
  });

  test("deleting the account ends its sessions", async () => {
    const client = await server.createUser();
    await client.requestOk("DELETE", "/me");
    await expect(client.refreshToken()).rejects.toThrow("session_ended");
  });

  test.each([
    [" Ele\u0000na \ud83d", "Elena"],
    ["  ", null],
  ])("stores the display name %j as %j", async (displayName, expectedName) => {
    const client = await server.createGuest();
    await client.requestOk("PATCH", "/me", { displayName });
    expect((await client.requestOk("GET", "/me")).user.displayName).toBe(expectedName);
  });
});
