import type {
  EquipmentCondition,
  ProcedureId,
} from '../../../guides/procedures/procedure.types.js';
import type { Component, NoiseCondition, SafetyRisk } from '../../../scans/scans.schemas.js';
import type { SoundPattern } from '../audio.schemas.js';

export type Rhythm = 'crank' | 'both_legs' | 'wheel' | 'chain_loop';

export interface NoiseCause {
  title: string;
  explanation: string;
  /** How the rider confirms the cause or deals with it. */
  check: string;
  safetyRisk: SafetyRisk;
  procedureId: ProcedureId;
  /** Where it belongs, then where riders may also report it. Every cause is a candidate for 'other'. */
  areas: Component[];
  conditions: NoiseCondition[];
  patterns: SoundPattern[];
  rhythms?: Rhythm[];
  appliesTo?: EquipmentCondition;
}
