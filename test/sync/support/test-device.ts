import { randomUUID } from "node:crypto";
import { expect, onTestFinished } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { createAccountManager } from "@/services/accounts/account-manager";
import { getPhotoFileName, PHOTO_SIZES } from "@/services/photos/photo-file-name";
import { createJpeg, PASSWORD } from "@/test/api/support/test-client";
import { buildGrave, buildPhoto } from "@/test/support/record-builders";

/** The app's real account and sync services, on in-memory storage and a network that a test can intercept. */
export class TestDevice {
  storage = createMemoryStorage();
  keychain = new Map();
  files = new Map();
  isOnline = true;
  isKeychainLocked = false;
  /** `(route, send) => Response`, where `route` is such as "POST /sync" and `send` forwards the request. */
  interceptRequest = null;
  reportedErrors = [];

  constructor(readonly serverUrl) {
    this.accounts = this.createManager();
    onTestFinished(async () => {
      await this.account?.close();
      expect(this.reportedErrors).toEqual([]);
    });
  }

  get account() {
    return this.accounts.getOpenAccount();
  }

  listRecords(tableName) {
    return this.account.database.records.getState()[tableName].list();
  }

  listStoredSizes(photoId) {
    return PHOTO_SIZES.filter((size) => this.files.has(getPhotoFileName(this.account.key, photoId, size)));
  }

  async restartApp() {
    await this.account?.close();
    this.accounts = this.createManager();
    await this.accounts.restoreAccount();
  }

  syncNow() {
    return this.account.sync.syncNow();
  }

  async writePhotoFiles(photoId, bytes = undefined) {
    for (const size of PHOTO_SIZES) {
      this.files.set(getPhotoFileName(this.account.key, photoId, size), bytes ?? (await createJpeg()));
    }
  }

  async addGrave(photoBytes = undefined) {
    const grave = buildGrave();
    const photo = buildPhoto({ graveId: grave.id });
    await this.writePhotoFiles(photo.id, photoBytes);
    await this.account.database.commit({ save: { graves: [grave], photos: [photo] } });
    return { grave, photo };
  }

  private async sendRequest(url, init) {
    if (!this.isOnline) {
      throw new TypeError("Network request failed");
    }
    const send = () => fetch(url, init);
    return this.interceptRequest?.(`${init.method ?? "GET"} ${new URL(url).pathname}`, send) ?? send();
  }

  private createManager() {
    const { files, keychain } = this;
    return createAccountManager({
      storage: this.storage,
      secureStorage: {
        getItem: async (key) =>
          this.isKeychainLocked ? Promise.reject(new Error("Locked")) : (keychain.get(key) ?? null),
        setItem: async (key, value) => keychain.set(key, value),
        removeItem: async (key) => keychain.delete(key),
      },
      photoFiles: {
        writeBytes: async (name, bytes) => files.set(name, bytes),
        getUri: async (name) => (files.has(name) ? name : null),
        listNames: async () => [...files.keys()],
        remove: async (name) => files.delete(name),
        upload: async (name, { url, ...init }) => {
          const response = await this.sendRequest(url, { ...init, method: "PUT", body: files.get(name) });
          return { status: response.status, body: await response.text() };
        },
      },
      network: { apiUrl: this.serverUrl, fetch: (url, init) => this.sendRequest(url, init) },
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      isOnline: () => this.isOnline,
      createId: randomUUID,
      getNowMs: Date.now,
    });
  }
}

export async function openGuestDevice(server) {
  const device = new TestDevice(server.url);
  await device.accounts.continueAsGuest();
  return device;
}

export async function openSignedInDevice(server, { user }) {
  const device = new TestDevice(server.url);
  await device.accounts.signIn({ email: user.email, password: PASSWORD });
  await device.syncNow();
  return device;
}

/** Returns an interceptor under which the server processes `lostRoute` but its reply never arrives. */
export function loseRepliesTo(lostRoute) {
  return async (route, send) => {
    const response = await send();
    return route === lostRoute ? Promise.reject(new TypeError("Network request failed")) : response;
  };
}
