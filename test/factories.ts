import { randomUUID } from 'node:crypto';
import type { Bike, Guide, Scan, ServiceRecord, User } from '@/types/api';
import type { QueuedScan } from '@/types/scan';

const DAY_MS = 86_400_000;

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const BIKE_ID = '22222222-2222-4222-8222-222222222222';

export function getDateDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildUser({
  scansUsed = 0,
  ...overrides
}: Partial<User> & { scansUsed?: number } = {}): User {
  const resetsAt = getDateDaysAgo(-10);
  return {
    id: USER_ID,
    email: 'rider@example.com',
    createdAt: getDateDaysAgo(400),
    isPro: false,
    proExpiresAt: overrides.isPro ? getDateDaysAgo(-30) : null,
    hasPassword: true,
    usage: {
      month: resetsAt.slice(0, 7),
      scansUsed,
      scanLimit: overrides.isPro ? null : 3,
      resetsAt,
    },
    ...overrides,
  };
}

export function buildBike(overrides: Partial<Bike> = {}): Bike {
  return {
    id: BIKE_ID,
    nickname: 'Commuter',
    make: 'Tern',
    model: 'GSD',
    motorPosition: 'mid',
    brakeType: null,
    driveType: null,
    createdAt: getDateDaysAgo(400),
    ...overrides,
  };
}

export function buildGuide(overrides: Partial<Guide> = {}): Guide {
  return {
    id: randomUUID(),
    scanId: randomUUID(),
    procedureId: 'clean_chain',
    title: 'Clean and oil the chain',
    summary: 'The chain is dry and has some surface rust.',
    difficulty: 'easy',
    estMinutes: 20,
    tools: ['Degreaser', 'Rag'],
    parts: ['Chain oil'],
    safetyWarning: 'Switch off the bike and remove the battery.',
    isPersonalised: true,
    version: 1,
    createdAt: getDateDaysAgo(1),
    steps: [1, 2, 3, 4, 5, 6].map((order) => ({
      id: randomUUID(),
      order,
      instruction: `Instruction ${order}`,
      tip: null,
      warning: null,
      done: false,
      updatedAt: null,
    })),
    ...overrides,
  };
}

/** A done photo scan of the chain at wear level watch, with a guide. */
export function buildScan(overrides: Partial<Scan> = {}): Scan {
  const id = overrides.id ?? randomUUID();
  const createdAt = overrides.createdAt ?? getDateDaysAgo(1);
  return {
    id,
    bikeId: BIKE_ID,
    kind: 'photo',
    component: 'chain',
    wheelPosition: null,
    status: 'done',
    errorCode: null,
    wearLevel: 'watch',
    wearScore: 55,
    safetyRisk: 'caution',
    headline: 'Surface rust',
    highestUrgency: 'service_soon',
    createdAt,
    updatedAt: createdAt,
    note: null,
    noiseCondition: null,
    durationSec: null,
    safetySummary: 'A dry, rusty chain can skip under motor load.',
    unrecognisedReason: null,
    modelName: 'test-model',
    analysedAt: createdAt,
    acousticFeatures: null,
    measuredValue: null,
    nominalValue: null,
    limitValue: null,
    issues: [
      {
        id: randomUUID(),
        title: 'Surface rust',
        explanation: 'The outer plates have orange patches.',
        confidence: 'high',
      },
    ],
    actionItems: [{ id: randomUUID(), text: 'Clean and oil it', urgency: 'service_soon' }],
    guide: buildGuide({ scanId: id }),
    ...overrides,
  };
}

/** Front brake pads that must be replaced now. */
export function buildUnsafeScan(overrides: Partial<Scan> = {}): Scan {
  return buildScan({
    component: 'brake_pads',
    wheelPosition: 'front',
    wearLevel: 'danger',
    wearScore: 90,
    safetyRisk: 'unsafe',
    headline: 'Worn to the metal',
    highestUrgency: 'replace_now',
    ...overrides,
  });
}

export function buildAnalysingScan(overrides: Partial<Scan> = {}): Scan {
  return buildScan({
    status: 'analysing',
    wearLevel: null,
    wearScore: null,
    safetyRisk: null,
    headline: null,
    highestUrgency: null,
    safetySummary: null,
    modelName: null,
    analysedAt: null,
    issues: [],
    actionItems: [],
    guide: null,
    ...overrides,
  });
}

export function buildQueuedScan(overrides: Partial<QueuedScan> = {}): QueuedScan {
  return {
    id: randomUUID(),
    userId: USER_ID,
    bikeId: BIKE_ID,
    kind: 'photo',
    component: 'chain',
    wheelPosition: null,
    note: null,
    createdAt: getDateDaysAgo(0),
    errorCode: null,
    ...overrides,
  };
}

export function buildServiceRecord(overrides: Partial<ServiceRecord> = {}): ServiceRecord {
  return {
    id: randomUUID(),
    bikeId: BIKE_ID,
    component: 'chain',
    wheelPosition: null,
    serviceAction: 'replaced',
    performedAt: getDateDaysAgo(0),
    scanId: null,
    note: null,
    ...overrides,
  };
}
