import type { RubricName } from '../../../src/modules/analysis/photo/rubrics.js';
import type { FindingsBySeverity } from '../condition.js';
import { BELT_FINDINGS } from './belt.js';
import { CASSETTE_FINDINGS } from './cassette.js';
import { CHAIN_FINDINGS } from './chain.js';
import { DISC_PADS_FINDINGS } from './disc-pads.js';
import { OTHER_FINDINGS } from './other.js';
import { RIM_PADS_FINDINGS } from './rim-pads.js';
import { ROTOR_FINDINGS } from './rotor.js';
import { TIRE_FINDINGS } from './tire.js';

export const PHOTO_FINDINGS: Record<RubricName, FindingsBySeverity> = {
  belt: BELT_FINDINGS,
  cassette: CASSETTE_FINDINGS,
  chain: CHAIN_FINDINGS,
  discPads: DISC_PADS_FINDINGS,
  other: OTHER_FINDINGS,
  rimPads: RIM_PADS_FINDINGS,
  rotor: ROTOR_FINDINGS,
  tire: TIRE_FINDINGS,
};
