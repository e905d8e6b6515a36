import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { generateGuide } from '@/api/guides';
import { cacheGuide, getCachedScan } from '@/sync/cacheUpdates';
import { queryKeys } from '@/sync/queries';
import type { Guide } from '@/types/api';
import { applyStepChanges, getStepChangeTime } from '@/utils/unsyncedChanges';
import { useActiveSession } from './useActiveSession';
import { useScan } from './useScans';
import { useApplyChange, useUnsyncedChanges } from './useUnsyncedChanges';

interface Checklist {
  /** Includes the completions that have not reached the server. */
  steps: Guide['steps'];
  /** Stable between renders. */
  updateStepCompletion: (stepId: string, done: boolean) => void;
}

export function useChecklist(guide: Guide): Checklist {
  const { id: guideId, scanId } = guide;
  const { queryClient } = useActiveSession();
  const applyChange = useApplyChange();
  // A synced change leaves the store one render before the `guide` argument includes it.
  const cachedGuide = useScan(scanId).data?.guide;
  const latestGuide = cachedGuide?.id === guideId ? cachedGuide : guide;
  const { steps } = applyStepChanges(latestGuide, useUnsyncedChanges());

  const updateStepCompletion = useCallback(
    (stepId: string, done: boolean) => {
      const step = getCachedScan(queryClient, scanId)?.guide?.steps.find(({ id }) => id === stepId);
      const updatedAt = getStepChangeTime(step?.updatedAt ?? null);
      applyChange({ type: 'step_completion', scanId, guideId, stepId, done, updatedAt });
    },
    [applyChange, guideId, queryClient, scanId],
  );

  return { steps, updateStepCompletion };
}

/** Generates the scan's guide, or replaces it. */
export function useGenerateGuide(scanId: string): UseMutationResult<Guide, Error, void> {
  const { http, queryClient } = useActiveSession();
  return useMutation({
    mutationFn: () => generateGuide(http, scanId),
    onSuccess: (guide) => cacheGuide(queryClient, guide),
    // The server may have replaced the guide although its response did not arrive.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.scanSummaries }),
  });
}
