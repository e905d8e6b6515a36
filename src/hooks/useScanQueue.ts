import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { setQueuedScanError, useScanQueueStore } from '@/stores/scanQueueStore';
import { cancelQueuedScan, enqueueScan } from '@/sync/scanQueue';
import type { QueuedScan, ScanDraft } from '@/types/scan';
import { useActiveSession } from './useActiveSession';

interface NewScan {
  draft: ScanDraft;
  /** The prepared JPEG or m4a file. A measurement has none. */
  mediaUri?: string;
}

/**
 * The user's pending and refused scans, oldest first. After a lost response a scan is both here
 * and among the server's summaries, until its upload is repeated.
 */
export function useQueuedScans(): QueuedScan[] {
  const { userId } = useActiveSession();
  return useScanQueueStore(
    useShallow(({ queuedScans }) => queuedScans.filter((scan) => scan.userId === userId)),
  );
}

/** Resolves with the scan's id, online or offline. */
export function useEnqueueScan(): UseMutationResult<string, Error, NewScan> {
  const activeSession = useActiveSession();
  return useMutation({
    mutationFn: ({ draft, mediaUri }) => enqueueScan(activeSession, draft, mediaUri),
    onSuccess: activeSession.syncNow,
  });
}

/** Makes a refused scan pending again. */
export function useResendQueuedScan(): UseMutationResult<void, Error, string> {
  const { syncNow } = useActiveSession();
  return useMutation({
    mutationFn: (scanId) => setQueuedScanError(scanId, null),
    onSettled: syncNow,
  });
}

export function useDiscardQueuedScan(): UseMutationResult<void, Error, string> {
  const activeSession = useActiveSession();
  return useMutation({
    mutationFn: (scanId) => cancelQueuedScan(activeSession, scanId),
    onSettled: activeSession.syncNow,
  });
}
