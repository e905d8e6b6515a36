import type { ProcedureStep } from '../procedure.types.js';
import { TOOLS } from './tools.js';

export const INFLATE_TIRE_STEP: ProcedureStep = {
  instruction: 'Inflate the tire to within the range printed on its sidewall.',
  tip: 'A heavy bike or load needs the upper part of the range.',
  warning: 'Never go above the maximum of the tire or the rim, whichever is lower.',
  tools: [TOOLS.pump],
};

export const TIRE_TEST_STEP: ProcedureStep = {
  instruction: 'Final test: ride slowly, try both brakes, then check the pressure again.',
  warning: 'If the tire thumps, wobbles or loses air, stop riding until you have found out why.',
};
