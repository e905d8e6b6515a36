import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startModelEndpoint } from '../../dev/fake-model/server.js';
import {
  fakeModel,
  respondWithContent,
  respondWithReply,
  respondWithStatus,
} from '../../test/fake-model.js';
import { createUniformPhoto, TEST_PHOTO } from '../../test/test-photos.js';

let directory: string;
let modelEndpoint;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'wearline-evaluation-'));
  modelEndpoint = await startModelEndpoint(fakeModel.handleCompletion);
});

afterEach(async () => {
  fakeModel.reset();
  await modelEndpoint.close();
  await rm(directory, { recursive: true });
});

async function evaluateFiles(files: Record<string, Buffer | string>) {
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  const scriptPath = path.join(import.meta.dirname, 'evaluate-model.ts');
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, directory], {
    env: { MODEL_BASE_URL: modelEndpoint.baseUrl, MODEL_NAME: 'test-model' },
  });
}

it("reports the model's results against the directory labels", async () => {
  fakeModel.setResponders(
    'diagnosis',
    respondWithReply({ wearScore: 80 }),
    respondWithReply({ wearScore: 50 }),
    respondWithContent('It looks worn.'),
  );

  const { stdout } = await evaluateFiles({
    'chain/danger/1.jpg': TEST_PHOTO,
    'chain/danger/2.JPEG': TEST_PHOTO,
    'chain/danger/3.jpg': TEST_PHOTO,
  });

  expect(stdout).toMatch(/^danger +0 +1 +1 +0 +1$/m);
});

it('prints one progress line for each photo and ignores other files', async () => {
  const { stderr } = await evaluateFiles({
    'notes.txt': 'Taken in March',
    'cassette/good/._1.jpg': 'Finder metadata',
    'cassette/good/1.jpg': TEST_PHOTO,
    'cassette/good/2.jpg': 'Not a JPEG',
    'chain/unrecognised/1.jpg': await createUniformPhoto('black'),
  });

  expect(stderr.trim().split('\n')).toEqual([
    '[1/3] cassette/good/1.jpg: good',
    expect.stringContaining('[2/3] cassette/good/2.jpg: file_refused'),
    '[3/3] chain/unrecognised/1.jpg: unrecognised',
  ]);
});

it('sends the component and never the label to the model', async () => {
  await evaluateFiles({ 'rotor_front/danger/1.jpg': TEST_PHOTO });

  const [{ data }] = fakeModel.getRequests('diagnosis');
  expect(data).toMatchObject({ component: 'rotor_front' });
  expect(JSON.stringify(data)).not.toContain('danger');
});

it('names a misspelt directory before any model call', async () => {
  const evaluation = evaluateFiles({
    'chain/good/1.jpg': TEST_PHOTO,
    'chain/worn/1.jpg': TEST_PHOTO,
  });

  await expect(evaluation).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('chain/worn/1.jpg does not match'),
  });
  expect(fakeModel.getRequests('diagnosis')).toEqual([]);
});

it('exits with code 1 and the HTTP status when no request succeeds', async () => {
  fakeModel.setResponders('diagnosis', respondWithStatus(401));

  await expect(evaluateFiles({ 'chain/good/1.jpg': TEST_PHOTO })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('HTTP 401'),
  });
});
