import { expect, it } from 'vitest';
import { analyseScan, createTestUser, fakeModel, getScansUsed, setUpTestServer } from '../index.js';

setUpTestServer({ variables: { MODEL_TIMEOUT_MS: '1500' } });

it.each([
  ['never answers', () => undefined],
  ['stalls in the middle of its body', (response) => response.type('json').write('{"choices":')],
])('fails the scan without a charge when the model %s', async (_description, responder) => {
  const user = await createTestUser();
  fakeModel.setResponders('diagnosis', responder);

  const scan = await analyseScan(user);

  expect(scan).toMatchObject({ status: 'failed', errorCode: 'model_unavailable' });
  expect(await getScansUsed(user)).toBe(0);
});
