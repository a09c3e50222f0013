/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored, so shutdown can finish. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}
