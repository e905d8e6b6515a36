import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import * as schema from './schema/index.js';

// The ES module build of drizzle-kit/api fails on its own require() calls.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

const SNAPSHOT_DIRECTORY = new URL('../../migrations/meta/', import.meta.url);

it('has a migration for every schema change (after one, run "npm run db:generate")', async () => {
  const fileNames = await readdir(SNAPSHOT_DIRECTORY);
  const latestFileName = fileNames
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const snapshot = JSON.parse(await readFile(new URL(latestFileName, SNAPSHOT_DIRECTORY), 'utf8'));

  const pendingStatements = await generateMigration(
    snapshot,
    generateDrizzleJson(schema, snapshot.id, undefined, 'snake_case'),
  );

  expect(pendingStatements).toEqual([]);
});
