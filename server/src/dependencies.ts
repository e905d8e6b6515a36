import type { Config } from './config.js';
import { connectDatabase, type Database } from './db/client.js';
import { JobQueue } from './infrastructure/job-queue.js';
import type { Logger } from './infrastructure/logger.js';
import type { Mailer } from './infrastructure/mailer.js';
import { MediaStorage } from './infrastructure/media-storage.js';
import { ModelClient } from './infrastructure/model-client.js';
import { createRateLimiters, type RateLimiters } from './infrastructure/rate-limiter.js';
import type { ReceiptVerifier } from './modules/subscription/receipt-verifier.js';

/** The dependencies that differ between the production entry, the dev entry and the tests. */
interface EntryDependencies {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  /** null until store billing is wired in: POST /subscription then grants nothing. */
  receiptVerifier: ReceiptVerifier | null;
}

export interface Dependencies extends EntryDependencies {
  db: Database;
  jobQueue: JobQueue;
  mediaStorage: MediaStorage;
  modelClient: ModelClient;
  rateLimiters: RateLimiters;
}

export async function openDependencies(
  entryDependencies: EntryDependencies,
): Promise<Dependencies> {
  const { config, logger } = entryDependencies;
  const db = await connectDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const jobQueue = new JobQueue(db, logger, config.MODEL_TIMEOUT_MS);
  await jobQueue.start();

  return {
    ...entryDependencies,
    db,
    jobQueue,
    mediaStorage: new MediaStorage(config.MEDIA_DIRECTORY),
    modelClient: new ModelClient(config),
    rateLimiters: createRateLimiters(db, config),
  };
}

/** Waits for active jobs to finish. */
export async function closeDependencies({ db, jobQueue }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await db.$client.end();
}
