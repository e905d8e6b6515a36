import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { type Queryable, runTransaction } from '../../db/client.js';
import { scans, serviceRecords } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { NotFoundError } from '../../http/errors.js';
import { lockUser } from '../account/users.js';
import { getBike } from '../bikes/bikes.service.js';
import type { ServiceRecord, ServiceRecordInput } from './service-records.schemas.js';

const { userId: _userId, ...recordColumns } = getTableColumns(serviceRecords);

function matchOwnedRecord(userId: string, recordId: string): SQL | undefined {
  return and(eq(serviceRecords.id, recordId), eq(serviceRecords.userId, userId));
}

/** A record may be sent long after it was made: its scan may be deleted, or on another bike. */
async function resolveReferences(
  db: Queryable,
  userId: string,
  { bikeId, scanId }: ServiceRecordInput,
): Promise<Pick<ServiceRecord, 'bikeId' | 'scanId'>> {
  if (scanId) {
    const [scanReferences] = await db
      .select({ bikeId: scans.bikeId, scanId: scans.id })
      .from(scans)
      .where(and(eq(scans.id, scanId), eq(scans.userId, userId)));
    if (scanReferences) return scanReferences;
  }

  await getBike(db, userId, bikeId);
  return { bikeId, scanId: null };
}

export async function listServiceRecords(db: Queryable, userId: string): Promise<ServiceRecord[]> {
  return db
    .select(recordColumns)
    .from(serviceRecords)
    .where(eq(serviceRecords.userId, userId))
    .orderBy(desc(serviceRecords.performedAt), desc(serviceRecords.id));
}

/** A repeated id returns the existing record. */
export async function createServiceRecord(
  { db }: Pick<Dependencies, 'db'>,
  userId: string,
  input: ServiceRecordInput,
): Promise<ServiceRecord> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    const references = await resolveReferences(transaction, userId, input);
    // Every other component's name already says which wheel it is on, if any.
    const wheelPosition = input.component === 'brake_pads' ? input.wheelPosition : null;
    await transaction
      .insert(serviceRecords)
      .values({ ...input, ...references, wheelPosition, userId })
      .onConflictDoNothing();

    const [record] = await transaction
      .select(recordColumns)
      .from(serviceRecords)
      .where(matchOwnedRecord(userId, input.id));
    if (!record) throw new NotFoundError(`Service record ${input.id} does not exist`);
    return record;
  });
}

export async function deleteServiceRecord(
  { db }: Dependencies,
  userId: string,
  recordId: string,
): Promise<void> {
  const { rowCount } = await db.delete(serviceRecords).where(matchOwnedRecord(userId, recordId));
  if (rowCount === 0) throw new NotFoundError(`Service record ${recordId} does not exist`);
}
