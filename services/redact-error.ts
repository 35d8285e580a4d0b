const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;
/** The constant codes of Expo's modules, such as ERR_FILE_NOT_FOUND. */
const ERROR_CODE = /^(ERR|E)_[A-Z_]+$/;

/** Returns an error with only the type, code and stack frames of `error`. A message can quote names or positions. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const code = "code" in error ? String(error.code) : "";
  const message = ERROR_CODE.test(code) ? `${error.name} (${code})` : error.name;
  // The stack starts with the message, and a line of that message can look like a frame.
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  const frames = stackLines.filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join("\n") });
}
