import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { type Queryable, runTransaction, type Transaction } from '../../db/client.js';
import { bikes, scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { lockUser } from '../account/users.js';
import { replaceMismatchedGuides } from '../guides/guide-replacement.js';
import { deleteScanRows, deleteUnreferencedMedia } from '../scans/media-cleanup.js';
import type { Bike, BikeInput, BikeUpdate } from './bikes.schemas.js';

const MAX_BIKES_PER_USER = 50;

const { userId: _userId, ...bikeColumns } = getTableColumns(bikes);

function matchOwnedBike(userId: string, bikeId: string): SQL | undefined {
  return and(eq(bikes.id, bikeId), eq(bikes.userId, userId));
}

export async function listBikes(db: Queryable, userId: string): Promise<Bike[]> {
  return db
    .select(bikeColumns)
    .from(bikes)
    .where(eq(bikes.userId, userId))
    .orderBy(bikes.createdAt, bikes.id);
}

/** Throws NotFoundError unless the bike exists and belongs to userId. */
export async function getBike(db: Queryable, userId: string, bikeId: string): Promise<Bike> {
  const [bike] = await db.select(bikeColumns).from(bikes).where(matchOwnedBike(userId, bikeId));
  if (!bike) throw new NotFoundError(`Bike ${bikeId} does not exist`);
  return bike;
}

async function applyBikeUpdate(
  transaction: Transaction,
  bike: Bike,
  update: BikeUpdate,
): Promise<Bike> {
  const updatedBike = { ...bike, ...update };

  await replaceMismatchedGuides(transaction, eq(scans.bikeId, bike.id), updatedBike);
  if (Object.keys(update).length > 0) {
    await transaction.update(bikes).set(update).where(eq(bikes.id, bike.id));
  }
  return updatedBike;
}

/** A repeated id updates that bike, because the user may edit the input before a retry. */
export async function createBike(
  { db }: Dependencies,
  userId: string,
  { id = randomUUID(), ...input }: BikeInput,
): Promise<Bike> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    const [existingBike] = await transaction
      .select(bikeColumns)
      .from(bikes)
      .where(matchOwnedBike(userId, id));
    if (existingBike) return applyBikeUpdate(transaction, existingBike, input);

    const bikeCount = await transaction.$count(bikes, eq(bikes.userId, userId));
    if (bikeCount >= MAX_BIKES_PER_USER) {
      throw new ApiError(
        'bike_limit_reached',
        `A user may have ${MAX_BIKES_PER_USER} bikes at most`,
      );
    }
    await transaction
      .insert(bikes)
      .values({ ...input, id, userId })
      .onConflictDoNothing();
    return getBike(transaction, userId, id);
  });
}

export async function updateBike(
  { db }: Dependencies,
  userId: string,
  bikeId: string,
  update: BikeUpdate,
): Promise<Bike> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    return applyBikeUpdate(transaction, await getBike(transaction, userId, bikeId), update);
  });
}

export async function deleteBike(
  dependencies: Dependencies,
  userId: string,
  bikeId: string,
): Promise<void> {
  const mediaPaths = await runTransaction(dependencies.db, async (transaction) => {
    await lockUser(transaction, userId);
    await getBike(transaction, userId, bikeId);
    const scanMediaPaths = await deleteScanRows(transaction, eq(scans.bikeId, bikeId));
    await transaction.delete(bikes).where(eq(bikes.id, bikeId));
    return scanMediaPaths;
  });

  await deleteUnreferencedMedia(dependencies, mediaPaths);
}
