import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestUser,
  createUniformPhoto,
  drawTestImage,
  fakeModel,
  getScansUsed,
  listMediaFiles,
  setSystemTime,
  setUpTestServer,
  TEST_PHOTO,
  testServer,
  uploadScan,
  waitForJobs,
} from '../../../test/index.js';

const MAX_MEDIA_BYTES = 2 * 1024 * 1024;

setUpTestServer();

/** A JPEG decoder ignores the bytes after the end-of-image marker. */
function padPhoto(byteCount: number) {
  return Buffer.concat([TEST_PHOTO], byteCount);
}

describe('an accepted upload', () => {
  it('returns 202 with the analysing scan', async () => {
    const user = await createTestUser();
    const id = randomUUID();
    fakeModel.pause('diagnosis');

    const response = await uploadScan(user, { id, note: ' Skips uphill ' }).expect(202);

    expect(response.body).toMatchObject({
      id,
      bikeId: user.bikeId,
      status: 'analysing',
      note: 'Skips uphill',
      wearLevel: null,
    });
  });

  it('counts and stores a CRLF in note as one line feed', async () => {
    const user = await createTestUser();
    const lines = ['a'.repeat(250), 'b'.repeat(249)];

    const response = await uploadScan(user, { note: lines.join('\r\n') }).expect(202);

    expect(response.body.note).toBe(lines.join('\n'));
  });

  it('accepts id and bikeId in upper case', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    const response = await uploadScan(user, {
      id: id.toUpperCase(),
      bikeId: user.bikeId.toUpperCase(),
    });

    expect(response.body).toMatchObject({ id, bikeId: user.bikeId });
  });

  it('converts a createdAt with a time zone offset to UTC', async () => {
    const user = await createTestUser();

    const response = await uploadScan(user, { createdAt: '2024-05-01T12:00:00+02:00' });

    expect(response.body.createdAt).toBe('2024-05-01T10:00:00.000Z');
  });

  it('clamps a createdAt in the future to now', async () => {
    setSystemTime('2030-06-15T12:00:00.000Z');
    const user = await createTestUser();

    const response = await uploadScan(user, { createdAt: '2040-01-01T00:00:00Z' });

    expect(response.body.createdAt).toBe('2030-06-15T12:00:00.000Z');
  });

  it('ignores wheelPosition for a component other than brake_pads', async () => {
    const user = await createTestUser();

    const response = await uploadScan(user, { component: 'chain', wheelPosition: 'rear' });

    expect(response.body.wheelPosition).toBeNull();
  });

  it('may have exactly 2 MiB of media', async () => {
    const user = await createTestUser();

    const response = await uploadScan(user, { media: padPhoto(MAX_MEDIA_BYTES) });

    expect(response.status).toBe(202);
  });
});

describe('invalid fields', () => {
  it.each([
    ['wheelPosition', { component: 'brake_pads' }],
    ['component', { component: 'motor' }],
    ['kind', { kind: 'measurement' }],
    ['id', { id: '1' }],
    ['createdAt', { createdAt: '0000-01-01T00:00:00Z' }],
    ['note', { note: 'x'.repeat(501) }],
  ])('returns a field error for %s', async (fieldName, fields) => {
    const user = await createTestUser();

    const response = await uploadScan(user, fields).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  it('returns validation_failed for a multipart body that ends early', async () => {
    const user = await createTestUser();

    const response = await user.api
      .post('/scans')
      .type('multipart/form-data; boundary=b')
      .send('--b\r\nContent-Disposition: form-data; name="media"; filename="a"\r\n\r\nabc');

    expect(response.body.code).toBe('validation_failed');
  });
});

describe.each([
  ['missing', 400, 'media_missing', null],
  ['empty', 400, 'media_empty', Buffer.alloc(0)],
  ['oversized', 413, 'media_too_large', padPhoto(MAX_MEDIA_BYTES + 1)],
  ['truncated', 422, 'media_corrupt', TEST_PHOTO.subarray(0, TEST_PHOTO.length / 2)],
  ['header-only', 422, 'media_corrupt', TEST_PHOTO.subarray(0, 20)],
  ['PNG', 415, 'media_unsupported', await drawTestImage().png().toBuffer()],
  ['SVG', 415, 'media_unsupported', Buffer.from('<svg width="9" height="9"/>')],
  ['51-megapixel', 422, 'image_too_many_pixels', await createUniformPhoto('grey', 8500, 6000)],
])('%s media', (_description, status, code, media) => {
  it(`returns ${status} ${code}`, async () => {
    const user = await createTestUser();

    const response = await uploadScan(user, { media }).expect(status);

    expect(response.body.code).toBe(code);
  });

  it('leaves no row, file or usage', async () => {
    const user = await createTestUser();

    await uploadScan(user, { media });

    expect((await user.api.get('/scans')).body.items).toEqual([]);
    expect(await listMediaFiles(user.id)).toEqual([]);
    expect(await getScansUsed(user)).toBe(0);
  });
});

it('returns 413 for a Content-Length of 100 MB before the body is sent', async () => {
  const user = await createTestUser();
  const request = createHttpRequest(`${testServer.url}/scans`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      'Content-Length': 100_000_000,
    },
  });

  request.flushHeaders();
  const [response] = await once(request, 'response');

  request.destroy();
  expect(response.statusCode).toBe(413);
});

describe('a repeated id', () => {
  it('gives one scan, one diagnosis and one charge when the uploads are simultaneous', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 8 }, () => uploadScan(user, { id }).expect(202)));
    await waitForJobs();

    expect((await user.api.get('/scans')).body.items).toHaveLength(1);
    expect(fakeModel.getRequests('diagnosis')).toHaveLength(1);
    expect(await getScansUsed(user)).toBe(1);
  });

  it('stores one photo and one thumbnail when the uploads are simultaneous', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 8 }, () => uploadScan(user, { id }).expect(202)));

    expect(await listMediaFiles(user.id)).toHaveLength(2);
  });

  it('returns the existing scan when the quota is used up', async () => {
    const user = await createTestUser();
    const [scan] = await Promise.all([analyseScan(user), analyseScan(user), analyseScan(user)]);

    const response = await uploadScan(user, { id: scan.id }).expect(202);

    expect(response.body).toMatchObject({ id: scan.id, status: 'done' });
  });
});
