import { createDocument } from 'zod-openapi';
import { accountPaths } from '../modules/account/account.openapi.js';
import { authPaths } from '../modules/auth/auth.openapi.js';
import { bikePaths } from '../modules/bikes/bikes.openapi.js';
import { guidePaths } from '../modules/guides/guides.openapi.js';
import { measurementPaths } from '../modules/measurements/measurements.openapi.js';
import { scanPaths } from '../modules/scans/scans.openapi.js';
import { serviceRecordPaths } from '../modules/service-records/service-records.openapi.js';
import { subscriptionPaths } from '../modules/subscription/subscription.openapi.js';
import { systemPaths } from '../modules/system/system.openapi.js';

export const openApiDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Wearline API', version: '1.0.0' },
  components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
  paths: {
    ...authPaths,
    ...accountPaths,
    ...subscriptionPaths,
    ...bikePaths,
    ...scanPaths,
    ...measurementPaths,
    ...guidePaths,
    ...serviceRecordPaths,
    ...systemPaths,
  },
});
