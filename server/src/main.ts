import { createApp } from './app.js';
import { parseConfig, productionConfigSchema } from './config.js';
import { openDependencies } from './dependencies.js';
import { createLogger } from './infrastructure/logger.js';
import { createSmtpMailer } from './infrastructure/mailer.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { runCommand } from './startup-error.js';

await runCommand(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const dependencies = await openDependencies({ config, logger, mailer, receiptVerifier: null });

  const server = await startServer(createApp(dependencies), dependencies);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stop();
});
