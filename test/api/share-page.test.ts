import { readFileSync } from "node:fs";
import { difference } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { readAppSettings } from "@/server/settings";
import { buildPerson } from "@/test/support/record-builders";
import { shareNewGrave } from "./support/share";
import { setUpTestServer } from "./support/test-server";

const FINGERPRINT = Array(32).fill("AB").join(":");

async function requestNewPage(server) {
  const shared = await shareNewGrave(await server.createGuest());
  return { ...shared, ...(await server.anonymous.request("GET", `/g/${shared.token}`)) };
}

describe("the public page without optional settings", () => {
  const server = setUpTestServer({ storageKind: "memory" });

  test("shows no notes, relatives, owner or birth date of someone who may be alive", async () => {
    const owner = await server.createUser();
    const { token, grave } = await shareNewGrave(owner, { notes: "Secret", plotNote: "Secret" }, { notes: "Secret" });
    const livingPerson = buildPerson({ graveId: grave.id, givenName: "Luis", birthDate: "1958-09-02" });
    await owner.saveRecords({ people: [livingPerson, buildPerson({ givenName: "Secret" })] });
    const html = await server.anonymous.requestOk("GET", `/g/${token}`);
    expect(html).toContain("Luis Reyes");
    expect(["Secret", "September", owner.user.email, owner.user.id].filter((text) => html.includes(text))).toEqual([]);
  });

  test("is not indexed, cached or named as a referrer", async () => {
    const { headers } = await requestNewPage(server);
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-robots-tag": expect.stringContaining("noindex"),
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
    });
  });

  test("has photos that are not indexed or cached", async () => {
    const { token, photo } = await requestNewPage(server);
    const { headers } = await server.anonymous.request("GET", `/shared-graves/${token}/photos/${photo.id}`);
    expect(headers.get("X-Robots-Tag")).toContain("noindex");
    expect(headers.get("Cache-Control")).toBe("no-store");
  });

  test("has link preview tags", async () => {
    const { body, token, photo } = await requestNewPage(server);
    expect(body).toContain('<meta property="og:title" content="Ana Reyes"/>');
    expect(body).toContain('<meta property="og:description" content="1931–2004 · Oak Hill Cemetery"/>');
    expect(body).toContain(`"og:image" content="${server.url}/shared-graves/${token}/photos/${photo.id}"`);
  });

  test("links the coordinates to maps apps", async () => {
    const { body } = await requestNewPage(server);
    expect(body).toContain("https://maps.apple.com/?ll=38.912500%2C-77.058000");
    expect(body).toContain("https://www.google.com/maps/search/?api=1&amp;query=38.912500%2C-77.058000");
  });

  test("loads nothing from another host", async () => {
    expect((await requestNewPage(server)).body).not.toMatch(/src="http/);
  });

  test("uses the app's color values", async () => {
    const listColors = (css) => css.match(/--color-[\w-]+: #\w+/g);
    const { body } = await requestNewPage(server);
    expect(difference(listColors(body), listColors(readFileSync("globals.css", "utf8")))).toEqual([]);
  });
});

describe("the public page with every optional setting", () => {
  const environment = {
    MAPBOX_TOKEN: "pk.test",
    APP_STORE_URL: "https://store.example/ios",
    PLAY_STORE_URL: "https://store.example/android",
    APPLE_TEAM_ID: "ABCDE12345",
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, `,
  };
  const server = setUpTestServer({ storageKind: "memory", environment });

  test("centers Mapbox's image on the pin, longitude first", async () => {
    const { body } = await requestNewPage(server);
    expect(body).toContain("/static/-77.058000,38.912500,16.5/480x240@2x?access_token=pk.test");
  });

  test("links to both stores", async () => {
    const { body } = await requestNewPage(server);
    expect(body).toContain(`<a href="${environment.APP_STORE_URL}">App Store</a>`);
    expect(body).toContain(`<a href="${environment.PLAY_STORE_URL}">Google Play</a>`);
  });

  test("is associated with the iOS app", async () => {
    const { applinks } = await server.anonymous.requestOk("GET", "/.well-known/apple-app-site-association");
    expect(applinks.details).toEqual([{ appIDs: ["ABCDE12345.app.candlewalk"], components: [{ "/": "/g/*" }] }]);
  });

  test("is associated with the Android app", async () => {
    const [{ target }] = await server.anonymous.requestOk("GET", "/.well-known/assetlinks.json");
    expect(target).toMatchObject({ package_name: "app.candlewalk", sha256_cert_fingerprints: [FINGERPRINT] });
  });
});

describe("the public page past its rate limit", () => {
  const server = setUpTestServer({ storageKind: "memory", hasRateLimits: true });

  test("says when to try again", async () => {
    for (let requestCount = 0; requestCount < 1200; requestCount++) {
      await server.anonymous.request("GET", "/shared-graves/unknown");
    }
    const { status, body } = await requestNewPage(server);
    expect(status).toBe(429);
    expect(body).toMatch(/<h1>This page could not be loaded<\/h1>.*Try again in/);
  });
});

test.each([
  ["MAPBOX_TOKEN", "sk.secret"],
  ["APP_STORE_URL", "apps.apple.com/app"],
  ["APPLE_TEAM_ID", "app.candlewalk"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"],
])("refuses %s=%s", (name, value) => {
  expect(() => readAppSettings({ PUBLIC_URL: "https://graves.example", [name]: value })).toThrow(`${name} is invalid`);
});
