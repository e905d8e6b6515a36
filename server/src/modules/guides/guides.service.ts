import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { type Queryable, runTransaction } from '../../db/client.js';
import { guides, guideSteps, scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { lockUser } from '../account/users.js';
import { getScanRow } from '../scans/scans.queries.js';
import { commitGuide, tryDraftGuide } from './guide-generation.js';
import { findGuideSource, markScanUpdated } from './guide-storage.js';
import { findGuideByScanId } from './guides.queries.js';
import type { Guide, StepCompletion } from './guides.schemas.js';

async function getGuideByScanId(db: Queryable, scanId: string): Promise<Guide> {
  const guide = await findGuideByScanId(db, scanId);
  if (!guide) throw new NotFoundError(`Scan ${scanId} does not exist`);
  return guide;
}

export async function generateGuide(
  dependencies: Dependencies,
  userId: string,
  scanId: string,
): Promise<Guide> {
  const { db, rateLimiters } = dependencies;
  const { status } = await getScanRow(db, userId, scanId);
  if (status !== 'done') throw new ApiError('scan_not_done', `Scan ${scanId} is ${status}`);
  await rateLimiters.modelRequests.consume(userId);

  const source = await findGuideSource(db, scanId);
  if (!source) throw new NotFoundError(`Scan ${scanId} does not exist`);
  const isRegeneration = source.currentGuideId !== null;

  const draft = await tryDraftGuide(dependencies, scanId, source.input);
  if (!draft && isRegeneration) {
    throw new ApiError(
      'model_unavailable',
      'The model gave no valid reply; the guide is unchanged',
    );
  }

  const isCommitted = await commitGuide(db, scanId, source, draft);
  const guide = await getGuideByScanId(db, scanId);
  // A first generation that loses to the background job is answered with that job's guide.
  if (!isCommitted && isRegeneration) {
    throw new ApiError('guide_conflict', `Another request replaced the guide of scan ${scanId}`);
  }
  return guide;
}

/** Per step, the latest updatedAt wins. An id that is not a step of this guide is ignored. */
export async function updateStepCompletion(
  { db }: Pick<Dependencies, 'db'>,
  userId: string,
  guideId: string,
  completions: StepCompletion[],
): Promise<Guide> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    const [guide] = await transaction
      .select({ scanId: guides.scanId })
      .from(guides)
      .innerJoin(scans, eq(scans.id, guides.scanId))
      .where(and(eq(guides.id, guideId), eq(scans.userId, userId)));
    if (!guide) throw new NotFoundError(`Guide ${guideId} does not exist`);

    let hasChanged = false;
    for (const { id, done, updatedAt } of completions) {
      const { rowCount } = await transaction
        .update(guideSteps)
        .set({ done, updatedAt })
        .where(
          and(
            eq(guideSteps.id, id),
            eq(guideSteps.guideId, guideId),
            or(isNull(guideSteps.updatedAt), lte(guideSteps.updatedAt, updatedAt)),
          ),
        );
      hasChanged ||= rowCount === 1;
    }

    if (hasChanged) await markScanUpdated(transaction, guide.scanId);
    return getGuideByScanId(transaction, guide.scanId);
  });
}
