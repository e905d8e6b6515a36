import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createTestUser,
  fakeModel,
  getScansUsed,
  respondWithContent,
  respondWithReply,
  respondWithStatus,
  setUpTestServer,
  startScan,
  testServer,
  waitForAnalysis,
  waitForJobs,
  waitUntil,
} from '../index.js';

const VALID_REPLY_JSON = JSON.stringify({
  recognised: true,
  unrecognisedReason: null,
  issues: [{ title: 'Rust', explanation: 'The plates are orange.', confidence: 'high' }],
  wearScore: 45,
  safetyRisk: 'safe',
  safetySummary: 'The links are intact.',
  actionItems: [{ text: 'Clean the chain.', urgency: 'service_soon' }],
  procedureId: null,
});

setUpTestServer();

describe('a model that fails on every attempt', () => {
  it.each([
    ['answers 401', respondWithStatus(401), 'model_unavailable', 1],
    ['answers 402', respondWithStatus(402), 'model_unavailable', 1],
    ['answers 429', respondWithStatus(429), 'model_unavailable', 2],
    ['answers 500', respondWithStatus(500), 'model_unavailable', 2],
    ['drops the connection', (response) => response.destroy(), 'model_unavailable', 2],
    ['returns HTML', (response) => response.send('<h1>Proxy</h1>'), 'invalid_model_response', 2],
    [
      'returns no choices',
      (response) => response.json({ choices: [] }),
      'invalid_model_response',
      2,
    ],
    ['refuses', respondWithContent(null), 'invalid_model_response', 2],
    [
      'truncates its reply',
      respondWithContent(VALID_REPLY_JSON.slice(0, 150)),
      'invalid_model_response',
      2,
    ],
    ['returns prose', respondWithContent('The chain looks fine.'), 'invalid_model_response', 2],
    ['returns no issues', respondWithReply({ issues: [] }), 'invalid_model_response', 2],
    ['returns no action items', respondWithReply({ actionItems: [] }), 'invalid_model_response', 2],
    ['returns a score of 140', respondWithReply({ wearScore: 140 }), 'invalid_model_response', 2],
  ])(
    'fails the scan without a charge when it %s',
    async (_description, responder, errorCode, expectedAttemptCount) => {
      const user = await createTestUser();
      fakeModel.setResponders('diagnosis', responder);

      const scan = await analyseScan(user);

      expect(scan).toMatchObject({ status: 'failed', errorCode, wearScore: null });
      expect(fakeModel.getRequests('diagnosis')).toHaveLength(expectedAttemptCount);
      expect(await getScansUsed(user)).toBe(0);
    },
  );

  it('leaves a scan that can be retried', async () => {
    const user = await createTestUser();
    fakeModel.setResponders('diagnosis', respondWithStatus(401), respondWithReply());
    const failedScan = await analyseScan(user);

    await user.api.post(`/scans/${failedScan.id}/retry`).expect(202);

    expect((await waitForAnalysis(user, failedScan.id)).status).toBe('done');
  });

  it.each([401, 402])('gives a regeneration 503, not its own %i', async (status) => {
    const user = await createTestUser();
    const scanId = await startScan(user);
    await waitForJobs();
    fakeModel.setResponders('guide', respondWithStatus(status));

    const response = await user.api.post(`/scans/${scanId}/guide`);

    expect(response.status).toBe(503);
  });
});

describe('a model that fails once', () => {
  it('completes the scan on the second attempt', async () => {
    const user = await createTestUser();
    fakeModel.setResponders('diagnosis', respondWithStatus(503), respondWithReply());

    expect((await analyseScan(user)).status).toBe('done');
  });

  it('gets its second attempt after Retry-After', async () => {
    const user = await createTestUser();
    fakeModel.setResponders(
      'diagnosis',
      (response) => response.set('Retry-After', '3').sendStatus(429),
      respondWithReply(),
    );

    await startScan(user);

    const delaySec = await waitUntil(async () => {
      const { rows } = await testServer.db.$client.query(
        'select extract(epoch from start_after - created_on)::int as delay_sec from pgboss.job where retry_limit = 0',
      );
      return rows[0]?.delay_sec;
    });
    expect(delaySec).toBe(3);
  });
});

describe('a valid reply with extra content', () => {
  it.each([
    ['a code fence', `Here it is:\n\`\`\`json\n${VALID_REPLY_JSON}\n\`\`\``],
    ['reasoning with braces', `<think>Perhaps {rust}?</think>${VALID_REPLY_JSON}`],
    ['a NUL character', VALID_REPLY_JSON.replace('Rust', 'Ru\\u0000st')],
  ])('is accepted with %s', async (_description, content) => {
    const user = await createTestUser();
    fakeModel.setResponders('diagnosis', respondWithContent(content));

    expect(await analyseScan(user)).toMatchObject({ status: 'done', headline: 'Rust' });
  });
});
