import { UserFacingError } from "@/domain/user-facing-error";
import { OFFLINE_MESSAGE } from "@/services/api/api-error";
import { createId } from "@/services/create-id";
import type { GoogleSignIn } from "@/services/device/google-sign-in";
import { showDialog } from "@/store/dialog-store";
import { browserNetwork } from "./network";

const TEST_ACCOUNTS = ["keeper@gmail.example", "helper@gmail.example"];

/** Stands in for Google's account chooser. The development server signs the token. */
export const browserGoogleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const email = await showDialog({
      title: "Choose a simulated Google account",
      choices: [
        ...TEST_ACCOUNTS.map((value) => ({ label: value, value, style: "secondary" as const })),
        { label: "A new account", value: `${createId().slice(0, 8)}@gmail.example`, style: "secondary" },
      ],
    });
    if (!email) {
      return null;
    }
    const url = `${browserNetwork.apiUrl}/dev/google-id-token?${new URLSearchParams({ email })}`;
    const response = await browserNetwork.fetch(url, {}).catch((cause: unknown) => {
      throw new UserFacingError(OFFLINE_MESSAGE, { cause });
    });
    return (await response.json()).idToken;
  },
};
