import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { TIMESTAMP_OPTIONS } from './columns.js';

export const motorPositionEnum = pgEnum('motor_position', ['hub', 'mid', 'none']);
export const brakeTypeEnum = pgEnum('brake_type', ['disc', 'rim']);
export const driveTypeEnum = pgEnum('drive_type', ['chain', 'belt']);

export const bikes = pgTable(
  'bikes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    nickname: text().notNull(),
    make: text(),
    model: text(),
    motorPosition: motorPositionEnum(),
    brakeType: brakeTypeEnum(),
    driveType: driveTypeEnum(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index('bikes_user_id_index').on(table.userId),
    check('bikes_nickname_length', sql`char_length(${table.nickname}) between 1 and 40`),
  ],
);

export type BikeRow = typeof bikes.$inferSelect;
