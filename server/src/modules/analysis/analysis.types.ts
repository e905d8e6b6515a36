import type { ScanRow } from '../../db/schema/index.js';
import type { MediaFile } from '../../infrastructure/media-storage.js';
import type { ModelClient } from '../../infrastructure/model-client.js';
import type { Bike } from '../bikes/bikes.schemas.js';
import type { Diagnosis } from './diagnosis.schemas.js';

export interface PreparedMedia {
  file: MediaFile;
  scanColumns?: Partial<Pick<ScanRow, 'durationSec' | 'acousticFeatures'>>;
}

export interface AnalysisSubject {
  scan: Pick<
    ScanRow,
    'component' | 'wheelPosition' | 'note' | 'noiseCondition' | 'acousticFeatures'
  >;
  bike: Pick<Bike, 'make' | 'model' | 'motorPosition' | 'brakeType' | 'driveType'>;
  /** The content that prepareMedia() returned. */
  media: Buffer;
}

export type AnalysisOutcome =
  | { recognised: true; diagnosis: Diagnosis; modelName: string }
  /** modelName is null when the media was rejected without a model call. */
  | { recognised: false; unrecognisedReason: string; modelName: string | null };

/** Everything that differs between a photo scan and an audio scan. */
export interface Analyser {
  /** Runs during the upload. Throws ApiError for a file that must be refused. */
  prepareMedia(upload: Buffer): Promise<PreparedMedia>;
  /** Runs in the job. Throws ModelError when the model gives no valid reply. */
  diagnose(modelClient: ModelClient, subject: AnalysisSubject): Promise<AnalysisOutcome>;
}
