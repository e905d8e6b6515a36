import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage } from './prerequisites';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|^\/src\/.*\.test\./;
const BYTES_PER_MEGABYTE = 1_000_000;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCounts = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return `${(byteCounts.reduce((sum, count) => sum + count) / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...bytecodeArguments],
  { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' } },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx'))
    exitWithMessage(`The ${platform} source map lacks /src/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const assetPaths = assets.map((asset) => asset.path);
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])} + assets ${formatTotalSize(assetPaths)} = ${formatTotalSize([bundle, ...assetPaths])}`,
  );
}
