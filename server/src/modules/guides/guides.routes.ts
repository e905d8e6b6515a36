import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { idParamsSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/parse-input.js';
import { type Guide, stepCompletionInputSchema } from './guides.schemas.js';
import { generateGuide, updateStepCompletion } from './guides.service.js';

export function createGuideRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/scans/:id/guide', async (request, response: Response<Guide>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await generateGuide(dependencies, request.auth.userId, id));
  });

  router.patch('/guides/:id/steps', async (request, response: Response<Guide>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { steps } = parseInput(stepCompletionInputSchema, request.body);
    response.json(await updateStepCompletion(dependencies, request.auth.userId, id, steps));
  });

  return router;
}
