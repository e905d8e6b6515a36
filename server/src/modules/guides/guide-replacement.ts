import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { bikes, guides, scans } from '../../db/schema/index.js';
import { getFindings } from '../scans/scans.queries.js';
import { saveGuide } from './guide-storage.js';
import type { BikeConfiguration } from './guides.types.js';
import { buildReferenceGuide, isGuideValidForBike } from './reference-guide.js';

/**
 * Among the scans that match `scanFilter`, replaces each guide that would be wrong for `newBike`
 * with its reference guide. Call it before the scans are moved or their bike is updated, with the
 * user's row lock.
 */
export async function replaceMismatchedGuides(
  transaction: Transaction,
  scanFilter: SQL,
  newBike: BikeConfiguration,
): Promise<void> {
  const hasOtherConfiguration = sql`(${bikes.motorPosition}, ${bikes.brakeType}, ${bikes.driveType})
    is distinct from (${newBike.motorPosition}, ${newBike.brakeType}, ${newBike.driveType})`;
  const rows = await transaction
    .select({ scan: scans, bike: bikes })
    .from(scans)
    .innerJoin(bikes, eq(bikes.id, scans.bikeId))
    .innerJoin(guides, eq(guides.scanId, scans.id))
    .where(and(scanFilter, hasOtherConfiguration));

  for (const { scan, bike } of rows) {
    const input = { ...scan, ...(await getFindings(transaction, scan.id)), bike };
    if (isGuideValidForBike(input, newBike)) continue;
    await saveGuide(transaction, scan.id, buildReferenceGuide({ ...input, bike: newBike }));
  }
}
