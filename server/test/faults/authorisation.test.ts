import { beforeAll, describe, expect, it } from 'vitest';
import { createApiClient, createTestUser, setUpTestServer, uploadScan } from '../index.js';
import { createUserWithResources, OPERATIONS } from '../operations.js';

setUpTestServer();

let owner;
let otherUser;

beforeAll(async () => {
  owner = await createUserWithResources();
  otherUser = await createUserWithResources();
});

describe.each(OPERATIONS.filter(({ isAuthenticated }) => isAuthenticated))(
  '$name',
  ({ method, path }) => {
    it.each([
      ['no token', undefined],
      ['an unknown token', 'unknown'],
    ])('returns 401 for %s', async (_description, token) => {
      const response = await createApiClient(token)[method](owner.resolvePath(path));

      expect(response.status).toBe(401);
    });
  },
);

it.each(OPERATIONS.filter(({ path }) => path.includes('{id}')))(
  "$name returns 404 for another user's id",
  async ({ method, path, operationId }) => {
    const response = await otherUser.api[method](owner.resolvePath(path)).send(
      otherUser.createBody(operationId),
    );

    expect(response.status).toBe(404);
  },
);

it("does not change another user's bike", async () => {
  await otherUser.api.patch(`/bikes/${owner.bikeId}`).send({ nickname: 'Changed' });

  expect((await owner.api.get(`/bikes/${owner.bikeId}`)).body.nickname).toBe('Commuter');
});

describe("another user's id in the body", () => {
  it.each([
    ['bikeId', 'bikeId'],
    ['id', 'scanId'],
  ])('returns 404 as the %s of an upload', async (fieldName, resourceKey) => {
    const response = await uploadScan(otherUser, { [fieldName]: owner[resourceKey] });

    expect(response.status).toBe(404);
  });

  it.each([
    ['bikeId', 'moveScan', 'bikeId'],
    ['bikeId', 'createMeasurement', 'bikeId'],
    ['id', 'createMeasurement', 'scanId'],
    ['bikeId', 'createServiceRecord', 'bikeId'],
    ['id', 'createServiceRecord', 'serviceRecordId'],
  ])('returns 404 as the %s of %s', async (fieldName, operationId, resourceKey) => {
    const { method, path } = OPERATIONS.find((operation) => operation.operationId === operationId);
    // A service record with a scanId takes its bike from that scan.
    const body = {
      ...otherUser.createBody(operationId),
      scanId: null,
      [fieldName]: owner[resourceKey],
    };

    const response = await otherUser.api[method](otherUser.resolvePath(path)).send(body);

    expect(response.status).toBe(404);
  });
});

describe("a list holds none of another user's rows", () => {
  it('for GET /scans, even when filtered by their bikeId', async () => {
    const response = await otherUser.api.get('/scans').query({ bikeId: owner.bikeId });

    expect(response.body.items).toEqual([]);
  });

  it('for GET /service-records', async () => {
    const newUser = await createTestUser();

    expect((await newUser.api.get('/service-records')).body).toEqual([]);
  });
});
