import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { SMTPServer } from 'smtp-server';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Standard output and standard error so far. */
  outputLines: string[];
  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs an entry point in a child process, for the tests and the benchmarks, and discards its mail.
 * Resolves once it has printed its port, and rejects with its output if it exits first.
 */
export async function startServerProcess(
  variables: Record<string, string>,
  nodeArguments = ['--import', 'tsx', 'src/main.ts'],
): Promise<ServerProcess> {
  const smtpSink = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
  });
  await once(smtpSink.listen(0, '127.0.0.1'), 'listening');
  const smtpPort = (smtpSink.server.address() as AddressInfo).port;

  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'no-reply@wearline.test',
      ...variables,
    },
  });
  const closed = once(child, 'close').then(() => smtpSink.close());
  const outputLines: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    function handleLine(line: string): void {
      outputLines.push(line);
      const printedPort = line.match(/(?:"port":|API ready at http:\/\/localhost:)(\d+)/)?.[1];
      if (printedPort) resolve(printedPort);
    }
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.on('close', (exitCode) =>
      reject(new Error(`Exit code ${exitCode}: ${outputLines.join('\n')}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    outputLines,
    async stop(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
