import { randomUUID } from 'node:crypto';
import { PLAUSIBLE_RANGES } from '@/utils/measurementLimits';
import { expect, test } from './support/fixtures';

const STEP = 0.001;

const PARTS = [
  { part: 'chain', component: 'chain' },
  { part: 'brake_pads', component: 'brake_pads', wheelPosition: 'front' },
  { part: 'rotor', component: 'rotor_front' },
] as const;

for (const { part, ...partFields } of PARTS) {
  test(`the API accepts exactly the app's ranges for ${part}`, async ({ api, request }) => {
    const account = await api.createAccount();
    const bike = await api.createBike(account);
    const ranges = PLAUSIBLE_RANGES[part];

    async function postMeasurement(field: string, value: number) {
      const response = await request.post(`${api.url}/scans/measurements`, {
        headers: { Authorization: `Bearer ${account.token}` },
        data: {
          ...partFields,
          id: randomUUID(),
          bikeId: bike.id,
          createdAt: new Date().toISOString(),
          // The largest nominalValue and the smallest limitValue suit any value of the other.
          measuredValue: ranges.measuredValue[0],
          nominalValue: ranges.nominalValue[1],
          limitValue: ranges.limitValue[0],
          [field]: value,
        },
      });
      return response.status();
    }

    for (const [field, [min, max]] of Object.entries(ranges)) {
      const statuses = await Promise.all(
        [min - STEP, min, max, max + STEP].map((value) => postMeasurement(field, value)),
      );
      expect(statuses, field).toEqual([400, 201, 201, 400]);
    }
  });
}
