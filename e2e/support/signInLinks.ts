import type { TestApi } from './testApi';

/** The deep link's path for the newest sign-in link that was mailed to `email`. */
export async function fetchSignInPath(api: TestApi, email: string) {
  const links: { email: string; token: string }[] = await api.send(
    null,
    'GET',
    '/dev/sign-in-links',
  );
  return `/sign-in?token=${links.find((link) => link.email === email)?.token}`;
}

export async function requestSignInPath(api: TestApi, email: string) {
  await api.send(null, 'POST', '/auth/link', { data: { email } });
  return fetchSignInPath(api, email);
}
