import type { ReactElement } from 'react';
import type { ModelConsent } from '@/hooks/useModelConsent';
import { AppText } from './AppText';
import { ConfirmationModal } from './ConfirmationModal';

export function ModelConsentModal({ consent }: { consent: ModelConsent }): ReactElement {
  return (
    <ConfirmationModal
      isVisible={consent.isRequested}
      icon="shield-check-outline"
      title="Send scans to an AI model?"
      message="Your photos or recordings, notes and bike details go to an AI model, which another company may run. Your e-mail address isn’t sent."
      confirmLabel="Agree"
      cancelLabel="Not now"
      onConfirm={consent.grantConsent}
      onCancel={consent.cancelRequest}
    >
      <AppText variant="caption">
        AI can miss things. If a part worries you, have a mechanic check it.
      </AppText>
    </ConfirmationModal>
  );
}
