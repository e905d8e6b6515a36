import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  analyseScan,
  connectUser,
  createApiClient,
  createTestEmail,
  createTestUser,
  setSystemTime,
  setUpTestServer,
  startSecondProcess,
  submitFakeReceipt,
  TEST_PASSWORD,
  uploadScan,
} from '../../../test/index.js';

const EARLIER_EXPIRY = '2100-01-01T00:00:00.000Z';
const LATER_EXPIRY = '2100-02-01T00:00:00.000Z';

setUpTestServer();

describe('POST /subscription', () => {
  it('returns the user as Pro until the expiry of the receipt', async () => {
    const user = await createTestUser();

    const response = await submitFakeReceipt(user, EARLIER_EXPIRY).expect(200);

    expect(response.body).toMatchObject({
      isPro: true,
      proExpiresAt: EARLIER_EXPIRY,
      usage: { scanLimit: null },
    });
  });

  it('lifts an exhausted quota at once', async () => {
    const user = await createTestUser();
    for (let count = 0; count < 3; count++) await analyseScan(user);
    await uploadScan(user).expect(402);

    await submitFakeReceipt(user, EARLIER_EXPIRY).expect(200);

    await uploadScan(user).expect(202);
  });

  it('ends Pro at the expiry', async () => {
    const user = await createTestUser();
    const expiresAt = new Date(Date.now() + 60 * 60 * 1000);
    await submitFakeReceipt(user, expiresAt.toISOString()).expect(200);

    setSystemTime(expiresAt);

    expect((await user.api.get('/me')).body.isPro).toBe(false);
  });

  it('extends Pro for a renewal of the same purchase', async () => {
    const user = await createTestUser();
    const purchaseId = randomUUID();
    await submitFakeReceipt(user, EARLIER_EXPIRY, purchaseId).expect(200);

    const response = await submitFakeReceipt(user, LATER_EXPIRY, purchaseId).expect(200);

    expect(response.body.proExpiresAt).toBe(LATER_EXPIRY);
  });

  it('does not shorten Pro for an older receipt', async () => {
    const user = await createTestUser();
    const purchaseId = randomUUID();
    await submitFakeReceipt(user, LATER_EXPIRY, purchaseId).expect(200);

    const response = await submitFakeReceipt(user, EARLIER_EXPIRY, purchaseId).expect(200);

    expect(response.body.proExpiresAt).toBe(LATER_EXPIRY);
  });

  it('does not make the user Pro for an expired receipt', async () => {
    const user = await createTestUser();

    const response = await submitFakeReceipt(user, '2020-01-01T00:00:00Z').expect(200);

    expect(response.body.isPro).toBe(false);
  });

  it('returns receipt_invalid for a receipt that the verifier rejects', async () => {
    const user = await createTestUser();

    const response = await user.api.post('/subscription').send({ receipt: 'unknown' }).expect(400);

    expect(response.body.code).toBe('receipt_invalid');
  });

  it("grants nothing for another account's purchase", async () => {
    const [owner, otherUser] = [await createTestUser(), await createTestUser()];
    const purchaseId = randomUUID();
    await submitFakeReceipt(owner, EARLIER_EXPIRY, purchaseId).expect(200);

    const response = await submitFakeReceipt(otherUser, LATER_EXPIRY, purchaseId).expect(409);

    expect(response.body.code).toBe('receipt_in_use');
    expect((await otherUser.api.get('/me')).body.isPro).toBe(false);
  });

  it('unlocks one of 5 accounts that send the same purchase at once', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser()));
    const purchaseId = randomUUID();

    const responses = await Promise.all(
      users.map((user) => submitFakeReceipt(user, EARLIER_EXPIRY, purchaseId)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it('unlocks a new account with the purchase of a deleted one', async () => {
    const [deletedUser, newUser] = [await createTestUser(), await createTestUser()];
    const purchaseId = randomUUID();
    await submitFakeReceipt(deletedUser, EARLIER_EXPIRY, purchaseId).expect(200);
    await deletedUser.api.delete('/account').expect(204);

    const response = await submitFakeReceipt(newUser, EARLIER_EXPIRY, purchaseId).expect(200);

    expect(response.body.isPro).toBe(true);
  });
});

describe('the production entry', () => {
  it('returns billing_unavailable and grants nothing for a fake receipt', async () => {
    const user = connectUser(await createTestUser(), await startSecondProcess());

    const response = await submitFakeReceipt(user, EARLIER_EXPIRY).expect(503);

    expect(response.body.code).toBe('billing_unavailable');
    expect((await user.api.get('/me')).body.isPro).toBe(false);
  });

  it('ignores Pro fields in a sign-up', async () => {
    const { url } = await startSecondProcess();

    const response = await createApiClient(undefined, url)
      .post('/auth/signup')
      .send({
        email: createTestEmail(),
        password: TEST_PASSWORD,
        isPro: true,
        proExpiresAt: EARLIER_EXPIRY,
      })
      .expect(201);

    expect(response.body.user).toMatchObject({ isPro: false, proExpiresAt: null });
  });
});
