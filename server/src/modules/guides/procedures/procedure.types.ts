import type { BikeRow, ScanRow } from '../../../db/schema/index.js';
import type { Difficulty } from '../guides.schemas.js';

export type ProcedureId =
  | 'clean_chain'
  | 'replace_chain'
  | 'replace_disc_pads'
  | 'replace_rim_pads'
  | 'service_brake'
  | 'replace_rotor'
  | 'inspect_tire'
  | 'replace_tire'
  | 'clean_cassette'
  | 'replace_cassette'
  | 'trace_drivetrain_click'
  | 'inspect_belt'
  | 'check_motor'
  | 'damaged_battery'
  | 'general_inspection';

/** The properties of the bike, and of the wheel under repair, that a procedure can depend on. */
export interface Equipment {
  brakeType: NonNullable<BikeRow['brakeType']>;
  driveType: NonNullable<BikeRow['driveType']>;
  motorPosition: NonNullable<BikeRow['motorPosition']>;
  wheelPosition: NonNullable<ScanRow['wheelPosition']>;
  wheelHub: 'motor' | 'plain';
}

/** A null property is unknown. */
export type KnownEquipment = { [Key in keyof Equipment]: Equipment[Key] | null };

/** Holds when every listed property has the listed value. */
export type EquipmentCondition = Partial<Equipment>;

export interface ProcedureStep {
  instruction: string;
  tip?: string;
  warning?: string;
  tools?: string[];
  parts?: string[];
  appliesTo?: EquipmentCondition;
  /** The model may omit the step. A step with a warning is never optional. */
  isOptional?: boolean;
  /** Added to the procedure's `estMinutes` when the step is included. */
  extraMinutes?: number;
}

export interface Procedure {
  id: ProcedureId;
  title: string;
  summary: string;
  /** Tells the diagnosis model when to select the procedure. */
  indication: string;
  difficulty: Difficulty;
  estMinutes: number;
  appliesTo?: EquipmentCondition;
  /** The last step is the final test. */
  steps: ProcedureStep[];
}
