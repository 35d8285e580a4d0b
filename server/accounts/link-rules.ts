import type { User } from "@/domain/api/accounts";
import { HttpError } from "../http/http-error";

/** `holder` is the account that already has the credential. Call this only after the credential is proved. */
export function assertCanLink(user: User, holder: User | undefined): void {
  if (holder && holder.id !== user.id) {
    throw new HttpError(409, "credential_in_use", "This sign-in already belongs to another account.");
  }
  if (!holder && !user.isGuest) {
    throw new HttpError(422, "already_saved", "This account is already saved with another sign-in.");
  }
}
