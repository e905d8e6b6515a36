import type { BikeRow, ScanRow } from '../../db/schema/index.js';
import type { Guide } from './guides.schemas.js';

export type BikeConfiguration = Pick<BikeRow, 'motorPosition' | 'brakeType' | 'driveType'>;

export interface ScannedPart extends Pick<ScanRow, 'component' | 'wheelPosition'> {
  bike: BikeConfiguration;
}

/** Everything that a guide is derived from: a done scan, its findings and its bike. */
export interface GuideInput
  extends ScannedPart, Pick<ScanRow, 'wearLevel' | 'safetyRisk' | 'procedureId' | 'note'> {
  issues: { title: string; explanation: string }[];
  actionItems: { text: string; urgency: NonNullable<ScanRow['highestUrgency']> }[];
}

export interface DraftStep {
  instruction: string;
  tip: string | null;
  warning: string | null;
  isOptional: boolean;
  tools: string[];
  parts: string[];
}

/** A guide before it is stored. Tools and parts stay on the steps, so an omitted step drops them. */
export interface GuideDraft extends Pick<
  Guide,
  | 'procedureId'
  | 'title'
  | 'summary'
  | 'difficulty'
  | 'estMinutes'
  | 'safetyWarning'
  | 'isPersonalised'
> {
  steps: DraftStep[];
}
