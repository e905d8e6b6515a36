import { buildUser } from '@test/factories';
import { formatLongDay } from '@/utils/dates';
import { describePaywallReason } from './paywallReasons';

it('names the limit and the reset date for the reason quota', () => {
  const user = buildUser({ scansUsed: 3 });

  expect(describePaywallReason('quota', user)).toBe(
    `You have used your 3 free scans.\nYou get 3 more on ${formatLongDay(user.usage.resetsAt)}.`,
  );
});

it.each([
  ['sound', /^Sound scans/],
  ['forecast', /^Wear forecasts/],
  ['report', /^Shop reports/],
] as const)('names the feature for the reason %s', (reason, expectedPattern) => {
  expect(describePaywallReason(reason, buildUser())).toMatch(expectedPattern);
});
