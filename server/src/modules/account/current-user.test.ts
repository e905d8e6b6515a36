import { expect, it } from 'vitest';
import {
  analyseScan,
  createTestUser,
  setProExpiry,
  setSystemTime,
  setUpTestServer,
} from '../../../test/index.js';

setUpTestServer();

it('returns isPro and no scanLimit while proExpiresAt is in the future', async () => {
  const user = await createTestUser({ isPro: true });

  const response = await user.api.get('/me').expect(200);

  expect(response.body).toMatchObject({ isPro: true, usage: { scanLimit: null } });
});

it('returns the free scanLimit once proExpiresAt has passed', async () => {
  const user = await createTestUser();
  await setProExpiry(user.id, new Date(Date.now() - 1));

  const response = await user.api.get('/me').expect(200);

  expect(response.body).toMatchObject({ isPro: false, usage: { scanLimit: 3 } });
});

it("returns the current UTC month's usage and the start of the next month", async () => {
  setSystemTime('2030-12-31T23:59:59Z');
  const user = await createTestUser();
  await analyseScan(user);

  const response = await user.api.get('/me').expect(200);

  expect(response.body.usage).toEqual({
    month: '2030-12',
    scansUsed: 1,
    scanLimit: 3,
    resetsAt: '2031-01-01T00:00:00.000Z',
  });
});
