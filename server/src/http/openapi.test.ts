import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openApiDocument } from './openapi.js';

it('matches the committed openapi.json (after a change, run "npm run generate:api")', async () => {
  const committedJson = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedJson)).toEqual(openApiDocument);
});
