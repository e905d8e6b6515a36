import { type ReactElement, useState } from 'react';
import Toast from 'react-native-toast-message';
import { BatteryWarning } from '@/components/BatterySafety/BatteryWarning';
import { AppText, Button, Callout, ConfirmationModal } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useGenerateGuide } from '@/hooks/useGuide';
import type { Guide, Scan } from '@/types/api';
import { getErrorMessage } from '@/utils/errorMessages';
import { isDamagedBatteryGuide } from '@/utils/guides';
import { Checklist } from './Checklist';
import { GuideOverview } from './GuideOverview';
import { GuideSkeleton } from './GuideSkeleton';

const REGENERATING_STATUS = {
  title: 'Writing a new guide…',
  message: 'Your current guide and ticks are kept until it is ready.',
};

export function GuideContent({ scan, guide }: { scan: Scan; guide: Guide }): ReactElement {
  const isOnline = useIsOnline();
  const regeneration = useGenerateGuide(scan.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function regenerateGuide(): void {
    // The modal stays pressable while it fades out.
    if (!isConfirming) return;
    setIsConfirming(false);
    regeneration.mutate(undefined, {
      onSuccess: () => Toast.show({ type: 'success', text1: 'Your new guide is ready' }),
    });
  }

  const batteryWarning = guide.safetyWarning && <BatteryWarning message={guide.safetyWarning} />;
  const isEmergency = isDamagedBatteryGuide(guide);

  const header = (
    <>
      {regeneration.error && (
        <Callout
          tone="watch"
          title="We couldn’t write a new guide"
          message={`${getErrorMessage(regeneration.error)} This guide and your ticks were kept.`}
        />
      )}
      {isEmergency && batteryWarning}
      <GuideOverview guide={guide} />
    </>
  );

  const footer = (
    <>
      <Button
        label="Regenerate guide"
        icon="refresh"
        variant="outlined"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && (
        <AppText variant="caption" align="center">
          Regenerating needs a connection. Your ticks are saved and will sync later.
        </AppText>
      )}
    </>
  );

  return (
    <>
      {regeneration.isPending ? (
        <GuideSkeleton status={REGENERATING_STATUS} />
      ) : (
        <Checklist
          scan={scan}
          guide={guide}
          header={header}
          warning={!isEmergency && batteryWarning}
          footer={footer}
        />
      )}
      <ConfirmationModal
        isVisible={isConfirming}
        icon="refresh"
        title="Regenerate this guide?"
        message="A new guide replaces this one and your ticks are cleared. It doesn’t use a scan."
        confirmLabel="Regenerate"
        onConfirm={regenerateGuide}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
