import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { createAccountRouter } from './modules/account/account.routes.js';
import { createAuthRouter } from './modules/auth/auth.routes.js';
import { createAuthenticator } from './modules/auth/authenticate.js';
import { createBikeRouter } from './modules/bikes/bikes.routes.js';
import { createGuideRouter } from './modules/guides/guides.routes.js';
import { createMeasurementRouter } from './modules/measurements/measurements.routes.js';
import { createScanRouter } from './modules/scans/scans.routes.js';
import { createServiceRecordRouter } from './modules/service-records/service-records.routes.js';
import { createSubscriptionRouter } from './modules/subscription/subscription.routes.js';
import { createSystemRouter } from './modules/system/system.routes.js';

const MAX_JSON_SIZE = '100kb';

/** Every route at or below these paths needs a session, and finds it in request.auth. */
const AUTHENTICATED_PATHS = [
  '/me',
  '/account',
  '/auth/logout',
  '/subscription',
  '/bikes',
  '/scans',
  '/guides',
  '/service-records',
];

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(AUTHENTICATED_PATHS, createAuthenticator(dependencies));
  app.use(express.json({ limit: MAX_JSON_SIZE }));

  app.use(createAccountRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createBikeRouter(dependencies));
  app.use(createGuideRouter(dependencies));
  app.use(createMeasurementRouter(dependencies));
  app.use(createScanRouter(dependencies));
  app.use(createServiceRecordRouter(dependencies));
  app.use(createSubscriptionRouter(dependencies));
  app.use(createSystemRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
