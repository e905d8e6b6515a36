import type { User } from '@/types/api';
import type { PaywallReason } from '@/types/navigation';
import type { AppErrorCode } from '@/types/scan';
import { getRemainingScanCount } from './usage';

type RefusalRemedy = 'upgrade' | 'resend' | 'retake' | 'none';

export function getPaywallReason(errorCode: AppErrorCode): PaywallReason | null {
  if (errorCode === 'quota_exceeded') return 'quota';
  return errorCode === 'pro_required' ? 'sound' : null;
}

/** What can get a refused scan analysed, given the account as it is now. */
export function getRefusalRemedy(errorCode: AppErrorCode, user: User | undefined): RefusalRemedy {
  switch (errorCode) {
    case 'quota_exceeded':
      return user && getRemainingScanCount(user) !== 0 ? 'resend' : 'upgrade';
    case 'pro_required':
      return user?.isPro ? 'resend' : 'upgrade';
    case 'rate_limited':
    case 'media_missing':
    case 'unexpected_error':
      return 'resend';
    case 'not_found':
      return 'none';
    default:
      return 'retake';
  }
}
