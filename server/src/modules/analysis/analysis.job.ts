import { eq } from 'drizzle-orm';
import { bikes, scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import type { ScanJob } from '../../infrastructure/job-worker.js';
import { ModelError } from '../../infrastructure/model-error.js';
import { getAnalyser } from './analysers.js';
import { completeScan, failScan, matchAnalysingScan } from './analysis.service.js';

async function attemptAnalysis(dependencies: Dependencies, scanId: string): Promise<void> {
  const { db, mediaStorage, modelClient } = dependencies;
  const [row] = await db
    .select({ scan: scans, bike: bikes })
    .from(scans)
    .innerJoin(bikes, eq(bikes.id, scans.bikeId))
    .where(matchAnalysingScan(scanId));
  // The scan was deleted, or an earlier attempt finished it.
  if (!row?.scan.mediaPath) return;

  const media = await mediaStorage.readMedia(row.scan.mediaPath);
  const outcome = await getAnalyser(row.scan.kind).diagnose(modelClient, { ...row, media });

  if (outcome.recognised) {
    await completeScan(dependencies, row.scan, outcome.diagnosis, outcome.modelName);
  } else {
    const { unrecognisedReason, modelName } = outcome;
    await failScan(db, scanId, { errorCode: 'unrecognised', unrecognisedReason, modelName });
  }
}

export async function analyseScan(
  dependencies: Dependencies,
  { scanId, isLastAttempt }: ScanJob,
): Promise<void> {
  const { db, jobQueue, logger } = dependencies;
  try {
    await attemptAnalysis(dependencies, scanId);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    logger.warn({ err: error, scanId }, 'Diagnosis request failed');

    if (error.isTransient && !isLastAttempt) {
      await jobQueue.enqueueLastAttempt('analyse-scan', scanId, error.retryAfterSec);
    } else {
      await failScan(db, scanId, { errorCode: error.code });
    }
  }
}
