import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import {
  analyseScan,
  createApiClient,
  createTestUser,
  fakeModel,
  setUpTestServer,
  TEST_PASSWORD,
  testServer,
  waitUntil,
} from '../index.js';

const MODEL_API_KEY = 'secret-model-key';

setUpTestServer({ variables: { MODEL_API_KEY } });

/** Returns the whole log once it contains the text. */
function waitForLog(text: string) {
  return waitUntil(() => {
    const log = testServer.logLines.join('');
    return log.includes(text) && log;
  });
}

it('logs a request without its password or Bearer token', async () => {
  const user = await createTestUser();

  const log = await waitForLog('"path":"/bikes"');

  expect(log).not.toContain(TEST_PASSWORD);
  expect(log).not.toContain(user.token);
});

it('logs a request without its query string', async () => {
  await createApiClient().get('/auth/link').query({ token: 'secret-link-token' });

  expect(await waitForLog('"path":"/auth/link"')).not.toContain('secret-link-token');
});

it('logs a request with malformed JSON without its body', async () => {
  await createApiClient().post('/auth/login').type('json').send('{"password": secret}');

  expect(await waitForLog('"path":"/auth/login"')).not.toContain('secret');
});

it('logs a failed query without its parameters', async () => {
  await testServer.db.execute(
    sql`alter table users add constraint no_rows check (false) not valid`,
  );
  onTestFinished(async () => {
    await testServer.db.execute(sql`alter table users drop constraint no_rows`);
  });

  await createApiClient()
    .post('/auth/signup')
    .send({ email: 'secret@example.com', password: TEST_PASSWORD })
    .expect(500);

  expect(await waitForLog('no_rows')).not.toMatch(/secret@example|\$argon2/);
});

it("logs a model failure without the response's echo of the key and the photo", async () => {
  const user = await createTestUser();
  fakeModel.setResponders('diagnosis', (response, { imageUrl }) =>
    response.status(400).json({ error: { message: `${MODEL_API_KEY} ${imageUrl}` } }),
  );

  await analyseScan(user);

  expect(await waitForLog('HTTP 400')).not.toMatch(/secret-model-key|base64/);
});
