import { buildUser } from '@test/factories';
import { getRefusalRemedy } from './scanRefusals';

it.each([
  ['quota_exceeded', { scansUsed: 3 }, 'upgrade'],
  ['quota_exceeded', { scansUsed: 0 }, 'resend'],
  ['quota_exceeded', { scansUsed: 3, isPro: true }, 'resend'],
  ['pro_required', {}, 'upgrade'],
  ['pro_required', { isPro: true }, 'resend'],
  ['rate_limited', {}, 'resend'],
  ['media_corrupt', {}, 'retake'],
  ['media_lost', {}, 'retake'],
  ['not_found', {}, 'none'],
] as const)('the remedy for %s with account %j is %s', (errorCode, account, expectedRemedy) => {
  expect(getRefusalRemedy(errorCode, buildUser(account))).toBe(expectedRemedy);
});
