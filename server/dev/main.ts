import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { openDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { runCommand } from '../src/startup-error.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfAbsent } from './databases.js';
import { createDevRouter } from './dev.routes.js';
import { FakeMailer } from './fake-mailer.js';
import { startFakeModel } from './fake-model/server.js';
import { fakeReceiptVerifier } from './fake-receipt-verifier.js';
import { seedDatabase } from './seed/seed.js';
import { TEST_ACCOUNTS } from './test-accounts.js';

await runCommand(async () => {
  const fakeModel = await startFakeModel({ scenario: 'automatic' });
  const config = await loadDevConfig(fakeModel.baseUrl);
  const logger = createLogger(config.LOG_LEVEL);

  await createDatabaseIfAbsent(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const mailer = new FakeMailer(({ email, url }) =>
    console.log(`Sign-in link for ${email}: ${url}`),
  );
  const dependencies = await openDependencies({
    config,
    logger,
    mailer,
    receiptVerifier: fakeReceiptVerifier,
  });
  const shouldSeed = !process.argv.includes('--no-seed');
  if (shouldSeed) await seedDatabase(dependencies);
  const testAccounts = shouldSeed ? TEST_ACCOUNTS : [];

  const app = express()
    .use(cors({ exposedHeaders: ['Retry-After'] }))
    .use('/dev', createDevRouter({ fakeModel, mailer, testAccounts }))
    .use(createApp(dependencies));
  const server = await startServer(app, dependencies);
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Model: ${config.MODEL_NAME}`);
  for (const { label, email, password } of testAccounts) {
    console.log(`Test login: ${email} / ${password} (${label})`);
  }
  console.log(`API ready at http://localhost:${server.port}`);

  await shutdownSignal;
  // Closing the fake first ends its pending replies, so that stopping does not wait for them.
  await fakeModel.close();
  await server.stop();
});
