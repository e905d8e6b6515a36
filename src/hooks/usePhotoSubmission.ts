import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { preparePhoto } from '@/services/photoPreparation';
import type { ScanDraft } from '@/types/scan';
import { useEnqueueScan } from './useScanQueue';

interface PhotoSubmission {
  isPhotoUnreadable: boolean;
  isSubmitting: boolean;
  enqueueError: Error | null;
  submitPhoto: (draft: ScanDraft) => void;
}

/** Prepares the photo from the first render, so that a submission rarely has to wait for it. */
export function usePhotoSubmission(
  sourceUri: string,
  onQueued: (scanId: string) => void,
): PhotoSubmission {
  const queryClient = useQueryClient();
  const enqueueScan = useEnqueueScan();
  const preparationQuery = {
    queryKey: ['prepared-photo', sourceUri],
    queryFn: () => preparePhoto(sourceUri),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  };
  const preparation = useQuery({ ...preparationQuery, refetchOnReconnect: false });
  const submission = useMutation({
    mutationFn: async (draft: ScanDraft) =>
      enqueueScan.mutateAsync({ draft, mediaUri: await queryClient.fetchQuery(preparationQuery) }),
    onSuccess: (scanId) => onQueued(scanId),
  });

  return {
    isPhotoUnreadable: preparation.isError,
    isSubmitting: submission.isPending || submission.isSuccess,
    enqueueError: enqueueScan.error,
    submitPhoto: submission.mutate,
  };
}
