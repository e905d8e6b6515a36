import { runTransaction, type Transaction } from '../../db/client.js';
import { scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { getUsageMonth } from '../account/usage.js';
import { lockUser } from '../account/users.js';
import { getAnalyser } from '../analysis/analysers.js';
import { getBike } from '../bikes/bikes.service.js';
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
  // Saved outside the transaction: file writes queue behind image processing in the thread pool.
  const mediaPath = await mediaStorage.saveMedia(userId, file);

  let isInserted = false;
  try {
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
      await jobQueue.enqueue(transaction, 'analyse-scan', upload.id);
      isInserted = true;
    });
  } finally {
    // An error from the commit itself keeps the file, because that commit may have succeeded.
    if (!isInserted) await mediaStorage.deleteMedia(mediaPath);
  }

  jobQueue.wakeWorker('analyse-scan');
  return getScan(db, userId, upload.id);
}
