import { expect, it } from 'vitest';
import {
  analyseScan,
  createTestBike,
  createTestUser,
  fakeModel,
  setUpTestServer,
  startScan,
  type TestUser,
} from '../../../test/index.js';

setUpTestServer();

async function listScanIds(user: TestUser, query: object = {}) {
  const response = await user.api.get('/scans').query(query).expect(200);
  return { ids: response.body.items.map((scan) => scan.id), nextCursor: response.body.nextCursor };
}

it('orders by createdAt, newest first, not by upload time', async () => {
  const user = await createTestUser();
  const newerId = await startScan(user, { createdAt: '2024-06-02T00:00:00Z' });
  const olderId = await startScan(user, { createdAt: '2024-06-01T00:00:00Z' });

  expect((await listScanIds(user)).ids).toEqual([newerId, olderId]);
});

it('returns each scan once across pages when createdAt values are equal', async () => {
  const user = await createTestUser({ isPro: true });
  const scanIds = await Promise.all(
    Array.from({ length: 4 }, () => startScan(user, { createdAt: '2024-06-01T00:00:00.123Z' })),
  );

  const firstPage = await listScanIds(user, { limit: 2 });
  const secondPage = await listScanIds(user, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.ids, ...secondPage.ids].sort()).toEqual(scanIds.sort());
});

it('returns a null nextCursor for a last page that is full', async () => {
  const user = await createTestUser();
  await startScan(user);

  expect((await listScanIds(user, { limit: 1 })).nextCursor).toBeNull();
});

it("continues from a cursor after the cursor's scan is deleted", async () => {
  const user = await createTestUser();
  const olderId = await startScan(user, { createdAt: '2024-06-01T00:00:00Z' });
  const newerId = await startScan(user, { createdAt: '2024-06-02T00:00:00Z' });
  const { nextCursor } = await listScanIds(user, { limit: 1 });

  await user.api.delete(`/scans/${newerId}`).expect(204);

  expect((await listScanIds(user, { cursor: nextCursor })).ids).toEqual([olderId]);
});

it('filters by bikeId', async () => {
  const user = await createTestUser();
  const bikeId = await createTestBike(user);
  const scanId = await startScan(user, { bikeId });
  await startScan(user);

  expect((await listScanIds(user, { bikeId })).ids).toEqual([scanId]);
});

it('filters by component', async () => {
  const user = await createTestUser();
  const scanId = await startScan(user, { component: 'cassette' });
  await startScan(user, { component: 'chain' });

  expect((await listScanIds(user, { component: 'cassette' })).ids).toEqual([scanId]);
});

it("returns the first issue's title and the highest urgency in a summary", async () => {
  const user = await createTestUser();
  fakeModel.setDiagnosis({
    issues: ['Rust', 'Grit'].map((title) => ({ title, explanation: 'Seen.', confidence: 'high' })),
    actionItems: ['monitor', 'service_soon', 'keep_riding'].map((urgency) => ({
      text: 'Act.',
      urgency,
    })),
  });
  await analyseScan(user);

  const response = await user.api.get('/scans');

  expect(response.body.items).toMatchObject([{ headline: 'Rust', highestUrgency: 'service_soon' }]);
});

it.each([
  ['cursor', 'not-a-cursor'],
  ['limit', '0'],
  ['limit', '501'],
])('returns a field error for %s=%s', async (name, value) => {
  const user = await createTestUser();

  const response = await user.api
    .get('/scans')
    .query({ [name]: value })
    .expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual([name]);
});
