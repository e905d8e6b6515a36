import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { guides, guideSteps } from '../../db/schema/index.js';
import type { Guide } from './guides.schemas.js';

const { guideId: _guideId, ...stepColumns } = getTableColumns(guideSteps);

export async function findGuideByScanId(db: Queryable, scanId: string): Promise<Guide | null> {
  // One statement, so that a concurrent regeneration cannot yield a guide without its steps.
  const rows = await db
    .select({ guide: guides, step: stepColumns })
    .from(guides)
    .innerJoin(guideSteps, eq(guideSteps.guideId, guides.id))
    .where(eq(guides.scanId, scanId))
    .orderBy(guideSteps.order);

  const [firstRow] = rows;
  return firstRow ? { ...firstRow.guide, steps: rows.map((row) => row.step) } : null;
}
