import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { type Config, configSchema, parseConfig } from '../src/config.js';
import { listen } from '../src/http/listen.js';
import { FAKE_MODEL_NAME, SLOW_DELAY_MS } from './fake-model/server.js';

const DEFAULT_PORT = '4000';
const DEFAULT_EXPO_PORT = '8081';
const MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));

/** Reports a busy port before the slower steps, and turns PORT=0 into the port for PUBLIC_URL. */
async function resolvePort(): Promise<number> {
  const { PORT } = parseConfig(configSchema.pick({ PORT: true }), {
    PORT: process.env.PORT || DEFAULT_PORT,
  });
  const listener = await listen(() => undefined, PORT);
  await listener.close();
  return listener.port;
}

/** The address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

/** Needs only DATABASE_URL; any other variable that is set overrides its development default. */
export async function loadDevConfig(fakeModelUrl: string): Promise<Config> {
  const port = await resolvePort();
  const lanHost = getLanHost();
  const fakeModelVariables = {
    MODEL_BASE_URL: fakeModelUrl,
    MODEL_NAME: FAKE_MODEL_NAME,
    MODEL_TIMEOUT_MS: process.env.MODEL_TIMEOUT_MS || `${SLOW_DELAY_MS + 5_000}`,
  };

  return parseConfig(configSchema, {
    PUBLIC_URL: `http://${lanHost}:${port}`,
    // Expo Go does not register the app's own scheme.
    APP_LINK_URL: `exp://${lanHost}:${process.env.EXPO_PORT || DEFAULT_EXPO_PORT}/--/`,
    MEDIA_DIRECTORY,
    AUTH_REQUEST_LIMIT: '100000',
    LOG_LEVEL: 'warn',
    ...process.env,
    ...(process.env.MODEL_BASE_URL ? {} : fakeModelVariables),
    PORT: `${port}`,
  });
}
