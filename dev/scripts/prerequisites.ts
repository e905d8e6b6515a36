import { existsSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CONNECTION_TIMEOUT_MS = 5_000;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement in the maintenance database, which exists before the app's own does. */
export async function runMaintenanceQuery(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function getDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    exitWithMessage(
      'DATABASE_URL is not set. Copy .env.example to .env and enter your PostgreSQL address.',
    )
  );
}

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return (
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithMessage(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.',
    )
  );
}

/** Loads `.env`, then exits with one line of advice if the server could not run. */
export async function checkServerPrerequisites(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();

  if (!existsSync('server/node_modules')) {
    exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
  }
  await runMaintenanceQuery(getDatabaseUrl(), 'select 1').catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or correct DATABASE_URL.`,
    ),
  );
}
