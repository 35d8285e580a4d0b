import type { CodeRequest, LinkRequest } from "@/domain/api/accounts";
import { okResponseSchema } from "@/domain/api/common";
import { linkCredential } from "@/services/accounts/user-requests";
import { hasErrorCode } from "@/services/api/api-error";
import { requestConfirmation } from "@/store/dialog-store";
import { showSnackbar } from "@/store/snackbar-store";
import { useAppServices } from "./use-app-services";

export const GUEST_DATA_WARNING =
  "What you recorded as a guest stays on the guest account. To return to it, sign out and choose “Continue as guest”.";

interface SignInActions {
  sendCode(request: CodeRequest): Promise<unknown>;
  /** Saves the guest's account, or offers the account that has `credential`. */
  saveAccount(credential: LinkRequest): Promise<void>;
}

export function useSignIn(): SignInActions {
  const { accounts, publicApi } = useAppServices();

  async function offerOtherAccount(credential: LinkRequest): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: "You already have an account",
      message: `You can sign in to it now. ${GUEST_DATA_WARNING}`,
      confirmLabel: "Sign in to that account",
      cancelLabel: "Stay as guest",
    });
    if (isAccepted) {
      await accounts.signIn(credential);
    }
  }

  return {
    sendCode: (body) => publicApi.request("POST", "/auth/code", okResponseSchema, { body }),
    async saveAccount(credential) {
      const account = accounts.getOpenAccount() ?? (await accounts.continueAsGuest());
      try {
        await linkCredential(account, credential);
      } catch (error) {
        if (hasErrorCode(error, "credential_in_use")) {
          return offerOtherAccount(credential);
        }
        throw error;
      }
      account.sync.requestSync();
      showSnackbar("Your account is saved");
    },
  };
}
