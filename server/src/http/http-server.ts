import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, ListenOptions } from "node:net";

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Node.js allows 5 minutes, less than a large upload takes on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

interface HttpServer {
  port: number;
  /** Refuses new connections and gives running requests `SHUTDOWN_TIMEOUT_MS` to finish. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  options: ListenOptions,
): Promise<HttpServer> {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, listener).listen(options);
  await once(server, "listening");
  return {
    // A TCP listener's address is always an AddressInfo.
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearTimeout(timeout);
    },
  };
}
