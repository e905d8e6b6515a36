import type { Diagnosis } from '../analysis/diagnosis.schemas.js';
import { getWearLevel } from '../analysis/scan-result.js';
import type { SafetyRisk, WearLevel } from '../scans/scans.schemas.js';
import { calculateWearScore, type MeasurementValues } from './measurement-score.js';
import type { MeasuredComponent } from './measurements.schemas.js';

interface PartWording {
  /** The start of a title, such as "Pads are". */
  subject: string;
  describeValues(values: MeasurementValues): string;
  replacement: string;
  riskAtLimit: SafetyRisk;
  summaryAtLimit: string;
  adviceAtLimit: string;
}

const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 3 });

function describeThickness({ measuredValue, nominalValue, limitValue }: MeasurementValues): string {
  const [measured, nominal, limit] = [measuredValue, nominalValue, limitValue].map(
    numberFormat.format,
  );
  return `You measured ${measured} mm. The thickness is ${nominal} mm when new, and the limit is ${limit} mm.`;
}

function describeElongation({ measuredValue, limitValue }: MeasurementValues): string {
  const [measured, limit] = [measuredValue, limitValue].map(numberFormat.format);
  return `You measured ${measured}% stretch. The limit for this chain is ${limit}%.`;
}

const ROTOR_WORDING: PartWording = {
  subject: 'Rotor is',
  describeValues: describeThickness,
  replacement: 'a new rotor and pads',
  riskAtLimit: 'unsafe',
  summaryAtLimit: 'A rotor this thin can crack or buckle under hard braking.',
  adviceAtLimit: 'Measure the other rotor too.',
};

const WORDING_BY_COMPONENT: Record<MeasuredComponent, PartWording> = {
  chain: {
    subject: 'Chain is',
    describeValues: describeElongation,
    replacement: 'a new chain',
    riskAtLimit: 'caution',
    summaryAtLimit:
      'A chain this worn can skip under power, so avoid hard starts and standing climbs.',
    adviceAtLimit: 'If the new chain skips, the cassette is worn and needs replacing too.',
  },
  brake_pads: {
    subject: 'Pads are',
    describeValues: describeThickness,
    replacement: 'new pads',
    riskAtLimit: 'unsafe',
    summaryAtLimit:
      'Pads this thin can wear through to metal, and then the brake may not stop you.',
    adviceAtLimit: 'Check the pads on the other wheel too.',
  },
  rotor_front: ROTOR_WORDING,
  rotor_rear: ROTOR_WORDING,
};

const TITLE_ENDING_BY_WEAR_LEVEL: Record<WearLevel, string> = {
  good: 'well within the wear limit',
  watch: 'more than halfway to the wear limit',
  danger: 'at or past the wear limit',
};

function listActionItems(wearLevel: WearLevel, wording: PartWording): Diagnosis['actionItems'] {
  switch (wearLevel) {
    case 'good':
      return [
        { text: 'Keep riding, and measure again in a month or two.', urgency: 'keep_riding' },
      ];
    case 'watch':
      return [
        { text: 'Measure again in two weeks, or sooner if you ride a lot.', urgency: 'monitor' },
        { text: `Have ${wording.replacement} ready to fit.`, urgency: 'monitor' },
      ];
    case 'danger':
      return [
        { text: `Fit ${wording.replacement} now.`, urgency: 'replace_now' },
        { text: wording.adviceAtLimit, urgency: 'monitor' },
      ];
  }
}

export function diagnoseMeasurement(
  component: MeasuredComponent,
  values: MeasurementValues,
): Diagnosis {
  const wording = WORDING_BY_COMPONENT[component];
  const wearScore = calculateWearScore(values);
  const wearLevel = getWearLevel(wearScore);
  const isAtLimit = wearLevel === 'danger';

  return {
    wearScore,
    safetyRisk: isAtLimit ? wording.riskAtLimit : 'safe',
    safetySummary: isAtLimit
      ? wording.summaryAtLimit
      : 'Your measurement is within the limit. It shows wear only, so look for damage too.',
    issues: [
      {
        title: `${wording.subject} ${TITLE_ENDING_BY_WEAR_LEVEL[wearLevel]}`,
        explanation: wording.describeValues(values),
        confidence: 'high',
      },
    ],
    actionItems: listActionItems(wearLevel, wording),
  };
}
