import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/client.js';
import { scans } from '../../db/schema/index.js';
import { clientTimestampSchema, idSchema } from '../../http/common.schemas.js';
import { ValidationError } from '../../http/errors.js';
import type { ScanListQuery, ScanPage } from './scans.schemas.js';

const summaryColumns = {
  id: scans.id,
  bikeId: scans.bikeId,
  kind: scans.kind,
  component: scans.component,
  wheelPosition: scans.wheelPosition,
  status: scans.status,
  errorCode: scans.errorCode,
  wearLevel: scans.wearLevel,
  wearScore: scans.wearScore,
  safetyRisk: scans.safetyRisk,
  headline: scans.headline,
  highestUrgency: scans.highestUrgency,
  createdAt: scans.createdAt,
  updatedAt: scans.updatedAt,
};

const cursorFieldsSchema = z.tuple([clientTimestampSchema, idSchema]);

function encodeCursor({ createdAt, id }: { createdAt: Date; id: string }): string {
  return Buffer.from(`${createdAt.toISOString()} ${id}`).toString('base64url');
}

function matchAfterCursor(cursor: string): SQL {
  const fields = cursorFieldsSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!fields.success) throw new ValidationError({ cursor: 'Must be the nextCursor of a page' });

  const [createdAt, id] = fields.data;
  // A row comparison seeks in the timeline index, so the last page costs the same as the first.
  return sql`(${scans.createdAt}, ${scans.id}) < (${createdAt.toISOString()}, ${id})`;
}

export async function listScans(
  db: Queryable,
  userId: string,
  { bikeId, component, cursor, limit }: ScanListQuery,
): Promise<ScanPage> {
  const rows = await db
    .select(summaryColumns)
    .from(scans)
    .where(
      and(
        eq(scans.userId, userId),
        bikeId ? eq(scans.bikeId, bikeId) : undefined,
        component ? eq(scans.component, component) : undefined,
        cursor ? matchAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(scans.createdAt), desc(scans.id))
    .limit(limit + 1);

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(lastItem) : null };
}
