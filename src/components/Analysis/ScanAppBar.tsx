import type { ReactElement } from 'react';
import { AppBar, OverflowMenu, type OverflowMenuItem } from '@/components/shared';
import { useBikes } from '@/hooks/useBikes';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ScanState } from '@/hooks/useScanState';
import { formatDayAndTime } from '@/utils/dates';
import { getPartId, getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';

interface ScanAppBarProps {
  state: ScanState;
  onMove: () => void;
  onDelete: () => void;
}

export function ScanAppBar({
  state: { status, scan },
  onMove,
  onDelete,
}: ScanAppBarProps): ReactElement {
  const navigation = useRootNavigation();
  const bikes = useBikes().data ?? [];
  const isOnline = useIsOnline();
  if (!scan) return <AppBar title="Scan" onBack={navigation.goBack} />;

  const bike = bikes.find(({ id }) => id === scan.bikeId);
  const partLabel = getPartLabel(getPartId(scan), bike);
  const menuItems: OverflowMenuItem[] = [
    { label: 'Delete scan', icon: 'trash-can-outline', isDestructive: true, onPress: onDelete },
  ];
  if (status === 'done' && bikes.length > 1) {
    menuItems.unshift({ label: 'Move to another bike', icon: 'swap-horizontal', onPress: onMove });
  }
  const menu = <OverflowMenu items={menuItems} />;

  if (status === 'pending_upload' || status === 'analysing') {
    return (
      <AppBar
        title={isOnline ? 'Analysing' : 'Scan saved'}
        subtitle={joinDetails(partLabel, bike?.nickname)}
        onClose={navigation.goBack}
        trailing={menu}
      />
    );
  }
  // The date comes first, because a long nickname is cut off.
  return (
    <AppBar
      title={partLabel}
      subtitle={joinDetails(formatDayAndTime(scan.createdAt), bike?.nickname)}
      onBack={navigation.goBack}
      trailing={menu}
    />
  );
}
