import { runTransaction, type Transaction } from '../../db/client.js';
import { scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { createMediaPath } from '../../infrastructure/media-storage.js';
import { getUsageMonth } from '../account/usage.js';
import { lockUser } from '../account/users.js';
import { getAnalyser } from '../analysis/analysers.js';
import { getBike } from '../bikes/bikes.service.js';
import { deleteUnreferencedMedia, markMediaUnreferenced, unmarkMedia } from './media-cleanup.js';
import { assertAnalysisAllowed } from './scan-quota.js';
import { getScan, isScanIdTaken } from './scans.queries.js';
import type { Scan, ScanUpload } from './scans.schemas.js';

/** Locks the user. Returns false for a repeated id, and throws if a new scan is not allowed. */
async function checkNewScan(
  transaction: Transaction,
  userId: string,
  upload: ScanUpload,
  receivedAt: Date,
): Promise<boolean> {
  const user = await lockUser(transaction, userId);
  if (await isScanIdTaken(transaction, upload.id)) return false;

  await getBike(transaction, userId, upload.bikeId);
  await assertAnalysisAllowed(transaction, user, upload.kind, receivedAt);
  return true;
}

export async function uploadScan(
  dependencies: Dependencies,
  userId: string,
  upload: ScanUpload,
  media: Buffer,
): Promise<Scan> {
  const { db, jobQueue, mediaStorage, rateLimiters } = dependencies;
  const receivedAt = new Date();

  // This first check only spares a repeated or refused upload the media processing.
  const isNewScan = await runTransaction(db, (transaction) =>
    checkNewScan(transaction, userId, upload, receivedAt),
  );
  if (!isNewScan) return getScan(db, userId, upload.id);

  await rateLimiters.modelRequests.consume(userId);
  const { file, scanColumns } = await getAnalyser(upload.kind).prepareMedia(media);
  const mediaPath = createMediaPath(userId, file);
  await markMediaUnreferenced(db, [mediaPath]);

  let isInserted = false;
  try {
    // Saved outside the transaction: file writes queue behind image processing in the thread pool.
    await mediaStorage.saveMedia(mediaPath, file);
    await runTransaction(db, async (transaction) => {
      if (!(await checkNewScan(transaction, userId, upload, receivedAt))) return;
      await transaction.insert(scans).values({
        ...upload,
        ...scanColumns,
        userId,
        mediaPath,
        status: 'analysing',
        usageMonth: getUsageMonth(receivedAt),
      });
      await unmarkMedia(transaction, mediaPath);
      await jobQueue.enqueue(transaction, 'analyse-scan', upload.id);
      isInserted = true;
    });
  } catch (error) {
    // saveMedia() recreates the directory of an account that was deleted during the upload.
    const isAccountDeleted = error instanceof ApiError && error.code === 'unauthorised';
    if (isAccountDeleted) await mediaStorage.deleteUserMedia(userId);
    throw error;
  } finally {
    // An error from the commit itself keeps the file, because that commit may have succeeded.
    if (!isInserted) await deleteUnreferencedMedia(dependencies, [mediaPath]);
  }

  jobQueue.wakeWorker('analyse-scan');
  return getScan(db, userId, upload.id);
}
