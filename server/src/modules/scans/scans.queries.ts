import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { actionItems, issues, type ScanRow, scans } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { findGuideByScanId } from '../guides/guides.queries.js';
import type { Scan } from './scans.schemas.js';

/** The value for scans.updatedAt in every update: later than the last, even within 1 ms. */
export const NEXT_UPDATED_AT = sql`greatest(now(), ${scans.updatedAt} + interval '1 millisecond')`;

/** Throws NotFoundError unless the scan exists and belongs to userId. */
export async function getScanRow(db: Queryable, userId: string, scanId: string): Promise<ScanRow> {
  const [scan] = await db
    .select()
    .from(scans)
    .where(and(eq(scans.id, scanId), eq(scans.userId, userId)));
  if (!scan) throw new NotFoundError(`Scan ${scanId} does not exist`);
  return scan;
}

/** Whether any user has a scan with this client-chosen id. */
export async function isScanIdTaken(db: Queryable, scanId: string): Promise<boolean> {
  return (await db.$count(scans, eq(scans.id, scanId))) > 0;
}

export async function getFindings(
  db: Queryable,
  scanId: string,
): Promise<Pick<Scan, 'issues' | 'actionItems'>> {
  return {
    issues: await db
      .select({
        id: issues.id,
        title: issues.title,
        explanation: issues.explanation,
        confidence: issues.confidence,
      })
      .from(issues)
      .where(eq(issues.scanId, scanId))
      .orderBy(issues.order),
    actionItems: await db
      .select({ id: actionItems.id, text: actionItems.text, urgency: actionItems.urgency })
      .from(actionItems)
      .where(eq(actionItems.scanId, scanId))
      .orderBy(actionItems.order),
  };
}

export async function getScan(db: Queryable, userId: string, scanId: string): Promise<Scan> {
  // Read first: updatedAt may then be older than the guide, which a client refetches, never newer.
  const scanRow = await getScanRow(db, userId, scanId);
  const { userId: _userId, mediaPath, usageMonth, procedureId, ...scan } = scanRow;
  if (scan.status !== 'done') return { ...scan, issues: [], actionItems: [], guide: null };

  return {
    ...scan,
    ...(await getFindings(db, scanId)),
    guide: await findGuideByScanId(db, scanId),
  };
}
