import type { ErrorCode, NoiseCondition, SafetyRisk, Scan, ScanSummary, WearLevel } from './api';
import type { PartFields } from './part';

export type ClientErrorCode = 'network_error' | 'unexpected_error' | 'storage_full' | 'media_lost';
export type AppErrorCode = ErrorCode | ClientErrorCode;

/** What the rider entered for a new scan. */
export type ScanDraft = PartFields & { bikeId: string; note: string | null } & (
    | { kind: 'photo' }
    | { kind: 'audio'; noiseCondition: NoiseCondition }
    | { kind: 'measurement'; measuredValue: number; nominalValue: number; limitValue: number }
  );

/** A scan that the server has not accepted yet. It is pending while `errorCode` is null. */
export type QueuedScan = ScanDraft & {
  id: string;
  userId: string;
  createdAt: string;
  errorCode: AppErrorCode | null;
};

export interface DoneScanFields {
  status: 'done';
  wearLevel: WearLevel;
  wearScore: number;
  safetyRisk: SafetyRisk;
}

export type DoneScanSummary = ScanSummary & DoneScanFields;
export type DoneScan = Scan & DoneScanFields;
