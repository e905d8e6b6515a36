import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestEmail,
  createTestUser,
  logIn,
  setSystemTime,
  setUpTestServer,
  signInWithLink,
  TEST_PASSWORD,
} from '../../../test/index.js';

const NEW_PASSWORD = 'a different password';

setUpTestServer();

function setPassword({ api }, currentPassword?: string, newPassword = NEW_PASSWORD) {
  return api.put('/account/password').send({ currentPassword, newPassword });
}

describe('PUT /account/password', () => {
  it('replaces the password', async () => {
    const user = await createTestUser();

    await setPassword(user, TEST_PASSWORD).expect(204);

    await logIn(user.email, NEW_PASSWORD).expect(200);
    await logIn(user.email, TEST_PASSWORD).expect(401);
  });

  it('revokes every session except its own', async () => {
    const user = await createTestUser();
    const otherLogin = await logIn(user.email, TEST_PASSWORD).expect(200);

    await setPassword(user, TEST_PASSWORD).expect(204);

    await user.api.get('/me').expect(200);
    await createApiClient(otherLogin.body.token).get('/me').expect(401);
  });

  it('accepts one of two simultaneous changes from different sessions', async () => {
    const user = await createTestUser();
    const otherLogin = await logIn(user.email, TEST_PASSWORD).expect(200);

    const responses = await Promise.all([
      setPassword(user, TEST_PASSWORD, 'first password'),
      setPassword(
        { api: createApiClient(otherLogin.body.token) },
        TEST_PASSWORD,
        'second password',
      ),
    ]);

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });

  it('returns 403 and keeps the password when currentPassword is wrong', async () => {
    const user = await createTestUser();

    const response = await setPassword(user, 'wrong password').expect(403);

    expect(response.body.code).toBe('wrong_password');
    await logIn(user.email, TEST_PASSWORD).expect(200);
  });

  it('returns 429 after 10 wrong passwords, even for the correct one', async () => {
    const user = await createTestUser();
    for (let count = 0; count < 10; count++) await setPassword(user, 'wrong password').expect(403);

    await setPassword(user, TEST_PASSWORD).expect(429);
  });

  it('returns a field error for a newPassword of 7 characters', async () => {
    const user = await createTestUser();

    const response = await setPassword(user, TEST_PASSWORD, '1234567').expect(400);

    expect(response.body.fieldErrors).toHaveProperty('newPassword');
  });

  it('requires currentPassword from a session that began with a password', async () => {
    const user = await createTestUser();

    const response = await setPassword(user).expect(403);

    expect(response.body.code).toBe('reauthentication_required');
  });

  it('replaces a forgotten password after a link sign-in', async () => {
    const email = createTestEmail();
    await setPassword(await signInWithLink(email), undefined, 'forgotten password').expect(204);

    await setPassword(await signInWithLink(email)).expect(204);

    await logIn(email, NEW_PASSWORD).expect(200);
  });

  it('requires reauthentication 16 minutes after a link sign-in', async () => {
    const signIn = await signInWithLink(createTestEmail());
    setSystemTime(Date.now() + 16 * 60 * 1000);

    const response = await setPassword(signIn).expect(403);

    expect(response.body.code).toBe('reauthentication_required');
  });
});
