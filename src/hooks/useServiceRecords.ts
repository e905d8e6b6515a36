import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { createAccountQueries } from '@/sync/queries';
import type { ServiceRecord } from '@/types/api';
import { applyServiceRecordChanges } from '@/utils/unsyncedChanges';
import { useActiveSession } from './useActiveSession';
import { useApplyChange, useUnsyncedChanges } from './useUnsyncedChanges';

interface ServiceRecordActions {
  createServiceRecord: (record: Omit<ServiceRecord, 'id'>) => void;
  deleteServiceRecord: (recordId: string) => void;
}

/** Newest first, including the creations and deletions that have not reached the server. */
export function useServiceRecords(): UseQueryResult<ServiceRecord[]> {
  const changes = useUnsyncedChanges();
  return useQuery({
    ...createAccountQueries(useActiveSession().http).serviceRecords,
    select: useCallback(
      (records: ServiceRecord[]) => applyServiceRecordChanges(records, changes),
      [changes],
    ),
  });
}

/** Both actions apply at once and work offline. */
export function useServiceRecordActions(): ServiceRecordActions {
  const applyChange = useApplyChange();
  return {
    createServiceRecord: (record) =>
      applyChange({ type: 'create_service_record', record: { ...record, id: randomUUID() } }),
    deleteServiceRecord: (recordId) => applyChange({ type: 'delete_service_record', recordId }),
  };
}
