import type { BikeInput } from '../../src/modules/bikes/bikes.schemas.js';
import type { MeasurementValues } from '../../src/modules/measurements/measurement-score.js';
import type { MeasuredComponent } from '../../src/modules/measurements/measurements.schemas.js';
import type { Component, ScanUpload } from '../../src/modules/scans/scans.schemas.js';
import type { ServiceRecordInput } from '../../src/modules/service-records/service-records.schemas.js';

export interface SeedRepair extends Pick<ServiceRecordInput, 'serviceAction' | 'note'> {
  daysAgo: number;
}

export interface SeedScan extends Pick<ScanUpload, 'wheelPosition' | 'note'> {
  daysAgo: number;
  component: Component;
  /** How many of the guide's first steps are done. */
  doneStepCount?: number;
  /** A service record that answers this scan. */
  repair?: SeedRepair;
}

export interface SeedPhoto extends SeedScan {
  wearScore: number;
  isUnsafe?: boolean;
}

export interface SeedSound extends SeedScan, Pick<ScanUpload, 'noiseCondition'> {
  /** A file in dev/sample-sounds. */
  fileName: string;
}

export interface SeedMeasurement extends SeedScan, MeasurementValues {
  component: MeasuredComponent;
}

export interface BikeHistory {
  bike: BikeInput;
  photos: SeedPhoto[];
  unrecognisedPhotos: SeedScan[];
  sounds: SeedSound[];
  measurements: SeedMeasurement[];
}
