import { afterAll, beforeAll, expect, it } from 'vitest';
import { type ServerProcess, startServerProcess } from '../../dev/server-process.js';
import {
  connectUser,
  createTestUser,
  fakeModel,
  setUpTestServer,
  testServer,
  type TestUser,
  uploadScan,
  waitForJobs,
} from '../index.js';

setUpTestServer();

let secondProcess: ServerProcess;

beforeAll(async () => {
  secondProcess = await startServerProcess(testServer.variables);
});

afterAll(() => secondProcess.stop('SIGTERM'));

/** Sends simultaneous requests to the two processes in turn, and counts the responses by status. */
async function countStatuses(requestCount: number, user: TestUser, sendRequest) {
  const connectedUsers = [user, connectUser(user, secondProcess)];
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(connectedUsers[index % 2])),
  );

  const countsByStatus: Record<number, number> = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

it('allows 3 free scans a month across two processes', async () => {
  const counts = await countStatuses(20, await createTestUser(), uploadScan);

  expect(counts).toEqual({ 202: 3, 402: 17 });
});

it('allows 50 bikes across two processes', async () => {
  const userWithOneBike = await createTestUser();

  const counts = await countStatuses(54, userWithOneBike, ({ api }) =>
    api.post('/bikes').send({ nickname: 'Spare' }),
  );

  expect(counts).toEqual({ 201: 49, 409: 5 });
});

it('allows 10 failed logins across two processes', async () => {
  const counts = await countStatuses(14, await createTestUser(), ({ api, email }) =>
    api.post('/auth/login').send({ email, password: 'incorrect' }),
  );

  expect(counts).toEqual({ 401: 10, 429: 4 });
});

it('allows 300 auth requests per address across two processes', async () => {
  const userWithOneAuthRequest = await createTestUser();

  const counts = await countStatuses(304, userWithOneAuthRequest, ({ api }) =>
    api.post('/auth/login').send({}),
  );

  expect(counts).toEqual({ 400: 299, 429: 5 });
});

it('allows 5 sign-in links per email across two processes', async () => {
  const counts = await countStatuses(8, await createTestUser(), ({ api, email }) =>
    api.post('/auth/link').send({ email }),
  );

  expect(counts).toEqual({ 202: 5, 429: 3 });
});

it('allows 120 analyses and regenerations an hour across two processes', async () => {
  const user = await createTestUser({ isPro: true });
  const { body: scan } = await uploadScan(user);
  await waitForJobs();
  await user.api.post(`/scans/${scan.id}/guide`).expect(200);

  const counts = await countStatuses(122, user, uploadScan);

  expect(counts).toEqual({ 202: 118, 429: 4 });
});

it('replaces a guide once when two processes regenerate it simultaneously', async () => {
  const user = await createTestUser();
  const { body: scan } = await uploadScan(user);
  await waitForJobs();
  fakeModel.pause('guide');

  const counts = countStatuses(2, user, ({ api }) => api.post(`/scans/${scan.id}/guide`));
  await fakeModel.waitForRequests('guide', 3);
  fakeModel.resume('guide');

  expect(await counts).toEqual({ 200: 1, 409: 1 });
});
