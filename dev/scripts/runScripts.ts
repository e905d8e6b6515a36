import { spawnSync } from 'node:child_process';
import { checkServerPrerequisites, findChromium } from './prerequisites';

/** Runs npm scripts in order with `.env` loaded, and stops at the first that fails. */
async function runScripts(scriptNames: string[]): Promise<void> {
  await checkServerPrerequisites();
  findChromium();

  for (const scriptName of scriptNames) {
    const { status } = spawnSync(`npm run ${scriptName}`, {
      shell: true,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
    if (status !== 0) process.exit(status ?? 1);
  }
}

void runScripts(process.argv.slice(2));
