import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.js';
import { scans } from './scans.js';

export const difficultyEnum = pgEnum('difficulty', ['easy', 'medium', 'hard']);

export const guides = pgTable(
  'guides',
  {
    id: uuid().primaryKey().defaultRandom(),
    scanId: uuid()
      .notNull()
      .unique('guides_scan_id_unique')
      .references(() => scans.id, { onDelete: 'cascade' }),
    procedureId: text().notNull(),
    title: text().notNull(),
    summary: text().notNull(),
    difficulty: difficultyEnum().notNull(),
    estMinutes: integer().notNull(),
    tools: text().array().notNull(),
    parts: text().array().notNull(),
    safetyWarning: text(),
    isPersonalised: boolean().notNull(),
    version: integer().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    check('guides_est_minutes_range', sql`${table.estMinutes} > 0`),
    check('guides_version_range', sql`${table.version} >= 1`),
  ],
);

export const guideSteps = pgTable(
  'guide_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    guideId: uuid()
      .notNull()
      .references(() => guides.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    instruction: text().notNull(),
    tip: text(),
    warning: text(),
    done: boolean().notNull().default(false),
    /** Time of the last change to done, by the client's clock. */
    updatedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    unique('guide_steps_guide_id_order_unique').on(table.guideId, table.order),
    check('guide_steps_order_range', sql`${table.order} >= 1`),
  ],
);
