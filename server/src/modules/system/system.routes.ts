import { sql } from 'drizzle-orm';
import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { openApiDocument } from '../../http/openapi.js';
import type { Health } from './system.schemas.js';

export function createSystemRouter({ db }: Dependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response: Response<Health>) => {
    await db.execute(sql`select 1`).catch((error: unknown) => {
      throw new ApiError('database_unavailable', 'The database is unreachable', { cause: error });
    });
    response.json({ status: 'ok' });
  });

  router.get('/openapi.json', (_request, response) => {
    response.json(openApiDocument);
  });

  return router;
}
