import type { Guide } from '@/types/api';
import type { StepCompletionChange } from '@/types/unsyncedChange';
import type { HttpClient } from './httpClient';

export async function generateGuide(http: HttpClient, scanId: string): Promise<Guide> {
  return (await http.post<Guide>(`/scans/${scanId}/guide`)).data;
}

export async function updateStepCompletion(
  http: HttpClient,
  { guideId, stepId, done, updatedAt }: StepCompletionChange,
): Promise<Guide> {
  const steps = [{ id: stepId, done, updatedAt }];
  return (await http.patch<Guide>(`/guides/${guideId}/steps`, { steps })).data;
}
