import { readdir } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { FakeMailer } from '../dev/fake-mailer.js';
import { fakeReceiptVerifier } from '../dev/fake-receipt-verifier.js';
import { createApp } from '../src/app.js';
import { configSchema, parseConfig } from '../src/config.js';
import { type Dependencies, openDependencies } from '../src/dependencies.js';
import { rateLimits } from '../src/db/schema/index.js';
import { openApiDocument } from '../src/http/openapi.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { startServer } from '../src/server.js';
import { fakeModel } from './fake-model.js';
import { createTestEnvironment } from './test-environment.js';
import { waitUntil } from './wait-until.js';

interface TestServerOptions {
  /** Environment variables that replace the test defaults. */
  variables?: Record<string, string>;
  /** Returns dependencies that replace the test defaults. */
  createOverrides?: () => Partial<Dependencies> | Promise<Partial<Dependencies>>;
}

/** The current test file's server: its dependencies, url, variables and logged lines. */
export const testServer = {} as Dependencies & {
  url: string;
  variables: Record<string, string>;
  logLines: string[];
};

export const fakeMailer = new FakeMailer();

function createResponseValidator(violations: string[]) {
  return createOpenApiValidator({
    apiSpec: structuredClone(openApiDocument),
    validateRequests: false,
    validateSecurity: false,
    fileUploader: false,
    ignoreUndocumented: true,
    validateResponses: {
      onError: (error, _body, request) =>
        violations.push(`${request.method} ${request.originalUrl}: ${error.message}`),
    },
  });
}

/**
 * Runs a server with its own database for the calling test file. A response that does not match
 * the OpenAPI document fails the test that caused it.
 */
export function setUpTestServer({ variables, createOverrides }: TestServerOptions = {}) {
  const violations: string[] = [];
  let environment;
  let server;

  beforeAll(async () => {
    environment = await createTestEnvironment(variables);
    const config = parseConfig(configSchema, environment.variables);
    const logger = createLogger('debug', { write: (line) => testServer.logLines.push(line) });
    const dependencies = await openDependencies({
      config,
      logger,
      mailer: fakeMailer,
      receiptVerifier: fakeReceiptVerifier,
      ...(await createOverrides?.()),
    });

    const app = express().use(createResponseValidator(violations)).use(createApp(dependencies));
    server = await startServer(app, dependencies);
    Object.assign(testServer, dependencies, {
      url: `http://127.0.0.1:${server.port}`,
      variables: environment.variables,
      logLines: [],
    });
  });

  afterEach(async () => {
    vi.useRealTimers();
    vi.restoreAllMocks();
    fakeModel.reset();
    await waitForJobs();
    // The jobs that just finished may have called the model.
    fakeModel.reset();
    await testServer.db.delete(rateLimits);
    testServer.logLines = [];
    expect(violations.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await server?.stop();
    await environment?.remove();
  });
}

/** Waits until no job is queued or active. */
export async function waitForJobs() {
  await waitUntil(async () => {
    const { rowCount } = await testServer.db.$client.query(
      "select from pgboss.job where state <= 'active'",
    );
    return rowCount === 0;
  });
}

export async function listMediaFiles(userId: string) {
  const userDirectory = `${testServer.mediaStorage.rootDirectory}/${userId}`;
  return existsSync(userDirectory) ? readdir(userDirectory) : [];
}

/** Sets the time of this process, and so the server's, until the test ends. Timers stay real. */
export function setSystemTime(time: Date | string | number) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time) });
}
