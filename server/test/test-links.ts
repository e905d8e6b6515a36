import { fakeMailer } from './test-server.js';
import { createApiClient } from './test-user.js';

export function requestLink(email: string) {
  return createApiClient().post('/auth/link').send({ email });
}

/** Requests a link, and returns the token that the fake mailer received. */
export async function requestLinkToken(email: string): Promise<string> {
  await requestLink(email).expect(202);
  return fakeMailer.signInLinks[0].token;
}

export function verifyLink(token: string) {
  return createApiClient().post('/auth/link/verify').send({ token });
}

/** Returns the LinkAuthResponse, and an `api` that sends its token. */
export async function signInWithLink(email: string) {
  const response = await verifyLink(await requestLinkToken(email)).expect(200);
  return { ...response.body, api: createApiClient(response.body.token) };
}
