import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://wearline:secret@localhost/wearline',
  PORT: '4000',
  PUBLIC_URL: 'https://api.wearline.test',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'no-reply@wearline.test',
  MODEL_BASE_URL: 'http://localhost:8000/v1',
  MODEL_NAME: 'test-model',
};

function parseVariables(variables: Record<string, string | undefined>) {
  return parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseVariables({ [name]: undefined })).toThrow(`${name} is not set`);
});

it('treats a blank MODEL_BASE_URL as missing', () => {
  expect(() => parseVariables({ MODEL_BASE_URL: ' ' })).toThrow('MODEL_BASE_URL is not set');
});

it('names an invalid variable without its value', () => {
  const parse = () =>
    parseVariables({ DATABASE_URL: 'mysql://wearline:secret@localhost/wearline' });

  expect(parse).toThrow(/^DATABASE_URL is invalid(?!.*secret)/);
});

it('removes a trailing slash from PUBLIC_URL', () => {
  expect(parseVariables({ PUBLIC_URL: 'https://api.wearline.test/' }).PUBLIC_URL).toBe(
    'https://api.wearline.test',
  );
});

it.each([
  ['2', 2],
  ['loopback', 'loopback'],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseVariables({ TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});

it('refuses TRUST_PROXY=true, which would trust an address that the client chooses', () => {
  expect(() => parseVariables({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY is invalid');
});
