import { networkInterfaces } from 'node:os';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadDevConfig } from './config.js';

vi.mock('node:os');

const FAKE_MODEL_URL = 'http://127.0.0.1:1/v1';
const LOOPBACK_INTERFACE = { address: '127.0.0.1', family: 'IPv4', internal: true };
const LAN_INTERFACE = { address: '192.168.1.20', family: 'IPv4', internal: false };

beforeEach(() => {
  vi.stubEnv('PORT', '0');
  vi.stubEnv('EXPO_PORT', '8090');
  vi.stubEnv('PUBLIC_URL', undefined);
  vi.stubEnv('APP_LINK_URL', undefined);
});

afterEach(() => {
  vi.unstubAllEnvs();
});

it('builds sign-in links from the LAN address', async () => {
  vi.mocked(networkInterfaces).mockReturnValue({ lo: [LOOPBACK_INTERFACE], en0: [LAN_INTERFACE] });

  const config = await loadDevConfig(FAKE_MODEL_URL);

  expect(config).toMatchObject({
    PUBLIC_URL: `http://192.168.1.20:${config.PORT}`,
    APP_LINK_URL: 'exp://192.168.1.20:8090/--/',
  });
});

it('uses localhost on a computer without a network', async () => {
  vi.mocked(networkInterfaces).mockReturnValue({ lo: [LOOPBACK_INTERFACE] });

  const config = await loadDevConfig(FAKE_MODEL_URL);

  expect(config.PUBLIC_URL).toBe(`http://localhost:${config.PORT}`);
});
