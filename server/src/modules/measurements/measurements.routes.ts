import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/parse-input.js';
import type { Scan } from '../scans/scans.schemas.js';
import { measurementInputSchema } from './measurements.schemas.js';
import { createMeasurement } from './measurements.service.js';

export function createMeasurementRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/scans/measurements', async (request, response: Response<Scan>) => {
    const input = parseInput(measurementInputSchema, request.body);
    response.status(201).json(await createMeasurement(dependencies, request.auth.userId, input));
  });

  return router;
}
