import { GoogleSignin } from "@react-native-google-signin/google-signin";
import type { GoogleSignIn } from "../google-sign-in";

/** Android returns an ID token only when `webClientId` is configured. */
export function createPhoneGoogleSignIn(clientIds: { webClientId: string; iosClientId: string }): GoogleSignIn {
  return {
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const { data } = await GoogleSignin.signIn();
      // Ending Google's session makes the next request show the account chooser.
      await GoogleSignin.signOut();
      return data?.idToken ?? null;
    },
  };
}
