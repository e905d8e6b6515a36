import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Database, Transaction } from '../db/client.js';
import { StartupError } from '../startup-error.js';
import { type JobHandler, JobWorker } from './job-worker.js';
import type { Logger } from './logger.js';

const RETRY_DELAY_SEC = 1;
/** How often expired jobs, such as those of a killed process, are returned to their queue. */
const MAINTENANCE_INTERVAL_SEC = 2;
/** Time for a job's work other than its one model call. */
const EXPIRY_MARGIN_SEC = 5;

/** A dead-letter queue is listed before the queue that refers to it. */
const QUEUES = [
  { name: 'fail-scan' },
  { name: 'analyse-scan', deadLetter: 'fail-scan' },
  { name: 'generate-guide' },
] as const;

type QueueName = (typeof QUEUES)[number]['name'];

function toBossDatabase(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

export async function installJobQueue(db: Database): Promise<void> {
  const boss = new PgBoss({ db: toBossDatabase(db.$client), supervise: false, schedule: false });
  await boss.start();
  for (const queue of QUEUES) await boss.createQueue(queue.name, queue);
  await boss.stop({ graceful: false });
}

/** Every job carries only a scanId. A job that throws or expires is run once more. */
export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<QueueName, JobWorker>();

  constructor(
    db: Database,
    private readonly logger: Logger,
    modelTimeoutMs: number,
  ) {
    this.boss = new PgBoss({
      db: toBossDatabase(db.$client),
      migrate: false,
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SEC,
      expireInSeconds: Math.ceil(modelTimeoutMs / 1000) + EXPIRY_MARGIN_SEC,
      retryLimit: 1,
      retryDelay: RETRY_DELAY_SEC,
    });
    this.boss.on('error', (error) => logger.error({ err: error }, 'Job maintenance failed'));
  }

  async start(): Promise<void> {
    if (!(await this.boss.isInstalled())) {
      throw new StartupError('The database has no schema. Run "npm run db:migrate" first.');
    }
    await this.boss.start();
  }

  /** Waits for active jobs to finish. */
  async stop(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stop()));
    await this.boss.stop({ graceful: false });
  }

  startWorker(queueName: QueueName, concurrency: number, handleJob: JobHandler): void {
    const { boss, logger } = this;
    this.workers.set(queueName, new JobWorker({ boss, logger, queueName, concurrency, handleJob }));
  }

  /** The job exists only if the transaction commits. Call wakeWorker() after it has. */
  async enqueue(transaction: Transaction, queueName: QueueName, scanId: string): Promise<void> {
    await this.boss.send(queueName, { scanId }, { db: toBossDatabase(transaction.$client) });
  }

  async enqueueLastAttempt(
    queueName: QueueName,
    scanId: string,
    delaySec = RETRY_DELAY_SEC,
  ): Promise<void> {
    await this.boss.send(queueName, { scanId }, { startAfter: delaySec, retryLimit: 0 });
  }

  /** Deletes the scans' jobs in every state. pg-boss has no call that selects jobs by their data. */
  async deleteJobs(transaction: Transaction, scanIds: string[]): Promise<void> {
    for (const table of ['pgboss.job', 'pgboss.archive']) {
      await transaction.$client.query(`delete from ${table} where data->>'scanId' = any($1)`, [
        scanIds,
      ]);
    }
  }

  /** Makes this process fetch jobs now instead of at its next poll. */
  wakeWorker(queueName: QueueName): void {
    this.workers.get(queueName)?.wake();
  }
}
