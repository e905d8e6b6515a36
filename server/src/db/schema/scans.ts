import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AcousticFeatures } from '../../modules/analysis/audio/audio.schemas.js';
import { users } from './accounts.js';
import { bikes } from './bikes.js';
import { TIMESTAMP_OPTIONS } from './columns.js';

export const scanKindEnum = pgEnum('scan_kind', ['photo', 'audio', 'measurement']);
export const componentEnum = pgEnum('component', [
  'chain',
  'brake_pads',
  'tire_front',
  'tire_rear',
  'rotor_front',
  'rotor_rear',
  'cassette',
  'motor',
  'drivetrain',
  'brakes',
  'other',
]);
export const wheelPositionEnum = pgEnum('wheel_position', ['front', 'rear']);
export const noiseConditionEnum = pgEnum('noise_condition', [
  'pedalling',
  'coasting',
  'braking',
  'assist',
  'unknown',
]);
export const scanStatusEnum = pgEnum('scan_status', ['analysing', 'done', 'failed']);
export const scanErrorCodeEnum = pgEnum('scan_error_code', [
  'unrecognised',
  'model_unavailable',
  'invalid_model_response',
]);
export const wearLevelEnum = pgEnum('wear_level', ['good', 'watch', 'danger']);
export const safetyRiskEnum = pgEnum('safety_risk', ['safe', 'caution', 'unsafe']);
export const confidenceEnum = pgEnum('confidence', ['low', 'medium', 'high']);
export const urgencyEnum = pgEnum('urgency', [
  'keep_riding',
  'monitor',
  'service_soon',
  'replace_now',
]);

export const scans = pgTable(
  'scans',
  {
    /** Chosen by the client, which makes a repeated upload idempotent. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    bikeId: uuid()
      .notNull()
      .references(() => bikes.id, { onDelete: 'cascade' }),
    kind: scanKindEnum().notNull(),
    component: componentEnum().notNull(),
    wheelPosition: wheelPositionEnum(),
    note: text(),
    noiseCondition: noiseConditionEnum(),
    mediaPath: text(),
    durationSec: integer(),
    acousticFeatures: jsonb().$type<AcousticFeatures>(),
    measuredValue: doublePrecision(),
    nominalValue: doublePrecision(),
    limitValue: doublePrecision(),
    /** The UTC month that a successful analysis is charged to, fixed at upload or retry. */
    usageMonth: text(),
    status: scanStatusEnum().notNull(),
    errorCode: scanErrorCodeEnum(),
    unrecognisedReason: text(),
    wearLevel: wearLevelEnum(),
    wearScore: integer(),
    safetyRisk: safetyRiskEnum(),
    safetySummary: text(),
    /** headline and highestUrgency repeat issues and action items, so a list needs no join. */
    headline: text(),
    highestUrgency: urgencyEnum(),
    procedureId: text(),
    modelName: text(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    analysedAt: timestamp(TIMESTAMP_OPTIONS),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index('scans_user_timeline_index').on(table.userId, table.createdAt, table.id),
    index('scans_bike_timeline_index').on(table.bikeId, table.createdAt, table.id),
    index('scans_analysing_index')
      .on(table.userId, table.usageMonth)
      .where(sql`${table.status} = 'analysing'`),
    check('scans_wear_score_range', sql`${table.wearScore} between 0 and 100`),
    check(
      'scans_done_has_result',
      sql`(${table.status} = 'done') = (num_nulls(${table.wearLevel}, ${table.wearScore}, ${table.safetyRisk}, ${table.safetySummary}) = 0)`,
    ),
    check(
      'scans_failed_has_error_code',
      sql`(${table.status} = 'failed') = (${table.errorCode} is not null)`,
    ),
    check(
      'scans_danger_is_not_safe',
      sql`not (${table.wearLevel} = 'danger' and ${table.safetyRisk} = 'safe')`,
    ),
    check(
      'scans_capture_has_media',
      sql`(${table.kind} = 'measurement') = (${table.mediaPath} is null)`,
    ),
    check(
      'scans_measurement_has_values',
      sql`(${table.kind} = 'measurement') = (num_nulls(${table.measuredValue}, ${table.nominalValue}, ${table.limitValue}) = 0)`,
    ),
  ],
);

export const issues = pgTable(
  'issues',
  {
    id: uuid().primaryKey().defaultRandom(),
    scanId: uuid()
      .notNull()
      .references(() => scans.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    title: text().notNull(),
    explanation: text().notNull(),
    confidence: confidenceEnum().notNull(),
  },
  (table) => [unique('issues_scan_id_order_unique').on(table.scanId, table.order)],
);

export const actionItems = pgTable(
  'action_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    scanId: uuid()
      .notNull()
      .references(() => scans.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    text: text().notNull(),
    urgency: urgencyEnum().notNull(),
  },
  (table) => [unique('action_items_scan_id_order_unique').on(table.scanId, table.order)],
);

export type ScanRow = typeof scans.$inferSelect;
