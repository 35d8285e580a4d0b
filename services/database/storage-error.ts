import { UserFacingError } from "@/domain/user-facing-error";

export function throwStorageError(cause: unknown): never {
  throw new UserFacingError(
    "This could not be saved. Your phone may be out of storage. Free some space and try again.",
    {
      cause,
    },
  );
}
