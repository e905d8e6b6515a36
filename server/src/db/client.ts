import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../infrastructure/logger.js';
import { StartupError } from '../startup-error.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** For a function that works both inside and outside a transaction. */
export type Queryable = NodePgDatabase;

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 1,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An error event without a listener ends the process. An idle client emits it on the pool; a
  // checked-out client emits it on itself, and its pending or next query rejects as well.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
      { cause: error },
    );
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Use this, not db.transaction(): the job queue needs the transaction's own pg client. */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const transaction = drizzle(client, DRIZZLE_OPTIONS);
    return await transaction.transaction(() => callback(transaction));
  } finally {
    client.release();
  }
}

/** The row of a statement that always returns exactly one, such as a plain insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
