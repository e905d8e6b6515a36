import express, { Router } from 'express';
import { handleError } from '../src/http/error-handler.js';
import { parseInput } from '../src/http/parse-input.js';
import type { FakeModel } from './fake-model/server.js';
import { fakeModelSettingsSchema, SCENARIOS } from './fake-model/settings.js';

/** The unauthenticated routes behind the app's dev menu, mounted at /dev. */
export function createDevRouter(fakeModel: FakeModel): Router {
  const router = Router();
  router.use(express.json());

  router.get('/model', (_request, response) => {
    response.json({ scenario: fakeModel.state.settings.scenario, scenarios: SCENARIOS });
  });

  router.put('/model', (request, response) => {
    fakeModel.state.settings = parseInput(fakeModelSettingsSchema, request.body);
    response.json({ scenario: fakeModel.state.settings.scenario, scenarios: SCENARIOS });
  });

  router.use(handleError);
  return router;
}
