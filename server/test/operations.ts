import { randomUUID } from 'node:crypto';
import { openApiDocument } from '../src/http/openapi.js';
import { getScan, startScan } from './test-scans.js';
import { waitForJobs } from './test-server.js';
import { createTestEmail, createTestUser, TEST_PASSWORD } from './test-user.js';

/** Every operation of the OpenAPI document, so that a new route joins the tests that use this. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    operationId: operation.operationId,
    isAuthenticated: operation.security.length > 0,
    hasJsonBody: operation.requestBody?.content['application/json'] !== undefined,
    queryNames: (operation.parameters ?? [])
      .filter((parameter) => parameter.in === 'query')
      .map(({ name }) => name),
  })),
);

/** A Pro user with one resource of each type, a valid path and a valid body per operation. */
export async function createUserWithResources() {
  const user = await createTestUser({ isPro: true });
  const scanId = await startScan(user);
  await waitForJobs();
  const { guide } = await getScan(user, scanId);

  const { bikeId } = user;
  const now = new Date().toISOString();
  const serviceRecord = {
    bikeId,
    scanId,
    component: 'chain',
    wheelPosition: null,
    serviceAction: 'serviced',
    performedAt: now,
    note: 'Oiled',
  };
  const serviceRecordId = randomUUID();
  await user.api
    .post('/service-records')
    .send({ ...serviceRecord, id: serviceRecordId })
    .expect(201);

  const idsByCollection = {
    bikes: bikeId,
    scans: scanId,
    guides: guide.id,
    'service-records': serviceRecordId,
  };
  const bike = {
    nickname: 'Cargo',
    make: 'Tern',
    model: 'GSD',
    motorPosition: 'mid',
    brakeType: 'disc',
    driveType: 'belt',
  };

  return {
    ...user,
    scanId,
    serviceRecordId,
    resolvePath: (path: string) => path.replace('{id}', idsByCollection[path.split('/')[1]]),
    createBody: (operationId: string) =>
      ({
        signUp: { email: createTestEmail(), password: TEST_PASSWORD },
        logIn: { email: user.email, password: TEST_PASSWORD },
        requestSignInLink: { email: createTestEmail() },
        verifySignInLink: { token: 'unknown' },
        setPassword: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
        submitReceipt: { receipt: 'unknown' },
        createBike: bike,
        updateBike: bike,
        moveScan: { bikeId },
        createMeasurement: {
          id: randomUUID(),
          bikeId,
          component: 'brake_pads',
          wheelPosition: 'front',
          createdAt: now,
          note: 'Calipers',
          measuredValue: 1.5,
          nominalValue: 2,
          limitValue: 0.5,
        },
        updateStepCompletion: { steps: [{ id: guide.steps[0].id, done: true, updatedAt: now }] },
        createServiceRecord: { ...serviceRecord, id: randomUUID() },
      })[operationId],
  };
}
