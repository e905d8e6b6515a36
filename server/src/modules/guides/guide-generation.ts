import { type Database, runTransaction } from '../../db/client.js';
import type { Dependencies } from '../../dependencies.js';
import { ModelError } from '../../infrastructure/model-error.js';
import { tryLockUser } from '../account/users.js';
import { buildGuideData, GUIDE_INSTRUCTIONS } from './guide-prompt.js';
import { findGuideSource, type GuideSource, saveGuide } from './guide-storage.js';
import type { GuideDraft, GuideInput } from './guides.types.js';
import { applyPersonalisation, createPersonalisationSchema } from './personalisation.js';
import { buildReferenceGuide, isGuideValidForBike } from './reference-guide.js';

/** Undefined when the model gives no valid reply. */
export async function tryDraftGuide(
  { logger, modelClient }: Dependencies,
  scanId: string,
  input: GuideInput,
): Promise<GuideDraft | undefined> {
  const reference = buildReferenceGuide(input);
  // This procedure has no repair to personalise, and unchecked advice on it is a fire risk.
  if (reference.procedureId === 'damaged_battery') return reference;

  try {
    const { reply } = await modelClient.requestJson({
      schemaName: 'guide',
      schema: createPersonalisationSchema(reference, input.bike),
      instructions: GUIDE_INSTRUCTIONS,
      data: buildGuideData(input, reference),
    });
    return applyPersonalisation(reference, reply);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    logger.warn({ err: error, scanId }, 'Guide request failed');
    return undefined;
  }
}

/**
 * Stores `draft`, or the reference guide if there is no draft or the bike no longer matches it.
 * Returns false, changing nothing, if the scan was deleted or got another guide since `source` was read.
 */
export async function commitGuide(
  db: Database,
  scanId: string,
  source: GuideSource,
  draft: GuideDraft | undefined,
): Promise<boolean> {
  return runTransaction(db, async (transaction) => {
    await tryLockUser(transaction, source.userId);
    const latestSource = await findGuideSource(transaction, scanId);
    if (latestSource?.userId !== source.userId) return false;
    if (latestSource.currentGuideId !== source.currentGuideId) return false;

    const isDraftUsable = draft && isGuideValidForBike(source.input, latestSource.input.bike);
    await saveGuide(
      transaction,
      scanId,
      isDraftUsable ? draft : buildReferenceGuide(latestSource.input),
    );
    return true;
  });
}
