import type { Dependencies } from '../../dependencies.js';
import type { ScanJob } from '../../infrastructure/job-worker.js';
import { commitGuide, tryDraftGuide } from './guide-generation.js';
import { findGuideSource } from './guide-storage.js';

export async function generateFirstGuide(
  dependencies: Dependencies,
  { scanId, isLastAttempt }: ScanJob,
): Promise<void> {
  const source = await findGuideSource(dependencies.db, scanId);
  if (!source || source.currentGuideId) return;

  // After a crashed or expired attempt, the rider gets the reference guide with no further wait.
  const draft = isLastAttempt ? undefined : await tryDraftGuide(dependencies, scanId, source.input);
  await commitGuide(dependencies.db, scanId, source, draft);
}
