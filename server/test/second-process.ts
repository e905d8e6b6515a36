import { onTestFinished } from 'vitest';
import { type ServerProcess, startServerProcess } from '../dev/server-process.js';
import { testServer } from './test-server.js';
import { createApiClient, type TestUser } from './test-user.js';

/** Runs the production entry on the test server's database and media until the test ends. */
export async function startSecondProcess(variables: Record<string, string> = {}) {
  const serverProcess = await startServerProcess({ ...testServer.variables, ...variables });
  onTestFinished(async () => {
    await serverProcess.stop('SIGTERM');
  });
  return serverProcess;
}

/** The same user, with an `api` that sends its requests to serverProcess. */
export function connectUser(user: TestUser, serverProcess: ServerProcess): TestUser {
  return { ...user, api: createApiClient(user.token, serverProcess.url) };
}
