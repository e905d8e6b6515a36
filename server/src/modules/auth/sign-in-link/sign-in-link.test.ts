import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestEmail,
  createTestUser,
  fakeMailer,
  logIn,
  requestLink,
  requestLinkToken,
  setSystemTime,
  setUpTestServer,
  signInWithLink,
  TEST_PASSWORD,
  testServer,
  verifyLink,
} from '../../../../test/index.js';
import { signInLinks, users } from '../../../db/schema/index.js';

const MINUTE_MS = 60 * 1000;

setUpTestServer();

function openPage(token?: string) {
  return createApiClient()
    .get('/auth/link')
    .query({ token })
    .expect(200)
    .expect('Content-Type', /html/);
}

function listStoredLinks(email: string) {
  return testServer.db.select().from(signInLinks).where(eq(signInLinks.email, email));
}

describe('POST /auth/link', () => {
  it('responds alike for a known and an unknown email', async () => {
    const user = await createTestUser();

    const known = await requestLink(user.email);
    const unknown = await requestLink(createTestEmail());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('creates no account', async () => {
    const email = createTestEmail();

    await requestLinkToken(email);

    expect(await testServer.db.$count(users, eq(users.email, email))).toBe(0);
  });

  it('builds the url from PUBLIC_URL and not from the Host header', async () => {
    await requestLink(createTestEmail()).set('Host', 'other.example.com').expect(202);

    expect(fakeMailer.signInLinks[0].url).toMatch(/^https:\/\/api\.wearline\.test\/auth\/link\?/);
  });

  it.each(['rider', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'returns a field error for the email %j',
    async (email) => {
      const response = await requestLink(email).expect(400);

      expect(response.body.fieldErrors).toHaveProperty('email');
    },
  );

  it('returns 429 for the sixth link to one email, whatever its case', async () => {
    const email = createTestEmail();
    for (let count = 0; count < 5; count++) await requestLink(email).expect(202);

    const response = await requestLink(email.toUpperCase()).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('keeps the token out of the database and the log', async () => {
    const email = createTestEmail();

    const token = await requestLinkToken(email);
    await openPage(token);

    expect(JSON.stringify([await listStoredLinks(email), testServer.logLines])).not.toContain(
      token,
    );
  });

  it('deletes the links that expired more than a day ago', async () => {
    const email = createTestEmail();
    await requestLinkToken(email);
    setSystemTime(Date.now() + 25 * 60 * MINUTE_MS);

    await requestLinkToken(createTestEmail());

    expect(await listStoredLinks(email)).toEqual([]);
  });
});

describe('GET /auth/link', () => {
  it('links to the app with the token', async () => {
    const token = await requestLinkToken(createTestEmail());

    const page = await openPage(token);

    expect(page.text).toContain(`href="wearline://sign-in?token=${token}"`);
  });

  it('does not consume the token when opened twice', async () => {
    const token = await requestLinkToken(createTestEmail());

    await openPage(token);
    await openPage(token);

    await verifyLink(token).expect(200);
  });

  it('forbids caching', async () => {
    const page = await openPage(await requestLinkToken(createTestEmail()));

    expect(page.headers['cache-control']).toBe('no-store');
  });

  it('says that a used link was used', async () => {
    const token = await requestLinkToken(createTestEmail());
    await verifyLink(token).expect(200);

    expect((await openPage(token)).text).toContain('This link was already used');
  });

  it('says that an expired link has expired', async () => {
    const token = await requestLinkToken(createTestEmail());
    setSystemTime(Date.now() + 15 * MINUTE_MS);

    expect((await openPage(token)).text).toContain('This link has expired');
  });

  it('shows a page when the token is missing', async () => {
    expect((await openPage()).text).toContain('This link doesn’t work');
  });

  it('does not repeat an unknown token in the page', async () => {
    const page = await openPage('"><b>unknown-token</b>');

    expect(page.text).not.toContain('unknown-token');
  });
});

describe('POST /auth/link/verify', () => {
  it('creates an account without a password for a new email', async () => {
    const email = createTestEmail();

    const { api } = await signInWithLink(email);

    expect((await api.get('/me')).body).toMatchObject({ email, hasPassword: false });
  });

  it('signs in to the existing account for an email typed with capitals and spaces', async () => {
    const user = await createTestUser();

    const signIn = await signInWithLink(` ${user.email.toUpperCase()} `);

    expect(signIn.user.id).toBe(user.id);
  });

  it('returns link_used the second time', async () => {
    const token = await requestLinkToken(createTestEmail());
    await verifyLink(token).expect(200);

    const response = await verifyLink(token).expect(400);

    expect(response.body.code).toBe('link_used');
  });

  it('accepts one of 10 simultaneous requests', async () => {
    const token = await requestLinkToken(createTestEmail());

    const responses = await Promise.all(Array.from({ length: 10 }, () => verifyLink(token)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  it('accepts a link after 14 minutes', async () => {
    const token = await requestLinkToken(createTestEmail());
    setSystemTime(Date.now() + 14 * MINUTE_MS);

    await verifyLink(token).expect(200);
  });

  it('returns link_expired after 15 minutes', async () => {
    const token = await requestLinkToken(createTestEmail());
    setSystemTime(Date.now() + 15 * MINUTE_MS);

    const response = await verifyLink(token).expect(400);

    expect(response.body.code).toBe('link_expired');
  });

  it('returns link_invalid for an unknown token', async () => {
    const response = await verifyLink('unknown').expect(400);

    expect(response.body.code).toBe('link_invalid');
  });

  it('revokes the password at the first link sign-in', async () => {
    const { email } = await createTestUser();

    const signIn = await signInWithLink(email);

    expect(signIn).toMatchObject({ passwordRevoked: true, user: { hasPassword: false } });
    await logIn(email).expect(401);
  });

  it('revokes the other sessions at the first link sign-in', async () => {
    const user = await createTestUser();

    await signInWithLink(user.email);

    await user.api.get('/me').expect(401);
  });

  it('revokes nothing at a later link sign-in', async () => {
    const email = createTestEmail();
    const firstSignIn = await signInWithLink(email);
    await firstSignIn.api.put('/account/password').send({ newPassword: TEST_PASSWORD }).expect(204);

    const secondSignIn = await signInWithLink(email);

    expect(secondSignIn).toMatchObject({ passwordRevoked: false, user: { hasPassword: true } });
    await firstSignIn.api.get('/me').expect(200);
  });
});
