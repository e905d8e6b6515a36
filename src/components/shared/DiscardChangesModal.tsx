import type { ReactElement } from 'react';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmationModal } from './ConfirmationModal';

interface DiscardChangesModalProps {
  guard: DiscardGuard;
  title?: string;
  message?: string;
}

export function DiscardChangesModal({
  guard,
  title = 'Discard your changes?',
  message = 'What you entered here hasn’t been saved.',
}: DiscardChangesModalProps): ReactElement {
  return (
    <ConfirmationModal
      isVisible={guard.isAsking}
      isDestructive
      icon="pencil-off-outline"
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discard}
      onCancel={guard.keepEditing}
    />
  );
}
