import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { fetchUser } from '@/api/account';
import { fetchBikes } from '@/api/bikes';
import type { HttpClient } from '@/api/httpClient';
import { fetchAllScanSummaries } from '@/api/scans';
import { fetchServiceRecords } from '@/api/serviceRecords';
import type { Bike, ScanSummary, ServiceRecord, User } from '@/types/api';

const STALE_TIME_MS = 30_000;

export const queryKeys = {
  user: ['user'],
  bikes: ['bikes'],
  scanSummaries: ['scan-summaries'],
  serviceRecords: ['service-records'],
  scanDetails: ['scan'],
  scanDetail: (scanId: string) => ['scan', scanId],
} as const;

/** Without a connection a request fails at once instead of pausing, so the screen can say so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

interface AccountQueries {
  user: QueryDefinition<User>;
  bikes: QueryDefinition<Bike[]>;
  scanSummaries: QueryDefinition<ScanSummary[]>;
  serviceRecords: QueryDefinition<ServiceRecord[]>;
}

/** The queries that stay cached and current whichever screen is open. */
export function createAccountQueries(http: HttpClient): AccountQueries {
  return {
    user: { queryKey: queryKeys.user, queryFn: () => fetchUser(http) },
    bikes: { queryKey: queryKeys.bikes, queryFn: () => fetchBikes(http) },
    scanSummaries: {
      queryKey: queryKeys.scanSummaries,
      queryFn: () => fetchAllScanSummaries(http),
    },
    serviceRecords: {
      queryKey: queryKeys.serviceRecords,
      queryFn: () => fetchServiceRecords(http),
    },
  };
}

/** Rejects when any request fails. */
export async function refetchAccountQueries(queryClient: QueryClient): Promise<void> {
  const { user, bikes, scanSummaries, serviceRecords } = queryKeys;
  await Promise.all(
    [user, bikes, scanSummaries, serviceRecords].map((queryKey) =>
      queryClient.refetchQueries({ queryKey }, { throwOnError: true }),
    ),
  );
}
