import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { startDevServer } from '../../dev/scripts/devServer';
import {
  getDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/scripts/prerequisites';

/** Starts the server's dev entry on its own database, media directory and port. */
export async function startApiServer(isSeeded: boolean) {
  const databaseName = `wearline_e2e_${randomUUID().replaceAll('-', '')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wearline-e2e-'));
  const server = await startDevServer({
    args: isSeeded ? [] : ['--no-seed'],
    env: {
      DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      MODEL_BASE_URL: undefined,
      MODEL_NAME: undefined,
      AUDIO_MODEL_NAME: undefined,
    },
  });

  async function stop() {
    await server.stop();
    await runMaintenanceQuery(getDatabaseUrl(), `drop database ${databaseName} with (force)`);
    await rm(mediaDirectory, { recursive: true });
  }

  return { url: server.url, stop };
}

/** Serves the output of `npm run export:preview`. */
export async function startPreviewServer() {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stop() {
    server.closeAllConnections();
    server.close();
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}
