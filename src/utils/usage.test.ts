import { buildUser } from '@test/factories';
import { getRemainingScanCount } from './usage';

it('subtracts scansUsed from scanLimit', () => {
  expect(getRemainingScanCount(buildUser({ scansUsed: 1 }))).toBe(2);
});

it('returns 0 when Pro ended after more scans than the free limit', () => {
  expect(getRemainingScanCount(buildUser({ scansUsed: 9 }))).toBe(0);
});

it('returns the whole limit once resetsAt has passed', () => {
  const user = buildUser({ scansUsed: 3 });

  expect(getRemainingScanCount(user, new Date(user.usage.resetsAt))).toBe(3);
});

it('returns null for a Pro account', () => {
  expect(getRemainingScanCount(buildUser({ isPro: true }))).toBeNull();
});
