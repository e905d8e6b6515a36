import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.js';

export const signInMethodEnum = pgEnum('sign_in_method', ['password', 'link']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    /** Set by the first link sign-in; sign-up alone does not prove the address. */
    emailVerifiedAt: timestamp(TIMESTAMP_OPTIONS),
    proExpiresAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [check('users_email_lowercase', sql`${table.email} = lower(${table.email})`)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    signInMethod: signInMethodEnum().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** Keyed by email, not userId: verifying a link may create the account. */
export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    usedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index('sign_in_links_email_index').on(table.email)],
);

export const purchases = pgTable(
  'purchases',
  {
    /** The store's identifier, which stays the same across renewals. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index('purchases_user_id_index').on(table.userId)],
);

export const usageMonths = pgTable(
  'usage_months',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    scansUsed: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month] }),
    check('usage_months_month_format', sql`${table.month} ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'`),
    check('usage_months_scans_used_range', sql`${table.scansUsed} >= 0`),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
