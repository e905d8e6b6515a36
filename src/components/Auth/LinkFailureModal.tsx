import type { ReactElement } from 'react';
import { ConfirmationModal } from '@/components/shared';
import type { AppErrorCode } from '@/types/scan';
import { getErrorMessage } from '@/utils/errorMessages';
import { getErrorCode } from '@/utils/errors';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@/utils/signInLinks';

const INVALID_LINK = {
  title: 'This link doesn’t work',
  message: 'Part of it may be missing. Ask for a new one.',
};

/** Failures that only a new link can resolve. */
const REFUSALS: Partial<Record<AppErrorCode, { title: string; message: string }>> = {
  link_expired: {
    title: 'This link has expired',
    message: `A sign-in link works for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. Ask for a new one.`,
  },
  link_used: {
    title: 'This link was already used',
    message: 'A sign-in link works only once. Ask for a new one.',
  },
  link_invalid: INVALID_LINK,
  validation_failed: INVALID_LINK,
};

interface LinkFailureModalProps {
  error: unknown;
  onRetry: () => void;
  onRequestLink: () => void;
  onCancel: () => void;
}

export function LinkFailureModal({
  error,
  onRetry,
  onRequestLink,
  onCancel,
}: LinkFailureModalProps): ReactElement {
  const refusal = REFUSALS[getErrorCode(error)];

  return (
    <ConfirmationModal
      isVisible
      isAnimated={false}
      icon="link-variant-off"
      title={refusal?.title ?? 'We couldn’t sign you in'}
      message={refusal?.message ?? getErrorMessage(error)}
      confirmLabel={refusal ? 'Get a new link' : 'Try again'}
      onConfirm={refusal ? onRequestLink : onRetry}
      onCancel={onCancel}
    />
  );
}
