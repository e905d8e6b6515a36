import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.js';
import { bikes, guides, guideSteps, scans } from '../../db/schema/index.js';
import { getFindings, NEXT_UPDATED_AT } from '../scans/scans.queries.js';
import type { GuideDraft, GuideInput } from './guides.types.js';

export interface GuideSource {
  userId: string;
  input: GuideInput;
  /** Null while the scan has no guide. */
  currentGuideId: string | null;
}

/** Undefined when the scan does not exist. */
export async function findGuideSource(
  db: Queryable,
  scanId: string,
): Promise<GuideSource | undefined> {
  const [row] = await db
    .select({ scan: scans, bike: bikes, currentGuideId: guides.id })
    .from(scans)
    .innerJoin(bikes, eq(bikes.id, scans.bikeId))
    .leftJoin(guides, eq(guides.scanId, scans.id))
    .where(eq(scans.id, scanId));
  if (!row) return undefined;

  const { scan, bike, currentGuideId } = row;
  const input = { ...scan, ...(await getFindings(db, scanId)), bike };
  return { userId: scan.userId, input, currentGuideId };
}

/** Clients refetch a scan's detail, and so its guide, only when scans.updatedAt has changed. */
export async function markScanUpdated(transaction: Transaction, scanId: string): Promise<void> {
  await transaction.update(scans).set({ updatedAt: NEXT_UPDATED_AT }).where(eq(scans.id, scanId));
}

/** Stores `draft` as the scan's next guide version. Needs the user's row lock. */
export async function saveGuide(
  transaction: Transaction,
  scanId: string,
  draft: GuideDraft,
): Promise<void> {
  const { steps, ...guideColumns } = draft;
  const [previousGuide] = await transaction
    .delete(guides)
    .where(eq(guides.scanId, scanId))
    .returning({ version: guides.version });

  const { guideId } = getOnlyRow(
    await transaction
      .insert(guides)
      .values({
        ...guideColumns,
        scanId,
        tools: [...new Set(steps.flatMap((step) => step.tools))],
        parts: [...new Set(steps.flatMap((step) => step.parts))],
        version: (previousGuide?.version ?? 0) + 1,
      })
      .returning({ guideId: guides.id }),
  );
  await transaction.insert(guideSteps).values(
    steps.map(({ instruction, tip, warning }, index) => ({
      guideId,
      order: index + 1,
      instruction,
      tip,
      warning,
    })),
  );
  await markScanUpdated(transaction, scanId);
}
