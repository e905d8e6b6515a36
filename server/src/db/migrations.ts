import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installJobQueue } from '../infrastructure/job-queue.js';
import type { Logger } from '../infrastructure/logger.js';
import { connectDatabase } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Not safe to run concurrently, so it is a deployment step and no part of start-up. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const db = await connectDatabase(databaseUrl, logger);
  try {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installJobQueue(db);
  } finally {
    await db.$client.end();
  }
}
