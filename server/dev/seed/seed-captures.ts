import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getOnlyRow, runTransaction } from '../../src/db/client.js';
import { type BikeRow, type ScanRow, scans } from '../../src/db/schema/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createMediaPath } from '../../src/infrastructure/media-storage.js';
import { getUsageMonth, incrementScansUsed } from '../../src/modules/account/usage.js';
import { getAnalyser } from '../../src/modules/analysis/analysers.js';
import { failScan, saveDiagnosis } from '../../src/modules/analysis/analysis.service.js';
import { selectCandidateCauses } from '../../src/modules/analysis/audio/candidate-causes.js';
import type { Diagnosis } from '../../src/modules/analysis/diagnosis.schemas.js';
import { buildGuideData } from '../../src/modules/guides/guide-prompt.js';
import { saveGuide } from '../../src/modules/guides/guide-storage.js';
import { applyPersonalisation } from '../../src/modules/guides/personalisation.js';
import { buildReferenceGuide } from '../../src/modules/guides/reference-guide.js';
import type { ScanUpload } from '../../src/modules/scans/scans.schemas.js';
import { selectCondition } from '../fake-model/condition.js';
import { createGuideReply } from '../fake-model/guide-reply.js';
import { createPhotoDiagnosis } from '../fake-model/photo-diagnosis.js';
import { UNRECOGNISED_PHOTO_REASON } from '../fake-model/replies.js';
import { FAKE_MODEL_NAME } from '../fake-model/server.js';
import { createSoundDiagnosis } from '../fake-model/sound-diagnosis.js';
import { renderSamplePhoto } from '../sample-photos/sample-photos.js';
import type { SeedPhoto, SeedScan, SeedSound } from './history.types.js';
import { getPastDate } from './past-date.js';

/** No modelClient and no jobQueue: the configured model may be a real one. */
export interface SeedContext extends Pick<Dependencies, 'db' | 'mediaStorage'> {
  bike: BikeRow;
}

async function insertCapture(
  { db, mediaStorage, bike }: SeedContext,
  capture: SeedScan & Pick<ScanUpload, 'kind' | 'noiseCondition'>,
  media: Buffer,
): Promise<ScanRow> {
  const { kind, component, wheelPosition, note, noiseCondition } = capture;
  const { file, scanColumns } = await getAnalyser(kind).prepareMedia(media);
  const mediaPath = createMediaPath(bike.userId, file);
  await mediaStorage.saveMedia(mediaPath, file);
  const createdAt = getPastDate(capture.daysAgo);
  return getOnlyRow(
    await db
      .insert(scans)
      .values({
        ...scanColumns,
        id: randomUUID(),
        userId: bike.userId,
        bikeId: bike.id,
        kind,
        component,
        wheelPosition,
        note,
        noiseCondition,
        mediaPath,
        status: 'analysing',
        usageMonth: getUsageMonth(createdAt),
        createdAt,
      })
      .returning(),
  );
}

async function saveResult(
  { db, bike }: SeedContext,
  scan: ScanRow,
  diagnosis: Diagnosis,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const doneScan = await saveDiagnosis(transaction, scan.id, diagnosis, FAKE_MODEL_NAME);
    await incrementScansUsed(transaction, scan.userId, getUsageMonth(scan.createdAt));

    const guideInput = { ...scan, ...diagnosis, ...doneScan, bike };
    const reference = buildReferenceGuide(guideInput);
    const personalisation = createGuideReply(buildGuideData(guideInput, reference));
    await saveGuide(transaction, scan.id, applyPersonalisation(reference, personalisation));
  });
}

/** Returns the scan's id, as do seedUnrecognisedPhoto() and seedSound(). */
export async function seedPhoto(context: SeedContext, photo: SeedPhoto): Promise<string> {
  const { component, wearScore, isUnsafe } = photo;
  const media = await renderSamplePhoto(component, wearScore);
  const scan = await insertCapture(context, { ...photo, kind: 'photo' }, media);

  const condition = selectCondition(
    { scenario: isUnsafe ? 'unsafe' : 'automatic', wearScore },
    scan.id,
  );
  await saveResult(
    context,
    scan,
    createPhotoDiagnosis({ component, bike: context.bike }, condition),
  );
  return scan.id;
}

export async function seedUnrecognisedPhoto(
  context: SeedContext,
  photo: SeedScan,
): Promise<string> {
  const mediaOfAnotherPart = await renderSamplePhoto('other', 30);
  const scan = await insertCapture(context, { ...photo, kind: 'photo' }, mediaOfAnotherPart);

  await failScan(context.db, scan.id, {
    errorCode: 'unrecognised',
    unrecognisedReason: UNRECOGNISED_PHOTO_REASON,
    modelName: FAKE_MODEL_NAME,
  });
  return scan.id;
}

export async function seedSound(context: SeedContext, sound: SeedSound): Promise<string> {
  const media = await readFile(new URL(`../sample-sounds/${sound.fileName}`, import.meta.url));
  const scan = await insertCapture(context, { ...sound, kind: 'audio' }, media);
  const { acousticFeatures } = scan;
  if (!acousticFeatures) throw new Error(`${sound.fileName} has no acousticFeatures`);

  const candidateCauses = selectCandidateCauses({ scan, bike: context.bike }, acousticFeatures);
  const diagnosis = createSoundDiagnosis(
    { acousticFeatures, candidateCauses },
    { scenario: 'automatic' },
  );
  await saveResult(context, scan, diagnosis);
  return scan.id;
}
