import { urgencyEnum } from '../../db/schema/index.js';
import type { Urgency, WearLevel } from '../scans/scans.schemas.js';
import type { Diagnosis } from './diagnosis.schemas.js';
import { truncateText } from './truncate-text.js';

const MIN_WATCH_SCORE = 40;
export const MIN_DANGER_SCORE = 70;

const MAX_TITLE_LENGTH = 80;
const MAX_TEXT_LENGTH = 600;
const MAX_LIST_LENGTH = 8;

const RAISED_RISK_SUMMARY =
  'This needs attention soon. Ride gently and keep trips short until it has been dealt with.';
const DAMAGED_BATTERY_SUMMARY =
  'A damaged battery can catch fire. Do not ride with it or charge it.';
const REPAIR_ACTION_ITEM = {
  text: 'Repair this, or have a bike shop check it, before you rely on the bike again.',
  urgency: 'service_soon',
} as const;
const DAMAGED_BATTERY_ACTION_ITEM = {
  text: 'Stop using the battery and have a dealer replace it. The guide says how to stay safe until then.',
  urgency: 'replace_now',
} as const;

type ActionItems = Diagnosis['actionItems'];

interface ScanResult extends Diagnosis {
  wearLevel: WearLevel;
  headline: string | null;
  highestUrgency: Urgency | null;
}

export function getWearLevel(wearScore: number): WearLevel {
  if (wearScore >= MIN_DANGER_SCORE) return 'danger';
  return wearScore >= MIN_WATCH_SCORE ? 'watch' : 'good';
}

function getHighestUrgency(actionItems: ActionItems): Urgency | null {
  return (
    urgencyEnum.enumValues.findLast((urgency) =>
      actionItems.some((item) => item.urgency === urgency),
    ) ?? null
  );
}

/** Removes advice to keep riding, and adds a repair if no item asks for one. */
function requireRepair(actionItems: ActionItems): ActionItems {
  const remainingItems = actionItems.filter((item) => item.urgency !== 'keep_riding');
  const hasRepair = remainingItems.some((item) => item.urgency !== 'monitor');
  return hasRepair ? remainingItems : [REPAIR_ACTION_ITEM, ...remainingItems];
}

/** Resolves each contradiction in a diagnosis in favour of its more cautious statement. */
function applySafetyOverride(diagnosis: Diagnosis): Diagnosis {
  if (diagnosis.procedureId === 'damaged_battery' && diagnosis.safetyRisk !== 'unsafe') {
    const actionItems = [DAMAGED_BATTERY_ACTION_ITEM];
    return {
      ...diagnosis,
      actionItems,
      safetyRisk: 'unsafe',
      safetySummary: DAMAGED_BATTERY_SUMMARY,
    };
  }

  const needsRepair =
    getWearLevel(diagnosis.wearScore) === 'danger' ||
    diagnosis.safetyRisk === 'unsafe' ||
    getHighestUrgency(diagnosis.actionItems) === 'replace_now';
  if (!needsRepair) return diagnosis;

  const actionItems = requireRepair(diagnosis.actionItems);
  if (diagnosis.safetyRisk !== 'safe') return { ...diagnosis, actionItems };
  // The model's safetySummary explains "safe", which would contradict "caution".
  return { ...diagnosis, actionItems, safetyRisk: 'caution', safetySummary: RAISED_RISK_SUMMARY };
}

export function buildScanResult(rawDiagnosis: Diagnosis): ScanResult {
  const diagnosis = applySafetyOverride(rawDiagnosis);
  const issues = diagnosis.issues.slice(0, MAX_LIST_LENGTH).map((issue) => ({
    ...issue,
    title: truncateText(issue.title, MAX_TITLE_LENGTH),
    explanation: truncateText(issue.explanation, MAX_TEXT_LENGTH),
  }));
  const actionItems = diagnosis.actionItems
    .slice(0, MAX_LIST_LENGTH)
    .map((item) => ({ ...item, text: truncateText(item.text, MAX_TEXT_LENGTH) }));

  return {
    ...diagnosis,
    safetySummary: truncateText(diagnosis.safetySummary, MAX_TEXT_LENGTH),
    issues,
    actionItems,
    wearLevel: getWearLevel(diagnosis.wearScore),
    headline: issues[0]?.title ?? null,
    highestUrgency: getHighestUrgency(actionItems),
  };
}
