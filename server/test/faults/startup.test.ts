import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/server-process.js';
import { listen } from '../../src/http/listen.js';
import { createApiClient, setUpTestServer, testServer } from '../index.js';

const DEV_ARGUMENTS = ['--import', 'tsx', 'dev/main.ts', '--no-seed'];

setUpTestServer();

function getAbsentDatabaseUrl() {
  const databaseUrl = new URL(testServer.config.DATABASE_URL);
  databaseUrl.pathname += '_new';
  return databaseUrl.href;
}

/** Matches exit code 1 with an output of exactly one line. */
function matchOneLineExit(text: string) {
  return new RegExp(`^Exit code 1: .*${text}.*$`);
}

describe('the production entry', () => {
  it('exits with the name of a missing variable', async () => {
    const startup = startServerProcess({ ...testServer.variables, MODEL_BASE_URL: '' });

    await expect(startup).rejects.toThrow(matchOneLineExit('MODEL_BASE_URL is not set'));
  });

  it('exits with advice when its port is in use', async () => {
    const startup = startServerProcess({
      ...testServer.variables,
      PORT: new URL(testServer.url).port,
    });

    await expect(startup).rejects.toThrow(matchOneLineExit('is in use'));
  });

  it('exits with advice when the database is not migrated', async () => {
    const databaseUrl = getAbsentDatabaseUrl();
    await createDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const startup = startServerProcess({ ...testServer.variables, DATABASE_URL: databaseUrl });

    await expect(startup).rejects.toThrow(matchOneLineExit('npm run db:migrate'));
  });
});

describe('the dev entry', () => {
  it('creates and migrates an absent database', async () => {
    const databaseUrl = getAbsentDatabaseUrl();

    const devProcess = await startServerProcess(
      { DATABASE_URL: databaseUrl, PORT: '0' },
      DEV_ARGUMENTS,
    );
    onTestFinished(async () => {
      await devProcess.stop('SIGTERM');
      await dropDatabase(databaseUrl);
    });

    const response = await createApiClient(undefined, devProcess.url)
      .post('/auth/signup')
      .send({ email: 'new@example.com', password: 'long enough' });
    expect(response.status).toBe(201);
  });

  it('exits with advice when the database is unreachable', async () => {
    const closedListener = await listen(() => undefined, 0, '127.0.0.1');
    await closedListener.close();

    const startup = startServerProcess(
      { DATABASE_URL: `postgres://127.0.0.1:${closedListener.port}/wearline`, PORT: '0' },
      DEV_ARGUMENTS,
    );

    await expect(startup).rejects.toThrow(matchOneLineExit('Cannot connect to PostgreSQL'));
  });
});
