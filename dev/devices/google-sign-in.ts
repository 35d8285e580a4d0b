import { UserFacingError } from "@/domain/user-facing-error";
import { OFFLINE_MESSAGE } from "@/services/api/api-error";
import { createId } from "@/services/create-id";
import type { GoogleSignIn } from "@/services/device/google-sign-in";
import { showDialog } from "@/store/dialog-store";
import { browserNetwork } from "./network";

export const TEST_ACCOUNTS = { keeper: "keeper@gmail.example", helper: "helper@gmail.example" };

/** The development server signs the token. */
export async function fetchTestIdToken(email: string): Promise<string> {
  const url = `${browserNetwork.apiUrl}/dev/google-id-token?${new URLSearchParams({ email })}`;
  const response = await browserNetwork.fetch(url, {}).catch((cause: unknown) => {
    throw new UserFacingError(OFFLINE_MESSAGE, { cause });
  });
  return (await response.json()).idToken;
}

/** Stands in for Google's account chooser. */
export const browserGoogleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const email = await showDialog({
      title: "Choose a simulated Google account",
      choices: [
        ...Object.values(TEST_ACCOUNTS).map((value) => ({ label: value, value, style: "secondary" as const })),
        { label: "A new account", value: `${createId().slice(0, 8)}@gmail.example`, style: "secondary" },
      ],
    });
    return email ? fetchTestIdToken(email) : null;
  },
};
