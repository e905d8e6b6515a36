import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { guides, scans } from '../../src/db/schema/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createBike } from '../../src/modules/bikes/bikes.service.js';
import { findGuideByScanId } from '../../src/modules/guides/guides.queries.js';
import { updateStepCompletion } from '../../src/modules/guides/guides.service.js';
import { createMeasurement } from '../../src/modules/measurements/measurements.service.js';
import { createServiceRecord } from '../../src/modules/service-records/service-records.service.js';
import type { BikeHistory, SeedMeasurement, SeedScan } from './history.types.js';
import { getPastDate } from './past-date.js';
import { type SeedContext, seedPhoto, seedSound, seedUnrecognisedPhoto } from './seed-captures.js';

async function seedMeasurement(
  context: SeedContext,
  { daysAgo, doneStepCount, repair, ...measurement }: SeedMeasurement,
): Promise<string> {
  const scan = await createMeasurement(context, context.bike.userId, {
    ...measurement,
    id: randomUUID(),
    bikeId: context.bike.id,
    createdAt: getPastDate(daysAgo),
  });
  return scan.id;
}

async function backdateResult({ db }: SeedContext, scanId: string, date: Date): Promise<void> {
  await db.update(scans).set({ analysedAt: date }).where(eq(scans.id, scanId));
  await db.update(guides).set({ createdAt: date }).where(eq(guides.scanId, scanId));
}

/** Stores the scan's step completions and service record. */
async function seedFollowUp(
  context: SeedContext,
  scanId: string,
  { daysAgo, component, wheelPosition, doneStepCount, repair }: SeedScan,
): Promise<void> {
  const { db, bike } = context;
  const guide = doneStepCount ? await findGuideByScanId(db, scanId) : null;
  if (guide) {
    const completions = guide.steps
      .slice(0, doneStepCount)
      .map(({ id }) => ({ id, done: true, updatedAt: getPastDate(daysAgo) }));
    await updateStepCompletion(context, bike.userId, guide.id, completions);
  }

  if (repair) {
    await createServiceRecord(context, bike.userId, {
      id: randomUUID(),
      bikeId: bike.id,
      scanId,
      component,
      wheelPosition,
      serviceAction: repair.serviceAction,
      performedAt: getPastDate(repair.daysAgo),
      note: repair.note,
    });
  }
}

async function seedResults<Scan extends SeedScan>(
  context: SeedContext,
  seedScans: Scan[],
  seedScan: (context: SeedContext, scan: Scan) => Promise<string>,
): Promise<void> {
  await Promise.all(
    seedScans.map(async (scan) => {
      const scanId = await seedScan(context, scan);
      await backdateResult(context, scanId, getPastDate(scan.daysAgo));
      await seedFollowUp(context, scanId, scan);
    }),
  );
}

export async function seedBike(
  dependencies: Dependencies,
  userId: string,
  history: BikeHistory,
): Promise<void> {
  const { db, mediaStorage } = dependencies;
  const bike = await createBike(dependencies, userId, history.bike);
  const context = { db, mediaStorage, bike: { ...bike, userId } };

  await Promise.all([
    seedResults(context, history.sounds, seedSound),
    seedResults(context, history.photos, seedPhoto),
    seedResults(context, history.measurements, seedMeasurement),
    ...history.unrecognisedPhotos.map((photo) => seedUnrecognisedPhoto(context, photo)),
  ]);
}
