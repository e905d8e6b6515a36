import { sql } from 'drizzle-orm';
import pg from 'pg';
import { connectDatabase, type Database } from '../src/db/client.js';
import { createLogger } from '../src/infrastructure/logger.js';

const SQLSTATE_INVALID_CATALOG_NAME = '3D000';

const logger = createLogger('silent');

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database of the same server, which always exists. */
export async function runOnMaintenanceDatabase(
  databaseUrl: string,
  callback: (db: Database) => Promise<unknown>,
): Promise<void> {
  const db = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), logger);
  try {
    await callback(db);
  } finally {
    await db.$client.end();
  }
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await runOnMaintenanceDatabase(databaseUrl, (db) =>
    db.execute(sql`create database ${name} template ${sql.identifier(templateName)}`),
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    const db = await connectDatabase(databaseUrl, logger);
    await db.$client.end();
  } catch (error) {
    const { cause } = error as Error;
    const isAbsent =
      cause instanceof pg.DatabaseError && cause.code === SQLSTATE_INVALID_CATALOG_NAME;
    if (!isAbsent) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await runOnMaintenanceDatabase(databaseUrl, (db) => db.execute(sql`drop database ${name}`));
}
