import { GoogleSignin, isErrorWithCode, statusCodes } from "@react-native-google-signin/google-signin";
import { noop } from "es-toolkit";
import { UserFacingError } from "@/domain/user-facing-error";
import type { GoogleSignIn } from "../google-sign-in";

function throwSignInError(cause: unknown): never {
  const message =
    isErrorWithCode(cause) && cause.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
      ? "Google sign-in needs Google Play services on this phone. Use your email address instead."
      : "Google sign-in did not finish. Check your connection and try again, or use your email address.";
  throw new UserFacingError(message, { cause });
}

/** Android returns an ID token only when `webClientId` is configured. */
export function createPhoneGoogleSignIn(clientIds: { webClientId: string; iosClientId: string }): GoogleSignIn {
  return {
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices().catch(throwSignInError);
      const response = await GoogleSignin.signIn().catch(throwSignInError);
      if (response.type === "cancelled") {
        return null;
      }
      // Ending Google's session makes the next request show the account chooser. The token stays valid either way.
      await GoogleSignin.signOut().catch(noop);
      return response.data.idToken ?? throwSignInError(new Error("signIn() returned no idToken"));
    },
  };
}
