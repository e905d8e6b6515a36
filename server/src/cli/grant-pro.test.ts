import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import {
  createTestUser,
  setUpTestServer,
  submitFakeReceipt,
  testServer,
} from '../../test/index.js';

setUpTestServer();

function runGrantPro(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/grant-pro.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: testServer.config.DATABASE_URL } },
  );
}

describe('grant-pro', () => {
  it('makes the account Pro until the date, whatever the case of the email', async () => {
    const { api, email } = await createTestUser();

    await runGrantPro(email.toUpperCase(), '2100-01-31');

    expect((await api.get('/me')).body).toMatchObject({
      isPro: true,
      proExpiresAt: '2100-01-31T00:00:00.000Z',
    });
  });

  it('ends an earlier grant when the date is in the past', async () => {
    const { api, email } = await createTestUser({ isPro: true });

    await runGrantPro(email, '2020-01-01');

    expect((await api.get('/me')).body.isPro).toBe(false);
  });

  it('does not shorten a paid period', async () => {
    const user = await createTestUser();
    await submitFakeReceipt(user, '2100-01-01T00:00:00Z').expect(200);

    await runGrantPro(user.email, '2020-01-01');

    expect((await user.api.get('/me')).body.proExpiresAt).toBe('2100-01-01T00:00:00.000Z');
  });

  it('exits with 1 and names an email that has no account', async () => {
    await expect(runGrantPro('unknown@example.com', '2100-01-31')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has the email unknown@example.com'),
    });
  });

  it('exits with 1 and prints the usage for a date that does not exist', async () => {
    await expect(runGrantPro('rider@example.com', '2100-02-30')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
