import ExpoSecureStore from "expo-secure-store/build/ExpoSecureStore";
import { createAccountStorage } from "@/services/accounts/account-storage";
import { phoneSecureStorage } from "./secure-storage";

// Only the native module is replaced, so the library's own key validation runs.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK: "after-first-unlock",
  getValueWithKeyAsync: jest.fn(async () => "token"),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

const ACCOUNT_KEY = "0b9c1c0e-5f0a-4c57-9d55-0d6a3c1f7e21";
const EXPECTED_ARGUMENTS = [`refresh-token.${ACCOUNT_KEY}`, { keychainAccessible: "after-first-unlock" }];
const accountStorage = createAccountStorage({ secureStorage: phoneSecureStorage }, ACCOUNT_KEY);

test("stores an account's token so that a background task can read it", async () => {
  await accountStorage.writeRefreshToken("token");
  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith("token", ...EXPECTED_ARGUMENTS);
});

test("removes the token under the same key", async () => {
  await accountStorage.removeRefreshToken();
  expect(ExpoSecureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith(...EXPECTED_ARGUMENTS);
});

test("a locked keychain rejects instead of reporting no token", async () => {
  ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error("User interaction is not allowed."));
  await expect(accountStorage.readRefreshToken()).rejects.toThrow("Unlock it and try again");
  expect(await accountStorage.readRefreshToken()).toBe("token");
});
