import { randomUUID } from "node:crypto";
import { UnsecuredJWT, decodeJwt } from "jose";
import { expect, test } from "vitest";
import { createGoogleIssuer } from "@/dev/server/google-issuer";
import { createSavedUser, signIn } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("Google sign-in", (server) => {
  const signToken = (claims = {}) => server.googleIssuer.signIdToken({ sub: randomUUID(), ...claims });

  test("the subject identifies the linked account after its address changes", async () => {
    const guest = await server.createGuest();
    const sub = randomUUID();
    await guest.requestOk("POST", "/auth/link", { googleIdToken: await signToken({ sub, email: "old@example.com" }) });
    const { user } = await signIn(server.url, { googleIdToken: await signToken({ sub, email: "new@example.com" }) });
    expect(user).toMatchObject({ id: guest.user.id, isGuest: false });
  });

  test("a token's address does not open the account that has that address", async () => {
    const { user } = await createSavedUser(server.url);
    const stranger = await signIn(server.url, { googleIdToken: await signToken({ email: user.email }) });
    expect(stranger.user.id).not.toBe(user.id);
  });

  test("of two guests that link one subject at once, one gets 409", async () => {
    const body = { googleIdToken: await signToken() };
    const guests = [await server.createGuest(), await server.createGuest()];
    const responses = await Promise.all(guests.map((guest) => guest.request("POST", "/auth/link", body)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([
    ["another issuer", () => signToken({ iss: "https://accounts.example.com" })],
    ["another audience", () => signToken({ aud: "another-app" })],
    ["a past expiry", () => signToken({ exp: Math.floor(server.clock.getNow() / 1000) - 1 })],
    ["no expiry", () => signToken({ exp: undefined })],
    ["no subject", () => signToken({ sub: undefined })],
    ["another key's signature", async () => (await createGoogleIssuer(server.clock)).signIdToken({ sub: "1" })],
    ["no signature", async () => new UnsecuredJWT(decodeJwt(await signToken())).encode()],
    ["no structure", () => "not a token"],
  ])("refuses a token with %s", async (_name, createToken) => {
    const response = await server.anonymous.request("POST", "/auth/sign-in", { googleIdToken: await createToken() });
    expect(response).toMatchObject({ status: 422, body: { error: { code: "invalid_google_token" } } });
  });
});
