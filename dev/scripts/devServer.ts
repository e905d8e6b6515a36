import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const READY_LINE_PATTERN = /API ready at (http:\/\/\S+)/;

export interface DevServer {
  url: string;
  /** Resolves when the process has exited, for whatever reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface DevServerOptions {
  args?: string[];
  env?: Record<string, string | undefined>;
  onOutputLine?: (line: string) => void;
}

/** Starts the server's dev entry. Rejects when it exits before it is ready. */
export async function startDevServer({
  args = [],
  env,
  onOutputLine,
}: DevServerOptions): Promise<DevServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...args], {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      onOutputLine?.(line);
      const readyUrl = READY_LINE_PATTERN.exec(line)?.[1];
      if (readyUrl) resolve(readyUrl);
    });
  });

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  return { url, exited, stop };
}
