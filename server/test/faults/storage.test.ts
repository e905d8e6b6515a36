import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { expect, it, vi } from 'vitest';
import {
  analyseScan,
  createTestUser,
  getScansUsed,
  listMediaFiles,
  setUpTestServer,
  TEST_PHOTO,
  testServer,
  type TestUser,
  uploadScan,
  waitUntil,
} from '../index.js';

setUpTestServer();

/** A file in place of the directory blocks writes for root too, which ignores permissions. */
async function blockMediaDirectory() {
  const { rootDirectory } = testServer.mediaStorage;
  await rm(rootDirectory, { recursive: true, force: true });
  await writeFile(rootDirectory, '');
  return () => rm(rootDirectory);
}

async function listScans(user: TestUser) {
  return (await user.api.get('/scans')).body.items;
}

it('returns 500 and stores no row when the media directory is unwritable', async () => {
  const user = await createTestUser();
  const unblockMediaDirectory = await blockMediaDirectory();

  const response = await uploadScan(user);

  await unblockMediaDirectory();
  expect(response.status).toBe(500);
  expect(await listScans(user)).toEqual([]);
});

it('leaves no row or file when the transaction fails', async () => {
  const user = await createTestUser();
  vi.spyOn(testServer.jobQueue, 'enqueue').mockRejectedValue(new Error('enqueue failed'));

  await uploadScan(user).expect(500);

  expect(await listScans(user)).toEqual([]);
  expect(await listMediaFiles(user.id)).toEqual([]);
});

it('leaves no row or file when the client aborts an upload', async () => {
  const user = await createTestUser();
  const request = createHttpRequest(`${testServer.url}/scans`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  request.write('--b\r\nContent-Disposition: form-data; name="media"; filename="a"\r\n\r\n');

  request.write(TEST_PHOTO, () => request.destroy());
  await once(request, 'error');
  await waitUntil(() => testServer.logLines.some((line) => line.includes('request aborted')));

  expect(await listScans(user)).toEqual([]);
  expect(await listMediaFiles(user.id)).toEqual([]);
});

it('fails a scan, without a charge, when its media cannot be read on either attempt', async () => {
  const user = await createTestUser();
  vi.spyOn(testServer.mediaStorage, 'readMedia').mockRejectedValue(new Error('read failed'));

  const scan = await analyseScan(user);

  expect(scan.status).toBe('failed');
  expect(await getScansUsed(user)).toBe(0);
});
