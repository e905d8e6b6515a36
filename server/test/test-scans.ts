import { randomUUID } from 'node:crypto';
import { TEST_PHOTO } from './test-photos.js';
import type { TestUser } from './test-user.js';
import { waitUntil } from './wait-until.js';

/** Multipart fields that replace those of a chain photo. `media: null` sends no file. */
type UploadFields = { media?: Buffer | null } & Record<string, unknown>;

/** Returns the request, so that a test can assert on any response. */
export function uploadScan(user: TestUser, { media = TEST_PHOTO, ...fields }: UploadFields = {}) {
  const request = user.api.post('/scans').field({
    id: randomUUID(),
    bikeId: user.bikeId,
    kind: 'photo',
    component: 'chain',
    createdAt: new Date().toISOString(),
    ...fields,
  });
  return media ? request.attach('media', media, 'capture') : request;
}

/** Uploads a scan that must be accepted, and returns its id without waiting for the analysis. */
export async function startScan(user: TestUser, fields: UploadFields = {}): Promise<string> {
  const response = await uploadScan(user, fields).expect(202);
  return response.body.id;
}

export async function getScan(user: TestUser, scanId: string) {
  const response = await user.api.get(`/scans/${scanId}`).expect(200);
  return response.body;
}

/** Returns the scan once it is done or failed. */
export function waitForAnalysis(user: TestUser, scanId: string) {
  return waitUntil(async () => {
    const scan = await getScan(user, scanId);
    return scan.status !== 'analysing' && scan;
  });
}

/** Uploads a scan, by default a chain photo, and returns it once it is done or failed. */
export async function analyseScan(user: TestUser, fields: UploadFields = {}) {
  return waitForAnalysis(user, await startScan(user, fields));
}

/** Uploads a scan, by default a chain photo, and returns it once it has a guide. */
export async function createScanWithGuide(user: TestUser, fields: UploadFields = {}) {
  return waitForGuide(user, await startScan(user, fields));
}

/** Returns the scan once it has a guide. */
export function waitForGuide(user: TestUser, scanId: string) {
  return waitUntil(async () => {
    const scan = await getScan(user, scanId);
    return scan.guide && scan;
  });
}
