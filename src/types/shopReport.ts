import type { PartCondition } from '@/utils/partConditions';
import type { Bike, Scan, ServiceRecord } from './api';
import type { DoneScanSummary } from './scan';

/** What a bike's report covers. Every list of scans or repairs is in display order. */
export interface ShopReportContents {
  bike: Bike;
  conditions: PartCondition[];
  openFindings: DoneScanSummary[];
  measurements: DoneScanSummary[];
  /** Older measurements that `measurements` leaves out. */
  omittedMeasurementCount: number;
  /** Scans that still wait for their result. */
  pendingScanCount: number;
  repairs: ServiceRecord[];
}

export interface ShopReport extends ShopReportContents {
  createdAt: Date;
  /** By scan id. Lacks a detail that could not be loaded. */
  details: Map<string, Scan>;
  /** Data URIs by scan id. Lacks a photo that could not be loaded. */
  photos: Map<string, string>;
}
