import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/index.js';
import { setUpTestServer, TEST_PHOTO, testServer, uploadScan } from '../index.js';
import { createUserWithResources, OPERATIONS } from '../operations.js';
import { TEST_SOUNDS } from '../test-sounds.js';

const SEED = 20_270_110;
const RUNS_PER_OPERATION = 60;

const textArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '🚲'.repeat(40),
    "'; --",
    '%',
    '__proto__',
    'x'.repeat(5000),
    '1e999',
    '-1',
    '00000000-0000-0000-0000-000000000000',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2024-02-30T00:00:00Z',
    Buffer.from('0000-01-01T00:00:00Z \0').toString('base64url'),
  ),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);

const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(
    null,
    undefined,
    true,
    '\ud800',
    0,
    -1,
    2 ** 31,
    2 ** 63,
    Number.MAX_VALUE,
    Number.MIN_VALUE,
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

setUpTestServer();

let user;

beforeEach(async () => {
  user = await createUserWithResources();
});

/** Returns a copy of a valid body with one value, at any depth, replaced. */
function replaceValue(body: object, keyIndex: number, value: unknown) {
  const keys = Object.keys(body);
  const key = keys[keyIndex % keys.length];
  const isNested = Array.isArray(body[key]);
  return { ...body, [key]: isNested ? [replaceValue(body[key][0], keyIndex, value)] : value };
}

async function expectNoInternalError(arbitrary, sendRequest) {
  await fc.assert(
    fc.asyncProperty(fc.nat(), arbitrary, async (keyIndex, value) => {
      // A 429 would hide the handler from the remaining runs.
      await testServer.db.delete(rateLimits);
      const response = await sendRequest(keyIndex, value);
      expect(response.status).not.toBe(500);
    }),
    { seed: SEED, numRuns: RUNS_PER_OPERATION },
  );
}

it.each(OPERATIONS.filter(({ hasJsonBody }) => hasJsonBody))(
  '$name returns no 500 for any field value',
  async ({ method, path, operationId }) => {
    await expectNoInternalError(valueArbitrary, (keyIndex, value) =>
      user.api[method](user.resolvePath(path)).send(
        replaceValue(user.createBody(operationId), keyIndex, value),
      ),
    );
  },
);

it.each(OPERATIONS.filter(({ queryNames }) => queryNames.length > 0))(
  '$name returns no 500 for any query value',
  async ({ method, path, queryNames }) => {
    await expectNoInternalError(textArbitrary, (keyIndex, value) =>
      user.api[method](path).query({
        [queryNames[keyIndex % queryNames.length]]: value.slice(0, 1000),
      }),
    );
  },
);

it('returns no 500 for any id in a path', async () => {
  const operations = OPERATIONS.filter(({ path }) => path.includes('{id}'));

  await expectNoInternalError(textArbitrary, (keyIndex, value) => {
    const { method, path, operationId } = operations[keyIndex % operations.length];
    return user.api[method](path.replace('{id}', encodeURIComponent(value))).send(
      user.createBody(operationId),
    );
  });
});

it('POST /scans returns no 500 for any field value', async () => {
  const fieldNames = [
    'id',
    'bikeId',
    'kind',
    'component',
    'wheelPosition',
    'createdAt',
    'note',
    'noiseCondition',
    'note[0]',
  ];

  await expectNoInternalError(textArbitrary, (keyIndex, value) =>
    uploadScan(user, { [fieldNames[keyIndex % fieldNames.length]]: value }),
  );
});

it('POST /scans returns no 500 for a JPEG with any byte changed', async () => {
  await expectNoInternalError(fc.nat(255), (byteIndex, byte) => {
    const media = Buffer.from(TEST_PHOTO);
    media[byteIndex % media.length] = byte;
    return uploadScan(user, { media });
  });
});

it('POST /scans returns no 500 for an m4a file with any header byte changed', async () => {
  await expectNoInternalError(fc.nat(255), (byteIndex, byte) => {
    const media = Buffer.from(TEST_SOUNDS.quietRoom);
    media[byteIndex % media.indexOf('mdat')] = byte;
    return uploadScan(user, { kind: 'audio', component: 'brakes', media });
  });
});
