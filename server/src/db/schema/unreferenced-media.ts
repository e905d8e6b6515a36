import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.js';

/** Files that may exist without a scan: before its insert, or after its deletion. */
export const unreferencedMedia = pgTable('unreferenced_media', {
  mediaPath: text().primaryKey(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});
