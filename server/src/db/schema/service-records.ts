import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { bikes } from './bikes.js';
import { TIMESTAMP_OPTIONS } from './columns.js';
import { componentEnum, scans, wheelPositionEnum } from './scans.js';

export const serviceActionEnum = pgEnum('service_action', ['replaced', 'serviced', 'shop_checked']);

export const serviceRecords = pgTable(
  'service_records',
  {
    /** Chosen by the client, which makes a repeated request idempotent. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    bikeId: uuid()
      .notNull()
      .references(() => bikes.id, { onDelete: 'cascade' }),
    scanId: uuid().references(() => scans.id, { onDelete: 'set null' }),
    component: componentEnum().notNull(),
    wheelPosition: wheelPositionEnum(),
    serviceAction: serviceActionEnum().notNull(),
    performedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    note: text(),
  },
  (table) => [
    index('service_records_user_timeline_index').on(table.userId, table.performedAt),
    index('service_records_bike_id_index').on(table.bikeId),
    index('service_records_scan_id_index').on(table.scanId),
  ],
);
