import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../dev/databases.js';
import { databaseConfigSchema, parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/infrastructure/logger.js';

/** Migrates one template database, which each test file clones. DATABASE_URL's own is untouched. */
export default async function createTemplateDatabase(project: TestProject) {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const templateUrl = replaceDatabaseName(
    DATABASE_URL,
    `wearline_test_${randomBytes(4).toString('hex')}`,
  );

  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl, createLogger('silent'));
  project.provide('templateDatabaseUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}
