import { and, eq, type SQL } from 'drizzle-orm';
import { type Queryable, runTransaction, type Transaction } from '../../db/client.js';
import { actionItems, issues, type ScanRow, scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { incrementScansUsed } from '../account/usage.js';
import { tryLockUser } from '../account/users.js';
import { NEXT_UPDATED_AT } from '../scans/scans.queries.js';
import type { ScanErrorCode } from '../scans/scans.schemas.js';
import type { Diagnosis } from './diagnosis.schemas.js';
import { buildScanResult } from './scan-result.js';

interface ScanFailure {
  errorCode: ScanErrorCode;
  unrecognisedReason?: string;
  modelName?: string | null;
}

export function matchAnalysingScan(scanId: string): SQL | undefined {
  return and(eq(scans.id, scanId), eq(scans.status, 'analysing'));
}

/** Moves a scan from analysing to done. Returns undefined, changing nothing, for any other scan. */
export async function saveDiagnosis(
  transaction: Transaction,
  scanId: string,
  diagnosis: Diagnosis,
  modelName: string | null,
): Promise<ScanRow | undefined> {
  const {
    issues: foundIssues,
    actionItems: foundActionItems,
    ...resultColumns
  } = buildScanResult(diagnosis);
  const [doneScan] = await transaction
    .update(scans)
    .set({
      ...resultColumns,
      status: 'done',
      modelName,
      analysedAt: new Date(),
      updatedAt: NEXT_UPDATED_AT,
    })
    .where(matchAnalysingScan(scanId))
    .returning();
  if (!doneScan) return undefined;

  await transaction
    .insert(issues)
    .values(foundIssues.map((issue, order) => ({ ...issue, scanId, order })));
  await transaction
    .insert(actionItems)
    .values(foundActionItems.map((item, order) => ({ ...item, scanId, order })));
  return doneScan;
}

export async function completeScan(
  { db, jobQueue }: Dependencies,
  { id, userId }: ScanRow,
  diagnosis: Diagnosis,
  modelName: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await tryLockUser(transaction, userId);
    const doneScan = await saveDiagnosis(transaction, id, diagnosis, modelName);
    if (!doneScan?.usageMonth) return;

    await incrementScansUsed(transaction, userId, doneScan.usageMonth);
    await jobQueue.enqueue(transaction, 'generate-guide', id);
  });
  jobQueue.wakeWorker('generate-guide');
}

export async function failScan(db: Queryable, scanId: string, failure: ScanFailure): Promise<void> {
  await db
    .update(scans)
    .set({ ...failure, status: 'failed', updatedAt: NEXT_UPDATED_AT })
    .where(matchAnalysingScan(scanId));
}
