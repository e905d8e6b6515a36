import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestUser,
  fakeModel,
  getScansUsed,
  setUpTestServer,
  type TestUser,
  waitForJobs,
} from '../../../test/index.js';

setUpTestServer();

const WORN_ROTOR = {
  component: 'rotor_front',
  measuredValue: 1.45,
  nominalValue: 1.8,
  limitValue: 1.5,
};
const CHAIN_AT_LIMIT = { component: 'chain', measuredValue: 0.5, nominalValue: 0, limitValue: 0.5 };
const PADS_AT_LIMIT = {
  component: 'brake_pads',
  wheelPosition: 'rear',
  measuredValue: 3,
  nominalValue: 4,
  limitValue: 3,
};

function postMeasurement(user: TestUser, fields: object = {}) {
  const identity = { id: randomUUID(), bikeId: user.bikeId, createdAt: new Date().toISOString() };
  return user.api.post('/scans/measurements').send({ ...identity, ...WORN_ROTOR, ...fields });
}

describe('POST /scans/measurements', () => {
  it('returns an unsafe done scan with its guide for a rotor below its limit', async () => {
    const user = await createTestUser();

    const response = await postMeasurement(user).expect(201);

    expect(response.body).toMatchObject({
      ...WORN_ROTOR,
      kind: 'measurement',
      status: 'done',
      wearScore: 82,
      wearLevel: 'danger',
      safetyRisk: 'unsafe',
      modelName: null,
      guide: { procedureId: 'replace_rotor', isPersonalised: false, version: 1 },
    });
  });

  it.each([
    [CHAIN_AT_LIMIT, 'caution', 'replace_chain'],
    [PADS_AT_LIMIT, 'unsafe', 'replace_disc_pads'],
    [{ ...WORN_ROTOR, measuredValue: 1.5 }, 'unsafe', 'replace_rotor'],
  ])('asks for replacement at the limit of $component', async (values, safetyRisk, procedureId) => {
    const user = await createTestUser();

    const response = await postMeasurement(user, values).expect(201);

    expect(response.body).toMatchObject({
      wearScore: 70,
      safetyRisk,
      highestUrgency: 'replace_now',
      guide: { procedureId },
    });
  });

  it.each([
    [1.75, 'good', 'keep_riding'],
    [1.51, 'watch', 'monitor'],
  ])(
    'reports a rotor of %d mm as %s and safe',
    async (measuredValue, wearLevel, highestUrgency) => {
      const user = await createTestUser();

      const response = await postMeasurement(user, { measuredValue }).expect(201);

      expect(response.body).toMatchObject({ wearLevel, highestUrgency, safetyRisk: 'safe' });
    },
  );

  it('states the values in the issue without floating-point noise', async () => {
    const user = await createTestUser();

    const response = await postMeasurement(user, { ...CHAIN_AT_LIMIT, measuredValue: 0.1 + 0.2 });

    expect(response.body.issues[0].explanation).toBe(
      'You measured 0.3% stretch. The limit for this chain is 0.5%.',
    );
  });

  it('gives a rim-brake bike the rim pad guide', async () => {
    const user = await createTestUser({ bike: { brakeType: 'rim' } });

    const response = await postMeasurement(user, PADS_AT_LIMIT).expect(201);

    expect(response.body.guide.procedureId).toBe('replace_rim_pads');
  });

  it('calls no model', async () => {
    const user = await createTestUser();

    await postMeasurement(user).expect(201);
    await waitForJobs();

    expect([...fakeModel.getRequests('diagnosis'), ...fakeModel.getRequests('guide')]).toEqual([]);
  });

  it('works without using quota when the quota is exhausted', async () => {
    const user = await createTestUser();
    await Promise.all([1, 2, 3].map(() => analyseScan(user)));

    await postMeasurement(user).expect(201);

    expect(await getScansUsed(user)).toBe(3);
  });

  it('returns the same scan for simultaneous requests with one id', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2].map(() => postMeasurement(user, { id }).expect(201)),
    );

    expect(responses[1].body).toEqual(responses[0].body);
  });

  it.each([
    [
      { measuredValue: 18 },
      'measuredValue',
      'Must be between 0.5 and 3.5 mm for rotor_front, received 18',
    ],
    [{ limitValue: 1.8 }, 'limitValue', 'Must be less than nominalValue 1.8, received 1.8'],
    [
      { ...CHAIN_AT_LIMIT, measuredValue: -0.1 },
      'measuredValue',
      'Must be between 0 and 3% for chain, received -0.1',
    ],
    [
      { ...CHAIN_AT_LIMIT, nominalValue: 0.5 },
      'nominalValue',
      'Must be 0% for chain, received 0.5',
    ],
    [
      { ...PADS_AT_LIMIT, wheelPosition: null },
      'wheelPosition',
      'Required when component is brake_pads',
    ],
  ])('refuses %j with the reason', async (fields, fieldName, message) => {
    const user = await createTestUser();

    const response = await postMeasurement(user, fields).expect(400);

    expect(response.body.fieldErrors).toEqual({ [fieldName]: message });
  });

  it('refuses a component that cannot be measured', async () => {
    const user = await createTestUser();

    const response = await postMeasurement(user, { component: 'cassette' }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('component');
  });
});
