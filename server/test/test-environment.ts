import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseName } from '../dev/databases.js';
import { startModelEndpoint } from '../dev/fake-model/server.js';
import { fakeModel } from './fake-model.js';

/** A database, a media directory and the fake model, with the variables that point a server at them. */
export async function createTestEnvironment(overrides: Record<string, string> = {}) {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = new URL(templateUrl);
  databaseUrl.pathname += `_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseUrl.href, getDatabaseName(templateUrl));

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wearline-test-'));
  const modelEndpoint = await startModelEndpoint(fakeModel.handleCompletion);

  return {
    variables: {
      DATABASE_URL: databaseUrl.href,
      PORT: '0',
      PUBLIC_URL: 'https://api.wearline.test',
      MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
      MODEL_BASE_URL: modelEndpoint.baseUrl,
      MODEL_NAME: 'test-model',
      DATABASE_POOL_SIZE: '5',
      ...overrides,
    },
    async remove() {
      await modelEndpoint.close();
      await rm(temporaryDirectory, { recursive: true });
      await dropDatabase(databaseUrl.href);
    },
  };
}
