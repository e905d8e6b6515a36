import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestBike,
  createTestUser,
  listMediaFiles,
  setUpTestServer,
} from '../../../test/index.js';

setUpTestServer();

describe('POST /bikes', () => {
  it('returns null for every omitted optional field', async () => {
    const user = await createTestUser();

    const response = await user.api.post('/bikes').send({ nickname: 'Cargo' }).expect(201);

    expect(response.body).toMatchObject({
      nickname: 'Cargo',
      make: null,
      model: null,
      motorPosition: null,
      brakeType: null,
      driveType: null,
    });
  });

  it('trims text', async () => {
    const user = await createTestUser();

    const response = await user.api.post('/bikes').send({ nickname: ' Cargo ', make: ' Tern ' });

    expect(response.body).toMatchObject({ nickname: 'Cargo', make: 'Tern' });
  });

  it.each([
    ['is blank', '   '],
    ['has 41 characters', 'x'.repeat(41)],
    ['contains NUL', 'a\0b'],
  ])('returns a field error when nickname %s', async (_description, nickname) => {
    const user = await createTestUser();

    const response = await user.api.post('/bikes').send({ nickname }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['nickname']);
  });

  it('updates the bike instead of adding one when id is repeated', async () => {
    const user = await createTestUser();

    await user.api.post('/bikes').send({ id: user.bikeId, nickname: 'Cargo' }).expect(201);

    const response = await user.api.get('/bikes');
    expect(response.body).toMatchObject([{ id: user.bikeId, nickname: 'Cargo' }]);
  });

  it("returns 404 for the id of another user's bike", async () => {
    const user = await createTestUser();
    const otherUser = await createTestUser();

    await user.api.post('/bikes').send({ id: otherUser.bikeId, nickname: 'Cargo' }).expect(404);
  });

  it('stops at 50 bikes when requests are simultaneous', async () => {
    const user = await createTestUser();

    const responses = await Promise.all(
      Array.from({ length: 52 }, () => user.api.post('/bikes').send({ nickname: 'Spare' })),
    );

    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(errorCodes).toEqual(Array(3).fill('bike_limit_reached'));
  });
});

describe('GET /bikes', () => {
  it("lists only the user's bikes, oldest first", async () => {
    const user = await createTestUser();
    const secondBikeId = await createTestBike(user);
    await createTestUser();

    const response = await user.api.get('/bikes').expect(200);

    expect(response.body.map((bike) => bike.id)).toEqual([user.bikeId, secondBikeId]);
  });
});

describe('PATCH /bikes/:id', () => {
  it('keeps the fields that the body omits', async () => {
    const user = await createTestUser({ bike: { make: 'Tern', motorPosition: 'mid' } });

    const response = await user.api.patch(`/bikes/${user.bikeId}`).send({ nickname: 'Cargo' });

    expect(response.body).toMatchObject({ nickname: 'Cargo', make: 'Tern', motorPosition: 'mid' });
  });

  it('clears an optional field that is null or blank', async () => {
    const user = await createTestUser({ bike: { make: 'Tern', motorPosition: 'mid' } });

    const response = await user.api
      .patch(`/bikes/${user.bikeId}`)
      .send({ make: ' ', motorPosition: null });

    expect(response.body).toMatchObject({ make: null, motorPosition: null });
  });

  it('returns the unchanged bike for an empty body', async () => {
    const user = await createTestUser();

    const response = await user.api.patch(`/bikes/${user.bikeId}`).send({}).expect(200);

    expect(response.body.nickname).toBe('Commuter');
  });
});

describe('DELETE /bikes/:id', () => {
  it("deletes that bike's scans and no others", async () => {
    const user = await createTestUser();
    await analyseScan(user);
    const otherScan = await analyseScan(user, { bikeId: await createTestBike(user) });

    await user.api.delete(`/bikes/${user.bikeId}`).expect(204);

    const response = await user.api.get('/scans');
    expect(response.body.items.map((scan) => scan.id)).toEqual([otherScan.id]);
  });

  it("deletes the media files of the bike's scans", async () => {
    const user = await createTestUser();
    await analyseScan(user);

    await user.api.delete(`/bikes/${user.bikeId}`).expect(204);

    expect(await listMediaFiles(user.id)).toEqual([]);
  });
});
