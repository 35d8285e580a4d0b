/** The listeners stay, because under npm a Ctrl-C arrives twice and the second would otherwise kill the process. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}
