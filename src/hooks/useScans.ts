import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deleteScan, fetchScan, moveScan, retryScan } from '@/api/scans';
import { cacheScan, removeCachedScans } from '@/sync/cacheUpdates';
import { createAccountQueries, queryKeys } from '@/sync/queries';
import { discardLocalScan } from '@/sync/scanQueue';
import type { Scan, ScanSummary } from '@/types/api';
import { ignoreNotFound } from '@/utils/errors';
import { useActiveSession } from './useActiveSession';
import { useQueuedScans } from './useScanQueue';

/** Every scan that the server has, newest first. */
export function useScanSummaries(): UseQueryResult<ScanSummary[]> {
  return useQuery(createAccountQueries(useActiveSession().http).scanSummaries);
}

/**
 * Has no data while the scan is queued. Fetches only a detail that is not cached: the background
 * sync polls unfinished scans and refreshes changed ones.
 */
export function useScan(scanId: string): UseQueryResult<Scan> {
  const { http } = useActiveSession();
  const isQueued = useQueuedScans().some(({ id }) => id === scanId);
  return useQuery({
    queryKey: queryKeys.scanDetail(scanId),
    queryFn: () => fetchScan(http, scanId),
    enabled: !isQueued,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}

/** Analyses a failed scan again. */
export function useRetryScan(): UseMutationResult<Scan, Error, string> {
  const { http, queryClient } = useActiveSession();
  return useMutation({
    mutationFn: (scanId) => retryScan(http, scanId),
    onSuccess: (scan) => cacheScan(queryClient, scan),
  });
}

export function useMoveScan(scanId: string): UseMutationResult<Scan, Error, string> {
  const { http, queryClient } = useActiveSession();
  return useMutation({
    mutationFn: (bikeId) => moveScan(http, scanId, bikeId),
    onSuccess: async (scan) => {
      await cacheScan(queryClient, scan);
      // The server moves the scan's service records with it.
      await queryClient.invalidateQueries({ queryKey: queryKeys.serviceRecords });
    },
  });
}

export function useDeleteScan(): UseMutationResult<void, Error, string> {
  const { http, queryClient, services } = useActiveSession();
  return useMutation({
    mutationFn: (scanId) => deleteScan(http, scanId).catch(ignoreNotFound),
    onSuccess: async (_result, scanId) => {
      await removeCachedScans(queryClient, ({ id }) => id === scanId);
      await discardLocalScan(services.mediaStorage, scanId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.serviceRecords });
    },
  });
}
