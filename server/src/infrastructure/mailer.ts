import { createTransport } from 'nodemailer';

// nodemailer's defaults are up to 10 minutes, and a rider's request waits for the mail to be sent.
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 5_000,
  socketTimeout: 10_000,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Inline images, which `html` refers to as `cid:<cid>`. */
  attachments: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects unless the mail was accepted for delivery. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
