import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { z } from 'zod';
import { handleError } from '../src/http/error-handler.js';
import { parseInput } from '../src/http/parse-input.js';
import { componentSchema } from '../src/modules/scans/scans.schemas.js';
import type { FakeMailer } from './fake-mailer.js';
import type { FakeModel } from './fake-model/server.js';
import { fakeModelSettingsSchema, SCENARIOS } from './fake-model/settings.js';
import { renderSamplePhoto } from './sample-photos/sample-photos.js';
import type { TestAccount } from './test-accounts.js';

interface DevRouterOptions {
  fakeModel: FakeModel;
  mailer: FakeMailer;
  testAccounts: TestAccount[];
}

const SAMPLE_SOUND_DIRECTORY = fileURLToPath(new URL('sample-sounds', import.meta.url));

const samplePhotoSchema = z.object({
  component: componentSchema,
  wearScore: z.coerce.number().min(0).max(100).default(55),
});

/** The unauthenticated routes behind the app's dev menu, mounted at /dev. */
export function createDevRouter({ fakeModel, mailer, testAccounts }: DevRouterOptions): Router {
  const router = Router();
  router.use(express.json());

  router.get('/model', (_request, response) => {
    response.json({ scenario: fakeModel.state.settings.scenario, scenarios: SCENARIOS });
  });

  router.put('/model', (request, response) => {
    fakeModel.state.settings = parseInput(fakeModelSettingsSchema, request.body);
    response.json({ scenario: fakeModel.state.settings.scenario, scenarios: SCENARIOS });
  });

  router.get('/accounts', (_request, response) => {
    response.json(testAccounts);
  });

  router.get('/sign-in-links', (_request, response) => {
    response.json(mailer.signInLinks);
  });

  router.get('/sample-photos/:component', async (request, response) => {
    const input = parseInput(samplePhotoSchema, { ...request.query, ...request.params });
    response.type('jpeg').send(await renderSamplePhoto(input.component, input.wearScore));
  });

  router.use('/sample-sounds', express.static(SAMPLE_SOUND_DIRECTORY));

  router.use(handleError);
  return router;
}
