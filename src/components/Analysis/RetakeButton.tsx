import type { ReactElement } from 'react';
import { Button } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Scan } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { getPartId } from '@/utils/parts';

const RETAKE_ACTIONS = {
  photo: { routeName: 'PhotoScan', label: 'Retake photo', icon: 'camera-retake-outline' },
  audio: { routeName: 'SoundScan', label: 'Record again', icon: 'microphone-outline' },
  measurement: { routeName: 'Measurement', label: 'Measure again', icon: 'ruler' },
} as const;

export function RetakeButton({ scan }: { scan: Scan | QueuedScan }): ReactElement {
  const navigation = useRootNavigation();
  const { routeName, label, icon } = RETAKE_ACTIONS[scan.kind];
  const params = { bikeId: scan.bikeId, partId: getPartId(scan), note: scan.note ?? undefined };

  return <Button label={label} icon={icon} onPress={() => navigation.replace(routeName, params)} />;
}
