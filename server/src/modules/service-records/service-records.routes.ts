import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { idParamsSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/parse-input.js';
import { type ServiceRecord, serviceRecordInputSchema } from './service-records.schemas.js';
import {
  createServiceRecord,
  deleteServiceRecord,
  listServiceRecords,
} from './service-records.service.js';

export function createServiceRecordRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/service-records', async (request, response: Response<ServiceRecord[]>) => {
    response.json(await listServiceRecords(dependencies.db, request.auth.userId));
  });

  router.post('/service-records', async (request, response: Response<ServiceRecord>) => {
    const input = parseInput(serviceRecordInputSchema, request.body);
    response.status(201).json(await createServiceRecord(dependencies, request.auth.userId, input));
  });

  router.delete('/service-records/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteServiceRecord(dependencies, request.auth.userId, id);
    response.status(204).end();
  });

  return router;
}
