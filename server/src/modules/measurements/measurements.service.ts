import { runTransaction } from '../../db/client.js';
import { scans } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ValidationError } from '../../http/errors.js';
import { lockUser } from '../account/users.js';
import { saveDiagnosis } from '../analysis/analysis.service.js';
import { getBike } from '../bikes/bikes.service.js';
import { saveGuide } from '../guides/guide-storage.js';
import { buildReferenceGuide } from '../guides/reference-guide.js';
import { getScan, isScanIdTaken } from '../scans/scans.queries.js';
import type { Scan } from '../scans/scans.schemas.js';
import { diagnoseMeasurement } from './measurement-diagnosis.js';
import { findImplausibleValues } from './measurement-plausibility.js';
import type { MeasurementInput } from './measurements.schemas.js';

/** Calls no model and uses no quota. A repeated id returns the existing scan. */
export async function createMeasurement(
  { db }: Pick<Dependencies, 'db'>,
  userId: string,
  input: MeasurementInput,
): Promise<Scan> {
  const fieldErrors = findImplausibleValues(input.component, input);
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);

  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    if (await isScanIdTaken(transaction, input.id)) return getScan(transaction, userId, input.id);

    const bike = await getBike(transaction, userId, input.bikeId);
    const diagnosis = diagnoseMeasurement(input.component, input);
    await transaction
      .insert(scans)
      .values({ ...input, userId, kind: 'measurement', status: 'analysing' });
    const doneScan = await saveDiagnosis(transaction, input.id, diagnosis, null);
    if (!doneScan) throw new Error(`Scan ${input.id} was not analysing after its insert`);

    await saveGuide(
      transaction,
      input.id,
      buildReferenceGuide({ ...diagnosis, ...doneScan, bike }),
    );
    return getScan(transaction, userId, input.id);
  });
}
