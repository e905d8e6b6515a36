import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  createScanWithGuide,
  createTestUser,
  fakeModel,
  getScan,
  getScansUsed,
  respondWithReply,
  respondWithStatus,
  setUpTestServer,
  startScan,
  testServer,
  updateFirstStep,
  waitForJobs,
} from '../../../test/index.js';

setUpTestServer();

const EARLIER_TIME = '2026-03-01T10:00:00.000Z';
const LATER_TIME = '2026-03-01T10:00:00.001Z';

/** A supertest request is sent only when then() is called. */
function startGeneration(user, scanId: string) {
  return user.api.post(`/scans/${scanId}/guide`).then((response) => response);
}

describe('POST /scans/:id/guide', () => {
  it('returns version 2 with no completed step', async () => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user);
    await updateFirstStep(user, guide).expect(200);

    const response = await user.api.post(`/scans/${id}/guide`).expect(200);

    expect(response.body.version).toBe(2);
    expect(response.body.steps.map((step) => step.done)).toEqual(Array(6).fill(false));
  });

  it('works without using quota when the quota is exhausted', async () => {
    const user = await createTestUser();
    const [scan] = await Promise.all([1, 2, 3].map(() => createScanWithGuide(user)));

    await user.api.post(`/scans/${scan.id}/guide`).expect(200);

    expect(await getScansUsed(user)).toBe(3);
  });

  it.each([
    ['HTTP 500', respondWithStatus(500)],
    ['HTTP 401', respondWithStatus(401)],
    ['an invented torque', respondWithReply({ summary: 'Tighten it to forty newton metres.' })],
  ])('returns 503 and keeps the guide and its progress on %s', async (_name, responder) => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user);
    const { body: guideWithProgress } = await updateFirstStep(user, guide).expect(200);
    fakeModel.setResponders('guide', responder);

    const response = await user.api.post(`/scans/${id}/guide`).expect(503);

    expect(response.body.code).toBe('model_unavailable');
    expect((await getScan(user, id)).guide).toEqual(guideWithProgress);
  });

  it('stores one of two simultaneous regenerations and refuses the other', async () => {
    const user = await createTestUser();
    const { id } = await createScanWithGuide(user);
    fakeModel.pause('guide');
    const generations = [startGeneration(user, id), startGeneration(user, id)];
    await fakeModel.waitForRequests('guide', 3);

    fakeModel.resume('guide');
    const responses = await Promise.all(generations);

    const [success, conflict] = responses.toSorted((first, second) => first.status - second.status);
    expect(conflict.body.code).toBe('guide_conflict');
    expect(success.body.version).toBe(2);
    expect((await getScan(user, id)).guide).toEqual(success.body);
  });

  it.each([
    ['replies', respondWithReply()],
    ['fails', respondWithStatus(500)],
  ])(
    'returns version 1 when it overlaps the guide job and the model %s',
    async (_name, responder) => {
      const user = await createTestUser();
      fakeModel.setResponders('guide', responder);
      fakeModel.pause('guide');
      const { id } = await analyseScan(user);
      const generation = startGeneration(user, id);
      await fakeModel.waitForRequests('guide', 2);

      fakeModel.resume('guide');
      const response = await generation;
      await waitForJobs();

      expect(response.body.version).toBe(1);
      expect((await getScan(user, id)).guide).toEqual(response.body);
    },
  );

  it('returns 404 when the scan is deleted meanwhile', async () => {
    const user = await createTestUser();
    const { id } = await createScanWithGuide(user);
    fakeModel.pause('guide');
    const generation = startGeneration(user, id);
    await fakeModel.waitForRequests('guide', 2);

    await user.api.delete(`/scans/${id}`).expect(204);
    fakeModel.resume('guide');

    expect((await generation).status).toBe(404);
  });

  it('returns 409 for a scan that is still analysing', async () => {
    const user = await createTestUser();
    fakeModel.pause('diagnosis');
    const scanId = await startScan(user);

    const response = await user.api.post(`/scans/${scanId}/guide`).expect(409);

    expect(response.body.code).toBe('scan_not_done');
  });

  it('returns 429 after 120 model requests in an hour', async () => {
    const user = await createTestUser();
    const { id } = await createScanWithGuide(user);
    for (let requestCount = 1; requestCount < 120; requestCount++) {
      await testServer.rateLimiters.modelRequests.consume(user.id);
    }

    const response = await user.api.post(`/scans/${id}/guide`).expect(429);

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('PATCH /guides/:id/steps', () => {
  it('stores the completion of only the listed step', async () => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user);

    await updateFirstStep(user, guide, { updatedAt: EARLIER_TIME }).expect(200);

    const [firstStep, ...otherSteps] = (await getScan(user, id)).guide.steps;
    expect(firstStep).toMatchObject({ done: true, updatedAt: EARLIER_TIME });
    expect(otherSteps).toEqual(guide.steps.slice(1));
  });

  it('applies a newer change over an older one', async () => {
    const user = await createTestUser();
    const { guide } = await createScanWithGuide(user);
    await updateFirstStep(user, guide, { done: true, updatedAt: EARLIER_TIME }).expect(200);

    const response = await updateFirstStep(user, guide, { done: false, updatedAt: LATER_TIME });

    expect(response.body.steps[0]).toMatchObject({ done: false, updatedAt: LATER_TIME });
  });

  it('ignores an older change that arrives after a newer one', async () => {
    const user = await createTestUser();
    const { guide } = await createScanWithGuide(user);
    await updateFirstStep(user, guide, { done: false, updatedAt: LATER_TIME }).expect(200);

    const response = await updateFirstStep(user, guide, { done: true, updatedAt: EARLIER_TIME });

    expect(response.body.steps[0]).toMatchObject({ done: false, updatedAt: LATER_TIME });
  });

  it('does not let a future updatedAt block later changes', async () => {
    const user = await createTestUser();
    const { guide } = await createScanWithGuide(user);
    await updateFirstStep(user, guide, { done: true, updatedAt: '2200-01-01T00:00:00Z' }).expect(
      200,
    );

    const response = await updateFirstStep(user, guide, { done: false });

    expect(response.body.steps[0].done).toBe(false);
  });

  it('increases updatedAt of the scan', async () => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user);
    const { updatedAt } = await getScan(user, id);

    await updateFirstStep(user, guide).expect(200);

    expect(Date.parse((await getScan(user, id)).updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  it('ignores an unknown step id', async () => {
    const user = await createTestUser();
    const { guide } = await createScanWithGuide(user);

    const response = await updateFirstStep(user, guide, { id: randomUUID() }).expect(200);

    expect(response.body).toEqual(guide);
  });

  it("does not change a step of another user's guide", async () => {
    const [user, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    const { guide } = await createScanWithGuide(user);
    const otherScan = await createScanWithGuide(otherUser);

    await updateFirstStep(user, guide, { id: otherScan.guide.steps[0].id }).expect(200);

    expect((await getScan(otherUser, otherScan.id)).guide).toEqual(otherScan.guide);
  });

  it('returns 404 for a replaced guide', async () => {
    const user = await createTestUser();
    const { id, guide } = await createScanWithGuide(user);
    await user.api.post(`/scans/${id}/guide`).expect(200);

    await updateFirstStep(user, guide).expect(404);
  });
});
