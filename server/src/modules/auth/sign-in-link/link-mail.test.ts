import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestEmail,
  requestLink,
  setUpTestServer,
  verifyLink,
} from '../../../../test/index.js';
import { createSmtpMailer } from '../../../infrastructure/mailer.js';

let smtpBehaviour: 'accept' | 'refuse' | 'stall';
let receivedMails: { recipients: string[]; message: string }[];

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onConnect(_session, callback) {
    if (smtpBehaviour === 'accept') callback();
    if (smtpBehaviour === 'refuse') callback(new Error('Service not available'));
  },
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    receivedMails.push({ recipients, message: decodeQuotedPrintable(await text(stream)) });
    callback();
  },
});

function decodeQuotedPrintable(message: string): string {
  return message.replaceAll('=\r\n', '').replaceAll('=3D', '=');
}

setUpTestServer({
  async createOverrides() {
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address() as AddressInfo;
    return {
      mailer: createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Wearline <no-reply@wearline.test>'),
    };
  },
});

beforeEach(() => {
  smtpBehaviour = 'accept';
  receivedMails = [];
});

afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

describe('the sign-in mail over SMTP', () => {
  it('goes from MAIL_FROM to the requested email alone', async () => {
    const email = createTestEmail();

    await requestLink(email).expect(202);

    expect(receivedMails).toEqual([
      {
        recipients: [email],
        message: expect.stringContaining('From: Wearline <no-reply@wearline.test>'),
      },
    ]);
  });

  it.each([
    ['text', /^https:\/\/api\.wearline\.test\/auth\/link\?token=([\w-]+)\r$/m],
    ['HTML', /href="https:\/\/api\.wearline\.test\/auth\/link\?token=([\w-]+)"/],
  ])('has a link in its %s part that signs the recipient in', async (_part, linkPattern) => {
    const email = createTestEmail();
    await requestLink(email).expect(202);
    const [, token] = receivedMails[0].message.match(linkPattern);

    const response = await verifyLink(token).expect(200);

    expect(response.body.user.email).toBe(email);
  });

  it.each([
    ['refuses the connection', 'refuse'],
    ['never sends its greeting', 'stall'],
  ] as const)('returns mail_unavailable when the server %s', async (_description, behaviour) => {
    smtpBehaviour = behaviour;

    const response = await requestLink(createTestEmail()).expect(503);

    expect(response.body.code).toBe('mail_unavailable');
  });

  it('does not count an unsent mail against the rate limit', async () => {
    const email = createTestEmail();
    smtpBehaviour = 'refuse';
    for (let count = 0; count < 5; count++) await requestLink(email).expect(503);

    smtpBehaviour = 'accept';

    await requestLink(email).expect(202);
  });
});
