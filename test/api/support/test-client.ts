import { randomUUID } from "node:crypto";
import { mapValues } from "es-toolkit";
import sharp from "sharp";
import { buildCemetery, buildGrave, buildPerson, buildPhoto } from "@/test/support/record-builders";

export const PASSWORD = "correct horse battery";

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createJpeg(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: "gray" } })
    .jpeg()
    .toBuffer();
}

/** Calls the server over HTTP. Without `session` it sends no credentials. */
export class TestClient {
  private lastStampMs = 0;

  constructor(
    readonly serverUrl,
    readonly session = undefined,
  ) {}

  get user() {
    return this.session.user;
  }

  /** A Buffer or string `body` is sent as it is, any other as JSON. The response's body is JSON, text or a Buffer. */
  async request(method, path, body = undefined, headers = {}) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: { ...(this.session && { Authorization: `Bearer ${this.session.token}` }), ...headers },
      ...(body !== undefined && {
        body: Buffer.isBuffer(body) || typeof body === "string" ? body : JSON.stringify(body),
      }),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  /** Resolves to the response's body, and throws on a refusal. */
  async requestOk(method, path, body = undefined) {
    const response = await this.request(method, path, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  /** Needed after the clock advances by an hour or more. */
  async refreshToken() {
    Object.assign(
      this.session,
      await this.requestOk("POST", "/auth/refresh", { refreshToken: this.session.refreshToken }),
    );
  }

  sync(records = {}, cursor = 0) {
    return this.requestOk("POST", "/sync", { cursor, records });
  }

  /** Stamps the drafts later than this client's previous write, and syncs them. */
  saveRecords(draftsByTable, { isDeleted = false } = {}) {
    this.lastStampMs = Math.max(Date.now(), this.lastStampMs + 1);
    const updatedAt = new Date(this.lastStampMs).toISOString();
    const stamps = { updatedAt, deletedAt: isDeleted ? updatedAt : undefined };
    return this.sync(mapValues(draftsByTable, (drafts) => drafts.map((draft) => ({ ...draft, ...stamps }))));
  }

  deleteRecords(draftsByTable) {
    return this.saveRecords(draftsByTable, { isDeleted: true });
  }

  /** Syncs a grave with a cemetery, a person and an uploaded photo. */
  async saveGrave(graveOverrides = {}, personOverrides = {}) {
    const cemetery = buildCemetery();
    const grave = buildGrave({ cemeteryId: cemetery.id, ...graveOverrides });
    const person = buildPerson({ graveId: grave.id, birthDate: "1931", deathDate: "2004", ...personOverrides });
    const photo = buildPhoto({ graveId: grave.id });
    await this.saveRecords({ cemeteries: [cemetery], graves: [grave], people: [person], photos: [photo] });
    await this.requestOk("PUT", `/photos/${photo.id}`, await createJpeg());
    return { cemetery, grave, person, photo };
  }
}

async function readBody(response) {
  const contentType = response.headers.get("Content-Type") ?? "";
  if (contentType.includes("json")) {
    return response.json();
  }
  return contentType.startsWith("text/") ? response.text() : Buffer.from(await response.arrayBuffer());
}

export async function readMailedCode(serverUrl, email) {
  const messages = await new TestClient(serverUrl).requestOk("GET", "/dev/mailbox.json");
  return messages.find(({ to }) => to === email).text.match(/\b\d{6}\b/)[0];
}

export async function requestCode(serverUrl, email, purpose) {
  await new TestClient(serverUrl).requestOk("POST", "/auth/code", { email, purpose });
  return readMailedCode(serverUrl, email);
}

export async function createGuest(serverUrl) {
  return new TestClient(serverUrl, await new TestClient(serverUrl).requestOk("POST", "/auth/guest"));
}

export async function createSavedUser(serverUrl, email = createEmail()) {
  const client = await createGuest(serverUrl);
  const code = await requestCode(serverUrl, email, "link");
  Object.assign(client.session, await client.requestOk("POST", "/auth/link", { email, password: PASSWORD, code }));
  return client;
}

export async function signIn(serverUrl, credential) {
  return new TestClient(serverUrl, await new TestClient(serverUrl).requestOk("POST", "/auth/sign-in", credential));
}
