import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../startup-error.js';

/** Longer than the 60 s for which common proxies keep an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpListener {
  port: number;
  /** Stops accepting connections, and gives active requests up to timeoutMs to finish. */
  close(timeoutMs?: number): Promise<void>;
}

/** Listens on every interface unless host is given. */
export async function listen(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Stop the process that uses it, or set PORT.`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs = 0) {
      // server.close() leaves open a keep-alive connection that becomes idle after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
