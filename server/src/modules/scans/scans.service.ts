import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/client.js';
import { scans, serviceRecords } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { getThumbnailPath } from '../../infrastructure/media-storage.js';
import { getUsageMonth } from '../account/usage.js';
import { lockUser } from '../account/users.js';
import { getBike } from '../bikes/bikes.service.js';
import { replaceMismatchedGuides } from '../guides/guide-replacement.js';
import { deleteScanRows, deleteUnreferencedMedia } from './media-cleanup.js';
import { assertAnalysisAllowed } from './scan-quota.js';
import { getScan, getScanRow, NEXT_UPDATED_AT } from './scans.queries.js';
import type { Scan } from './scans.schemas.js';

export async function retryScan(
  { db, jobQueue, rateLimiters }: Dependencies,
  userId: string,
  scanId: string,
): Promise<Scan> {
  await rateLimiters.modelRequests.consume(userId);

  const analysingScan = await runTransaction(db, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { status, kind } = await getScanRow(transaction, userId, scanId);
    if (status !== 'failed') throw new ApiError('scan_not_failed', `Scan ${scanId} is ${status}`);

    const now = new Date();
    await assertAnalysisAllowed(transaction, user, kind, now);
    await transaction
      .update(scans)
      .set({
        status: 'analysing',
        errorCode: null,
        unrecognisedReason: null,
        modelName: null,
        usageMonth: getUsageMonth(now),
        updatedAt: NEXT_UPDATED_AT,
      })
      .where(eq(scans.id, scanId));
    await jobQueue.enqueue(transaction, 'analyse-scan', scanId);
    return getScan(transaction, userId, scanId);
  });

  jobQueue.wakeWorker('analyse-scan');
  return analysingScan;
}

export async function moveScan(
  { db }: Dependencies,
  userId: string,
  scanId: string,
  bikeId: string,
): Promise<Scan> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    await getScanRow(transaction, userId, scanId);
    const newBike = await getBike(transaction, userId, bikeId);

    await replaceMismatchedGuides(transaction, eq(scans.id, scanId), newBike);
    await transaction
      .update(scans)
      .set({ bikeId, updatedAt: NEXT_UPDATED_AT })
      .where(eq(scans.id, scanId));
    await transaction
      .update(serviceRecords)
      .set({ bikeId })
      .where(eq(serviceRecords.scanId, scanId));
    return getScan(transaction, userId, scanId);
  });
}

export async function deleteScan(
  dependencies: Dependencies,
  userId: string,
  scanId: string,
): Promise<void> {
  const mediaPaths = await runTransaction(dependencies.db, async (transaction) => {
    await lockUser(transaction, userId);
    await getScanRow(transaction, userId, scanId);
    return deleteScanRows(transaction, eq(scans.id, scanId));
  });

  await deleteUnreferencedMedia(dependencies, mediaPaths);
}

export async function getScanMediaPath(
  { db }: Dependencies,
  userId: string,
  scanId: string,
): Promise<string> {
  const { mediaPath } = await getScanRow(db, userId, scanId);
  if (!mediaPath) throw new NotFoundError(`Scan ${scanId} has no media`);
  return mediaPath;
}

export async function getScanThumbnailPath(
  { db }: Dependencies,
  userId: string,
  scanId: string,
): Promise<string> {
  const { kind, mediaPath } = await getScanRow(db, userId, scanId);
  if (kind !== 'photo' || !mediaPath) throw new NotFoundError(`Scan ${scanId} has no thumbnail`);
  return getThumbnailPath(mediaPath);
}
