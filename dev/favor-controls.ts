import { router } from "expo-router";
import { favorListResponseSchema } from "@/domain/api/favors";
import type { AccountManager, OpenAccount } from "@/services/accounts/account-manager";
import { fetchTestIdToken, TEST_ACCOUNTS } from "./devices/google-sign-in";
import { requestSampleFavor } from "./samples/sample-favor";
import { walkToPosition } from "./simulator";

/** Lets one developer play both sides of a favor. */
export interface FavorControls {
  signInAs(name: keyof typeof TEST_ACCOUNTS): Promise<void>;
  requestFavorAsKeeper(): Promise<void>;
  walkToAcceptedFavor(): Promise<void>;
}

export function createFavorControls(accounts: AccountManager, getAccount: () => Promise<OpenAccount>): FavorControls {
  async function signInAs(name: keyof typeof TEST_ACCOUNTS): Promise<void> {
    const email = TEST_ACCOUNTS[name];
    if (accounts.getOpenAccount()?.session.state.getState().user?.email !== email) {
      await accounts.signIn({ googleIdToken: await fetchTestIdToken(email) });
    }
    router.dismissTo("/favors");
  }

  return {
    signInAs,
    async requestFavorAsKeeper() {
      await signInAs("keeper");
      router.push(`/favor/${await requestSampleFavor(await getAccount())}`);
    },
    async walkToAcceptedFavor() {
      const { favors } = await (await getAccount()).api.request("GET", "/favors", favorListResponseSchema);
      const site = favors.find(({ role, status }) => role === "helper" && status === "accepted")?.site;
      if (!site) {
        throw new Error("Accept a favor first.");
      }
      walkToPosition(site);
    },
  };
}
