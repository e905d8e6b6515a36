import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { idParamsSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/parse-input.js';
import { type Bike, bikeInputSchema, bikeUpdateSchema } from './bikes.schemas.js';
import { createBike, deleteBike, getBike, listBikes, updateBike } from './bikes.service.js';

export function createBikeRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/bikes', async (request, response: Response<Bike[]>) => {
    response.json(await listBikes(dependencies.db, request.auth.userId));
  });

  router.post('/bikes', async (request, response: Response<Bike>) => {
    const input = parseInput(bikeInputSchema, request.body);
    response.status(201).json(await createBike(dependencies, request.auth.userId, input));
  });

  router.get('/bikes/:id', async (request, response: Response<Bike>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getBike(dependencies.db, request.auth.userId, id));
  });

  router.patch('/bikes/:id', async (request, response: Response<Bike>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(bikeUpdateSchema, request.body);
    response.json(await updateBike(dependencies, request.auth.userId, id, update));
  });

  router.delete('/bikes/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteBike(dependencies, request.auth.userId, id);
    response.status(204).end();
  });

  return router;
}
