/** An expected failure whose `message` is written for the user. Any other error is a defect and is reported as one. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}
