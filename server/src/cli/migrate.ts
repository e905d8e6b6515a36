import { databaseConfigSchema, parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { createLogger } from '../infrastructure/logger.js';
import { runCommand } from '../startup-error.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  await migrateDatabase(DATABASE_URL, createLogger('warn'));
  console.log('The database is up to date.');
});
