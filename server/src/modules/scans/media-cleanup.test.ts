import { describe, expect, it, vi } from 'vitest';
import {
  analyseScan,
  createTestUser,
  listMediaFiles,
  setSystemTime,
  setUpTestServer,
  testServer,
  type TestUser,
  uploadScan,
  waitUntil,
} from '../../../test/index.js';
import { deleteOrphanedMedia, scheduleMediaCleanup } from './media-cleanup.js';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

setUpTestServer();

/** Leaves the same state as a crash before the file is deleted. */
function failNextMediaDeletion() {
  vi.spyOn(testServer.mediaStorage, 'deleteMedia').mockRejectedValueOnce(new Error('EIO'));
}

async function interruptUpload(user: TestUser) {
  vi.spyOn(testServer.jobQueue, 'enqueue').mockRejectedValueOnce(new Error('enqueue failed'));
  failNextMediaDeletion();
  await uploadScan(user).expect(500);
}

describe('deleteOrphanedMedia', () => {
  it('deletes the files of an interrupted upload', async () => {
    const user = await createTestUser();
    await interruptUpload(user);
    setSystemTime(Date.now() + TWO_HOURS_MS);

    await deleteOrphanedMedia(testServer);

    expect(await listMediaFiles(user.id)).toEqual([]);
  });

  it.each([
    ['scan', (scan) => `/scans/${scan.id}`],
    ['bike', (scan) => `/bikes/${scan.bikeId}`],
  ])('deletes the files of an interrupted %s deletion', async (_resource, getPath) => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    failNextMediaDeletion();
    await user.api.delete(getPath(scan)).expect(500);
    setSystemTime(Date.now() + TWO_HOURS_MS);

    await deleteOrphanedMedia(testServer);

    expect(await listMediaFiles(user.id)).toEqual([]);
  });

  it('keeps recent files, whose upload may still be in progress', async () => {
    const user = await createTestUser();
    await interruptUpload(user);

    await deleteOrphanedMedia(testServer);

    expect(await listMediaFiles(user.id)).toHaveLength(2);
  });

  it('keeps the files of a stored scan', async () => {
    const user = await createTestUser();
    await analyseScan(user);
    setSystemTime(Date.now() + TWO_HOURS_MS);

    await deleteOrphanedMedia(testServer);

    expect(await listMediaFiles(user.id)).toHaveLength(2);
  });
});

describe('scheduleMediaCleanup', () => {
  it('deletes orphaned files at its next interval', async () => {
    const user = await createTestUser();
    await interruptUpload(user);
    vi.useFakeTimers({ toFake: ['Date', 'setInterval'], now: Date.now() + TWO_HOURS_MS });
    scheduleMediaCleanup(testServer);

    vi.advanceTimersToNextTimer();
    vi.useRealTimers();

    const hasNoFiles = waitUntil(async () => (await listMediaFiles(user.id)).length === 0);
    await expect(hasNoFiles).resolves.toBe(true);
  });
});
