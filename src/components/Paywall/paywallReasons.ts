import type { User } from '@/types/api';
import type { PaywallReason } from '@/types/navigation';
import { formatLongDay } from '@/utils/dates';

const REASON_MESSAGES: Record<PaywallReason, string> = {
  quota: 'You have used this month’s free scans.',
  sound: 'Sound scans are part of Pro. Record a noise and see what probably causes it.',
  forecast: 'Wear forecasts are part of Pro. See when a part will need replacing.',
  report: 'Shop reports are part of Pro. Hand your mechanic the whole picture.',
  upgrade: 'Check every part as often as you like, by photo and by sound.',
};

/** Why the Paywall opened, in the rider's words. */
export function describePaywallReason(reason: PaywallReason, user: User | undefined): string {
  if (reason !== 'quota' || !user?.usage.scanLimit) return REASON_MESSAGES[reason];

  const { scanLimit, resetsAt } = user.usage;
  return `You have used your ${scanLimit} free scans.\nYou get ${scanLimit} more on ${formatLongDay(resetsAt)}.`;
}
