// The prefix varies: wearline:// in a release, exp://<host>/--/ in Expo Go.
const SIGN_IN_LINK_PATTERN = /\/sign-in\/?\?(?:[^#]*&)?token=([^&#]+)/;

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;

/** Null when `url` is not a sign-in link. */
export function getSignInToken(url: string): string | null {
  return SIGN_IN_LINK_PATTERN.exec(url)?.[1] ?? null;
}
