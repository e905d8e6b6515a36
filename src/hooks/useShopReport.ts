import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadShopReport } from '@/sync/shopReport';
import type { Bike } from '@/types/api';
import type { ShopReportContents } from '@/types/shopReport';
import { createReportName, isReportEmpty, selectReportContents } from '@/utils/shopReport/contents';
import { renderShopReport } from '@/utils/shopReport/document';
import { useActiveSession } from './useActiveSession';
import { useScanHistory } from './useScanHistory';

export interface ShopReportExport {
  isEmpty: boolean;
  isPending: boolean;
  isError: boolean;
  exportReport: () => void;
}

export function useShopReport(bike: Bike): ShopReportExport {
  const activeSession = useActiveSession();
  const { history } = useScanHistory();
  const contents = useMemo(() => history && selectReportContents(bike, history), [bike, history]);

  const { isPending, isError, mutate } = useMutation({
    mutationFn: async (reportContents: ShopReportContents) => {
      const report = await loadShopReport(activeSession, reportContents);
      await activeSession.services.reportExporter.exportReport(
        renderShopReport(report),
        createReportName(report.bike, report.createdAt),
      );
    },
  });

  return {
    isEmpty: !contents || isReportEmpty(contents),
    isPending,
    isError,
    exportReport: () => contents && mutate(contents),
  };
}
