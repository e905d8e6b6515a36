import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { startDevServer } from './devServer';
import { checkServerPrerequisites, exitWithMessage } from './prerequisites';

async function checkPortIsFree(port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop that program, or set EXPO_PORT to another port.`),
  );
  await once(server.close(), 'close');
}

async function startDevelopment(): Promise<void> {
  await checkServerPrerequisites();
  const expoPort = process.env.EXPO_PORT ?? '8081';
  await checkPortIsFree(expoPort);

  // The server has already printed why it could not start.
  const server = await startDevServer({ onOutputLine: console.log }).catch(() => process.exit(1));
  console.log(`Browser preview at http://localhost:${expoPort}`);

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', expoPort];
  const expo = spawn(process.execPath, expoArguments, {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: new URL(server.url).port },
    stdio: 'inherit',
  });

  await Promise.race([
    server.exited,
    once(expo, 'exit'),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  expo.kill();
  await server.stop();
  process.exitCode = expo.exitCode ?? 0;
}

void startDevelopment();
