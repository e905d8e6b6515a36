import { rm } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestBike,
  createTestUser,
  drawTestImage,
  fakeModel,
  getScan,
  listMediaFiles,
  setUpTestServer,
  startScan,
  testServer,
  waitForAnalysis,
  waitForJobs,
} from '../../../test/index.js';
import { actionItems, guides, issues } from '../../db/schema/index.js';

setUpTestServer();

async function getStoredMetadata(media: Buffer, resource = 'media') {
  const user = await createTestUser();
  const scanId = await startScan(user, { media });
  const response = await user.api
    .get(`/scans/${scanId}/${resource}`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

describe('GET /scans/:id/media', () => {
  it('returns the photo rotated by its EXIF orientation', async () => {
    const photo = await drawTestImage(320, 240).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(photo)).toMatchObject({ width: 240, height: 320 });
  });

  it('returns the photo without its EXIF data', async () => {
    const photo = await drawTestImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await getStoredMetadata(photo)).exif).toBeUndefined();
  });

  it('returns a CMYK photo in sRGB', async () => {
    const photo = await drawTestImage().toColourspace('cmyk').jpeg().toBuffer();

    expect((await getStoredMetadata(photo)).space).toBe('srgb');
  });

  it('returns a larger photo with a long edge of 2048 px', async () => {
    const photo = await drawTestImage(3000, 1500).jpeg().toBuffer();

    expect(await getStoredMetadata(photo)).toMatchObject({ width: 2048, height: 1024 });
  });

  it('returns the requested byte range', async () => {
    const user = await createTestUser();
    const scanId = await startScan(user);

    const response = await user.api
      .get(`/scans/${scanId}/media`)
      .set('Range', 'bytes=0-1')
      .expect(206);

    expect(response.body).toEqual(Buffer.from([0xff, 0xd8]));
  });

  it('returns a JSON error for a range beyond the end of the file', async () => {
    const user = await createTestUser();
    const scanId = await startScan(user);

    const response = await user.api.get(`/scans/${scanId}/media`).set('Range', 'bytes=9999999-');

    expect(response.body.code).toBe('validation_failed');
  });

  it('returns 404 without the path when the file is missing', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    await rm(`${testServer.mediaStorage.rootDirectory}/${user.id}`, { recursive: true });

    const response = await user.api.get(`/scans/${scan.id}/media`).expect(404);

    expect(response.body).toEqual({ code: 'not_found', message: 'The file does not exist' });
  });
});

describe('GET /scans/:id/thumbnail', () => {
  it('returns a JPEG with a long edge of 320 px', async () => {
    const photo = await drawTestImage(1280, 960).jpeg().toBuffer();

    expect(await getStoredMetadata(photo, 'thumbnail')).toMatchObject({ width: 320, height: 240 });
  });
});

describe('PATCH /scans/:id', () => {
  it('moves the scan to another bike', async () => {
    const user = await createTestUser();
    const scanId = await startScan(user);
    const bikeId = await createTestBike(user);

    await user.api.patch(`/scans/${scanId}`).send({ bikeId }).expect(200);

    expect((await getScan(user, scanId)).bikeId).toBe(bikeId);
  });

  it('increases updatedAt', async () => {
    const user = await createTestUser();
    fakeModel.pause('diagnosis');
    const scan = await getScan(user, await startScan(user));

    const response = await user.api
      .patch(`/scans/${scan.id}`)
      .send({ bikeId: await createTestBike(user) });

    expect(Date.parse(response.body.updatedAt)).toBeGreaterThan(Date.parse(scan.updatedAt));
  });
});

describe('DELETE /scans/:id', () => {
  it('deletes the photo and its thumbnail', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);

    await user.api.delete(`/scans/${scan.id}`).expect(204);

    expect(await listMediaFiles(user.id)).toEqual([]);
  });

  it('deletes the issues, action items and guide', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    await waitForJobs();

    await user.api.delete(`/scans/${scan.id}`).expect(204);

    const rowCounts = await Promise.all(
      [issues, actionItems, guides].map((table) =>
        testServer.db.$count(table, eq(table.scanId, scan.id)),
      ),
    );
    expect(rowCounts).toEqual([0, 0, 0]);
  });
});

describe('POST /scans/:id/retry', () => {
  it('analyses a failed scan again and clears its error', async () => {
    const user = await createTestUser();
    fakeModel.setDiagnosis({ recognised: false });
    const failedScan = await analyseScan(user);
    fakeModel.setDiagnosis({});

    await user.api.post(`/scans/${failedScan.id}/retry`).expect(202);

    expect(await waitForAnalysis(user, failedScan.id)).toMatchObject({
      status: 'done',
      errorCode: null,
      unrecognisedReason: null,
    });
  });

  it('returns 409 scan_not_failed for a done scan', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);

    const response = await user.api.post(`/scans/${scan.id}/retry`).expect(409);

    expect(response.body.code).toBe('scan_not_failed');
  });
});
