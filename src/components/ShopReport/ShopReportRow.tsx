import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Badge, IconBox, ListRow, Spinner } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShopReport, type ShopReportExport } from '@/hooks/useShopReport';
import { useUser } from '@/hooks/useUser';
import type { Bike } from '@/types/api';

const DESCRIPTION = 'A PDF for your mechanic.';

function describeExport(
  { isEmpty, isPending, isError }: ShopReportExport,
  isOnline: boolean,
): string {
  if (isPending) return 'Preparing your report…';
  if (isError) return 'The PDF failed. Tap to try again.';
  if (!isOnline && !isEmpty) return 'Offline: photos will be left out.';
  return DESCRIPTION;
}

export function ShopReportRow({ bike }: { bike: Bike }): ReactElement {
  const navigation = useRootNavigation();
  const isPro = useUser().data?.isPro;
  const isOnline = useIsOnline();
  const report = useShopReport(bike);

  function startExport(): void {
    if (!isPro) {
      navigation.navigate('Paywall', { reason: 'report' });
    } else if (report.isEmpty) {
      Toast.show({
        type: 'info',
        text1: 'Nothing to report yet',
        text2: 'Scan or measure a part first.',
      });
    } else {
      report.exportReport();
    }
  }

  const proBadge = !isPro && <Badge label="Pro" tone="accent" />;

  return (
    <ListRow
      title="Shop report"
      subtitle={isPro ? describeExport(report, isOnline) : DESCRIPTION}
      leading={
        report.isError ? (
          <IconBox icon="alert-circle-outline" tone="danger" />
        ) : (
          <IconBox icon="file-document-outline" />
        )
      }
      trailing={report.isPending ? <Spinner /> : proBadge}
      hasChevron={!report.isPending}
      isDisabled={report.isPending}
      aria-busy={report.isPending}
      aria-live="polite"
      onPress={startExport}
    />
  );
}
