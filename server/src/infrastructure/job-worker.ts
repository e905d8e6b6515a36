import type PgBoss from 'pg-boss';
import type { Logger } from './logger.js';

const POLLING_INTERVAL_MS = 500;

export interface ScanJob {
  scanId: string;
  isLastAttempt: boolean;
}

export type JobHandler = (job: ScanJob) => Promise<void>;

type QueuedJob = PgBoss.JobWithMetadata<{ scanId: string }>;

interface JobWorkerOptions {
  boss: PgBoss;
  logger: Logger;
  queueName: string;
  concurrency: number;
  handleJob: JobHandler;
}

/**
 * Runs up to `concurrency` jobs of one queue. It replaces pg-boss's work(), which runs one batch at
 * a time and does not await complete() or fail(), so a lost connection there ends the process.
 */
export class JobWorker {
  private readonly activeJobs = new Set<Promise<void>>();
  private readonly pollingLoop: Promise<void>;
  private isStopping = false;
  private endPollingDelay?: () => void;

  constructor(private readonly options: JobWorkerOptions) {
    this.pollingLoop = this.pollUntilStopped();
  }

  wake(): void {
    this.endPollingDelay?.();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.wake();
    await this.pollingLoop;
    await Promise.all(this.activeJobs);
  }

  private async pollUntilStopped(): Promise<void> {
    while (!this.isStopping) {
      // The delay starts before the fetch, so a wake() during the fetch is not lost.
      const pollingDelay = new Promise<void>((resolve) => {
        this.endPollingDelay = resolve;
      });
      const timer = setTimeout(() => this.wake(), POLLING_INTERVAL_MS);
      await this.startAvailableJobs();
      await pollingDelay;
      clearTimeout(timer);
    }
  }

  private async startAvailableJobs(): Promise<void> {
    const { boss, logger, queueName, concurrency } = this.options;
    const batchSize = concurrency - this.activeJobs.size;
    if (batchSize === 0) return;

    // fetch() resolves to no jobs while the database is unreachable.
    const jobs: QueuedJob[] = await boss.fetch(queueName, { batchSize, includeMetadata: true });
    for (const job of jobs) {
      const activeJob = this.runJob(job)
        .catch((error) => logger.error({ err: error, queueName }, 'Job left to expire'))
        .finally(() => {
          this.activeJobs.delete(activeJob);
          this.wake();
        });
      this.activeJobs.add(activeJob);
    }
  }

  private async runJob({ id, data: { scanId }, retryCount, retryLimit }: QueuedJob): Promise<void> {
    const { boss, logger, queueName, handleJob } = this.options;
    try {
      await handleJob({ scanId, isLastAttempt: retryCount >= retryLimit });
    } catch (error) {
      logger.error({ err: error, queueName, scanId }, 'Job failed');
      await boss.fail(queueName, id);
      return;
    }
    // Deleting instead of completing keeps the table small, and keeps no trace of a deleted scan.
    await boss.deleteJob(queueName, id);
  }
}
