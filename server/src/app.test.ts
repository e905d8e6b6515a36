import { expect, it, vi } from 'vitest';
import {
  createApiClient,
  createTestUser,
  setUpTestServer,
  testServer,
  uploadScan,
} from '../test/index.js';
import { openApiDocument } from './http/openapi.js';

setUpTestServer();

it('returns 200 from /health while the database answers', async () => {
  const response = await createApiClient().get('/health').expect(200);

  expect(response.body).toEqual({ status: 'ok' });
});

it('serves the OpenAPI document', async () => {
  const response = await createApiClient().get('/openapi.json').expect(200);

  expect(response.body).toEqual(openApiDocument);
});

it('returns not_found for an unknown route', async () => {
  const response = await createApiClient().get('/dev/accounts').expect(404);

  expect(response.body.code).toBe('not_found');
});

it('sends no CORS header', async () => {
  const response = await createApiClient().get('/health').set('Origin', 'https://other.test');

  expect(response.headers['access-control-allow-origin']).toBeUndefined();
});

it('returns invalid_json for a malformed body', async () => {
  const user = await createTestUser();

  const response = await user.api.post('/bikes').type('json').send('{"nickname":').expect(400);

  expect(response.body.code).toBe('invalid_json');
});

it('returns validation_failed for a missing body', async () => {
  const user = await createTestUser();

  const response = await user.api.post('/bikes').expect(400);

  expect(response.body.code).toBe('validation_failed');
});

it('returns payload_too_large for JSON above 100 kB', async () => {
  const user = await createTestUser();

  const response = await user.api
    .post('/bikes')
    .send({ nickname: 'x'.repeat(103_000) })
    .expect(413);

  expect(response.body.code).toBe('payload_too_large');
});

it('returns 400 for a path with an invalid percent escape', async () => {
  const user = await createTestUser();

  const response = await user.api.get('/bikes/%E0%A4%A');

  expect(response.status).toBe(400);
});

it('keeps the details of an unexpected error out of the response', async () => {
  const user = await createTestUser();
  vi.spyOn(testServer.mediaStorage, 'saveMedia').mockRejectedValue(new Error('Internal detail'));

  const response = await uploadScan(user).expect(500);

  expect(response.body).toEqual({ code: 'internal_error', message: 'Unexpected server error' });
});
