import type { Mail, Mailer } from '../src/infrastructure/mailer.js';

interface SentSignInLink {
  email: string;
  url: string;
  token: string;
}

/** Sends nothing, and keeps the sign-in link of each mail. */
export class FakeMailer implements Mailer {
  /** Newest first. */
  readonly signInLinks: SentSignInLink[] = [];

  constructor(private readonly onSignInLink?: (link: SentSignInLink) => void) {}

  async sendMail({ to, subject, text }: Mail): Promise<void> {
    const [url, token] = text.match(/\S+\?token=(\S+)/) ?? [];
    if (!url || !token) throw new Error(`The mail "${subject}" has no sign-in link`);

    const link = { email: to, url, token };
    this.signInLinks.unshift(link);
    this.onSignInLink?.(link);
  }
}
