import { milliseconds } from "date-fns/milliseconds";
import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { createEmail, createSavedUser, PASSWORD, requestCode, signIn } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

const INVALID_CODE = { status: 422, body: { error: { code: "invalid_code" } } };

function getWrongCode(code) {
  return code === "111111" ? "222222" : "111111";
}

describeOnEachStorage("email and password", (server) => {
  let guest, email;

  beforeEach(async () => {
    guest = await server.createGuest();
    email = createEmail();
  });

  const getCode = (purpose = "link") => requestCode(server.url, email, purpose);
  const linkEmail = (code, client = guest) => client.request("POST", "/auth/link", { email, password: PASSWORD, code });
  const resetPassword = (code) =>
    server.anonymous.request("POST", "/auth/reset-password", { email, password: "a new password", code });

  test("linking keeps the user id and the records", async () => {
    const { grave } = await guest.saveGrave();
    await linkEmail(await getCode());
    const secondDevice = await signIn(server.url, { email, password: PASSWORD });
    expect(secondDevice.user).toMatchObject({ id: guest.user.id, isGuest: false, email });
    expect((await secondDevice.sync()).records.graves).toMatchObject([grave]);
  });

  test("linking can be repeated after a lost reply", async () => {
    const code = await getCode();
    const { body } = await linkEmail(code);
    expect(await linkEmail(code)).toMatchObject({ status: 200, body });
  });

  test("accepts an address, a code and a password as people type them", async () => {
    const code = await getCode();
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    await guest.requestOk("POST", "/auth/link", {
      email: ` ${email.toUpperCase()} `,
      password: "contrase\u00f1a",
      code: typedCode,
    });
    expect((await signIn(server.url, { email, password: "contrasen\u0303a" })).user.id).toBe(guest.user.id);
  });

  test("names the rule that a short password breaks", async () => {
    const { body } = await guest.request("POST", "/auth/link", { email, password: "short", code: "123456" });
    expect(body.error.message).toBe("Use at least 8 characters.");
  });

  test("answers 409 for another account's address once it is proved", async () => {
    await createSavedUser(server.url, email);
    const code = await getCode();
    expect(await linkEmail(getWrongCode(code))).toMatchObject(INVALID_CODE);
    expect((await linkEmail(code)).status).toBe(409);
  });

  test("a code works once, even for concurrent requests", async () => {
    const code = await getCode();
    const clients = [guest, await server.createGuest()];
    const responses = await Promise.all(clients.map((client) => linkEmail(code, client)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test("a code expires after 15 minutes", async () => {
    const code = await getCode();
    server.clock.advance(milliseconds({ minutes: 15 }));
    expect(await linkEmail(code)).toMatchObject(INVALID_CODE);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])("after %d wrong attempts the right code gets %d", async (attemptCount, expectedStatus) => {
    const code = await getCode();
    await Promise.all(range(attemptCount).map(() => linkEmail(getWrongCode(code))));
    expect((await linkEmail(code)).status).toBe(expectedStatus);
  });

  test("a code for linking cannot reset a password", async () => {
    await createSavedUser(server.url, email);
    expect(await resetPassword(await getCode("link"))).toMatchObject(INVALID_CODE);
  });

  test.each([
    ["/auth/code", { purpose: "reset" }],
    ["/auth/code", { purpose: "link" }],
    ["/auth/sign-in", { password: "a wrong password" }],
    ["/auth/link", { password: PASSWORD, code: "123456" }],
    ["/auth/reset-password", { password: PASSWORD, code: "123456" }],
  ])("%s %j does not reveal whether an address has an account", async (path, fields) => {
    await createSavedUser(server.url, email);
    const known = await guest.request("POST", path, { ...fields, email });
    const unknown = await guest.request("POST", path, { ...fields, email: createEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test("a reset replaces the password", async () => {
    const { user } = await createSavedUser(server.url, email);
    await resetPassword(await getCode("reset"));
    await expect(signIn(server.url, { email, password: PASSWORD })).rejects.toThrow("wrong_password");
    expect((await signIn(server.url, { email, password: "a new password" })).user).toEqual(user);
  });

  test("a reset ends the other sessions", async () => {
    const otherDevice = await createSavedUser(server.url, email);
    await resetPassword(await getCode("reset"));
    expect((await otherDevice.request("GET", "/me")).status).toBe(401);
    await expect(otherDevice.refreshToken()).rejects.toThrow("session_ended");
  });

  test("a reset tells the owner of an address that it has no account", async () => {
    expect((await resetPassword(await getCode("reset"))).body.error.code).toBe("no_account");
  });
});
