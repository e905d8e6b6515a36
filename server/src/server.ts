import type { RequestListener } from 'node:http';
import { closeDependencies, type Dependencies } from './dependencies.js';
import { listen } from './http/listen.js';
import { scheduleMediaCleanup } from './modules/scans/media-cleanup.js';
import { startWorkers } from './workers.js';

/** Time for a request's work other than its one model call. */
const DRAIN_MARGIN_MS = 5_000;

interface RunningServer {
  port: number;
  /** Finishes active requests and jobs, then closes the dependencies. */
  stop(): Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, jobQueue } = dependencies;
  const listener = await listen(app, config.PORT);
  startWorkers(dependencies);
  const mediaCleanupTimer = scheduleMediaCleanup(dependencies);

  return {
    port: listener.port,
    async stop() {
      clearInterval(mediaCleanupTimer);
      await Promise.all([
        listener.close(config.MODEL_TIMEOUT_MS + DRAIN_MARGIN_MS),
        jobQueue.stop(),
      ]);
      await closeDependencies(dependencies);
    },
  };
}

/** The listeners stay registered, because npm repeats a signal that the terminal also sent. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
