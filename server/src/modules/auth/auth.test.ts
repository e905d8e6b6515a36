import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestEmail,
  createTestUser,
  logIn,
  setSystemTime,
  setUpTestServer,
  signUp,
  testServer,
} from '../../../test/index.js';
import { sessions, users } from '../../db/schema/index.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

setUpTestServer({ variables: { TRUST_PROXY: '1' } });

async function failLogins(email: string, attemptCount: number) {
  await Promise.all(
    Array.from({ length: attemptCount }, () => logIn(email, 'incorrect').expect(401)),
  );
}

describe('POST /auth/signup', () => {
  it('returns a free user with no scans used', async () => {
    const response = await signUp(createTestEmail()).expect(201);

    expect(response.body.user).toMatchObject({
      isPro: false,
      hasPassword: true,
      usage: { scansUsed: 0, scanLimit: 3 },
    });
  });

  it('returns email_taken for the same address in another case', async () => {
    const user = await createTestUser();

    const response = await signUp(user.email.toUpperCase()).expect(409);

    expect(response.body.code).toBe('email_taken');
  });

  it('returns a field error for a malformed email', async () => {
    const response = await signUp('rider@').expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['email']);
  });

  it('returns a field error for a password of 7 characters', async () => {
    const response = await signUp(createTestEmail(), '1234567').expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['password']);
  });

  it('stores the password as an Argon2id hash', async () => {
    const user = await createTestUser();

    const [userRow] = await testServer.db.select().from(users).where(eq(users.id, user.id));

    expect(userRow.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const user = await createTestUser();

    const sessionRows = await testServer.db.select().from(sessions);

    expect(JSON.stringify(sessionRows)).not.toContain(user.token);
  });
});

describe('POST /auth/login', () => {
  it('returns a token that authenticates the user', async () => {
    const user = await createTestUser();

    const login = await logIn(user.email).expect(200);

    const response = await createApiClient(login.body.token).get('/me');
    expect(response.body.id).toBe(user.id);
  });

  it('ignores the case of email and the spaces around it', async () => {
    const user = await createTestUser();

    const response = await logIn(` ${user.email.toUpperCase()} `);

    expect(response.status).toBe(200);
  });

  it('accepts the password in another Unicode normalisation form', async () => {
    const email = createTestEmail();
    await signUp(email, 'vélo électrique'.normalize('NFC'));

    const response = await logIn(email, 'vélo électrique'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('returns the same error for an incorrect password and an unknown email', async () => {
    const user = await createTestUser();

    const incorrectPasswordResponse = await logIn(user.email, 'incorrect').expect(401);
    const unknownEmailResponse = await logIn(createTestEmail()).expect(401);

    expect(incorrectPasswordResponse.body).toEqual(unknownEmailResponse.body);
  });

  it('returns 429 with Retry-After after 10 failures, even for the correct password', async () => {
    const user = await createTestUser();
    await failLogins(user.email, 10);

    const response = await logIn(user.email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('accepts the correct password 15 minutes after 10 failures', async () => {
    const user = await createTestUser();
    await failLogins(user.email, 10);

    setSystemTime(Date.now() + 15 * MINUTE_MS);

    expect((await logIn(user.email)).status).toBe(200);
  });

  it('counts failures per client address', async () => {
    const user = await createTestUser();
    await failLogins(user.email, 10);

    const response = await logIn(user.email).set('X-Forwarded-For', '203.0.113.7');

    expect(response.status).toBe(200);
  });

  it('resets the failure count after a successful login', async () => {
    const user = await createTestUser();
    await failLogins(user.email, 9);
    await logIn(user.email).expect(200);

    const response = await logIn(user.email, 'incorrect');

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the session', async () => {
    const user = await createTestUser();

    await user.api.post('/auth/logout').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createTestUser();
    const login = await logIn(user.email);

    await createApiClient(login.body.token).post('/auth/logout').expect(204);

    expect((await user.api.get('/me')).status).toBe(200);
  });
});

describe('session expiry', () => {
  it('returns 401 after 90 idle days', async () => {
    const user = await createTestUser();

    setSystemTime(Date.now() + 91 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('counts idle days from the last request', async () => {
    const user = await createTestUser();
    setSystemTime(Date.now() + 89 * DAY_MS);
    await user.api.get('/me').expect(200);

    setSystemTime(Date.now() + 89 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(200);
  });
});
