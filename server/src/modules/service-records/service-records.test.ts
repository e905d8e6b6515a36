import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestBike,
  createTestUser,
  setUpTestServer,
  type TestUser,
} from '../../../test/index.js';

setUpTestServer();

const PERFORMED_AT = '2026-03-01T10:00:00.000Z';

function postRecord(user: TestUser, fields: object = {}) {
  return user.api.post('/service-records').send({
    id: randomUUID(),
    bikeId: user.bikeId,
    component: 'chain',
    serviceAction: 'replaced',
    performedAt: PERFORMED_AT,
    ...fields,
  });
}

async function listRecords(user: TestUser) {
  const response = await user.api.get('/service-records').expect(200);
  return response.body;
}

describe('POST /service-records', () => {
  it('stores every field', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    const fields = {
      id: randomUUID(),
      component: 'brake_pads',
      wheelPosition: 'front',
      serviceAction: 'shop_checked',
      scanId: scan.id,
      note: 'Resin pads',
    };

    await postRecord(user, fields).expect(201);

    expect(await listRecords(user)).toEqual([
      { ...fields, bikeId: user.bikeId, performedAt: PERFORMED_AT },
    ]);
  });

  it('returns the existing record for a repeated id', async () => {
    const user = await createTestUser();
    const { body: record } = await postRecord(user).expect(201);

    const response = await postRecord(user, { id: record.id, note: 'Changed' }).expect(201);

    expect(response.body).toEqual(record);
  });

  it('clamps a future performedAt to now', async () => {
    const user = await createTestUser();

    const response = await postRecord(user, { performedAt: '2200-01-01T00:00:00Z' }).expect(201);

    expect(Date.parse(response.body.performedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('ignores wheelPosition for a component other than brake_pads', async () => {
    const user = await createTestUser();

    const response = await postRecord(user, { wheelPosition: 'rear' }).expect(201);

    expect(response.body.wheelPosition).toBeNull();
  });

  it('stores scanId null when the scan no longer exists', async () => {
    const user = await createTestUser();

    const response = await postRecord(user, { scanId: randomUUID() }).expect(201);

    expect(response.body.scanId).toBeNull();
  });

  it("stores scanId null for another user's scan", async () => {
    const otherScan = await analyseScan(await createTestUser());
    const user = await createTestUser();

    const response = await postRecord(user, { scanId: otherScan.id }).expect(201);

    expect(response.body).toMatchObject({ scanId: null, bikeId: user.bikeId });
  });

  it('uses the current bike of a scan that has been moved', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    const bikeId = await createTestBike(user);
    await user.api.patch(`/scans/${scan.id}`).send({ bikeId }).expect(200);

    const response = await postRecord(user, { scanId: scan.id }).expect(201);

    expect(response.body.bikeId).toBe(bikeId);
  });

  it('stores a record whose scan was moved before its bike was deleted', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    const bikeId = await createTestBike(user);
    await user.api.patch(`/scans/${scan.id}`).send({ bikeId }).expect(200);
    await user.api.delete(`/bikes/${user.bikeId}`).expect(204);

    const response = await postRecord(user, { scanId: scan.id }).expect(201);

    expect(response.body.bikeId).toBe(bikeId);
  });
});

describe('GET /service-records', () => {
  it('lists the newest record first', async () => {
    const user = await createTestUser();
    const times = [
      '2026-02-01T00:00:00.000Z',
      '2026-03-01T00:00:00.000Z',
      '2026-01-01T00:00:00.000Z',
    ];
    for (const performedAt of times) await postRecord(user, { performedAt }).expect(201);

    const records = await listRecords(user);

    expect(records.map((record) => record.performedAt)).toEqual([times[1], times[0], times[2]]);
  });

  it('keeps a record with scanId null after its scan is deleted', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    await postRecord(user, { scanId: scan.id }).expect(201);

    await user.api.delete(`/scans/${scan.id}`).expect(204);

    expect(await listRecords(user)).toMatchObject([{ scanId: null }]);
  });

  it('moves a record with its scan', async () => {
    const user = await createTestUser();
    const scan = await analyseScan(user);
    await postRecord(user, { scanId: scan.id }).expect(201);
    const bikeId = await createTestBike(user);

    await user.api.patch(`/scans/${scan.id}`).send({ bikeId }).expect(200);

    expect(await listRecords(user)).toMatchObject([{ bikeId }]);
  });

  it('omits the records of a deleted bike', async () => {
    const user = await createTestUser();
    await postRecord(user).expect(201);

    await user.api.delete(`/bikes/${user.bikeId}`).expect(204);

    expect(await listRecords(user)).toEqual([]);
  });
});

describe('DELETE /service-records/:id', () => {
  it('deletes the record', async () => {
    const user = await createTestUser();
    const { body: record } = await postRecord(user).expect(201);

    await user.api.delete(`/service-records/${record.id}`).expect(204);

    expect(await listRecords(user)).toEqual([]);
  });
});
