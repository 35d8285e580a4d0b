import { TurboModuleRegistry } from "react-native";

const CLIENT_IDS = { webClientId: "web-client", iosClientId: "ios-client" };

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: "cancelled", PLAY_SERVICES_NOT_AVAILABLE: "no-play-services" }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: jest.fn(async () => true),
  signIn: jest.fn(async () => ({ idToken: "id-token" })),
  signOut: jest.fn(async () => null),
};
const { getEnforcing } = TurboModuleRegistry;
TurboModuleRegistry.getEnforcing = (name) => (name === "RNGoogleSignin" ? nativeModule : getEnforcing(name));
const googleSignIn = require("./google-sign-in").createPhoneGoogleSignIn(CLIENT_IDS);

test("returns the ID token for the configured clients", async () => {
  expect(await googleSignIn.requestIdToken()).toBe("id-token");
  expect(nativeModule.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test("keeps the token when ending Google's session fails", async () => {
  nativeModule.signOut.mockRejectedValueOnce(new Error("Network error"));
  expect(await googleSignIn.requestIdToken()).toBe("id-token");
  expect(nativeModule.signOut).toHaveBeenCalled();
});

test("returns null when the user cancels", async () => {
  nativeModule.signIn.mockRejectedValueOnce({ code: "cancelled" });
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test.each([
  ["no-play-services", "needs Google Play services"],
  ["7", "did not finish"],
])("explains the native error %s", async (code, expectedMessage) => {
  nativeModule.signIn.mockRejectedValueOnce({ code });
  await expect(googleSignIn.requestIdToken()).rejects.toThrow(expectedMessage);
});

test("does not mistake a missing token for a cancellation", async () => {
  nativeModule.signIn.mockResolvedValueOnce({ idToken: null });
  await expect(googleSignIn.requestIdToken()).rejects.toThrow("did not finish");
});
