import sharp from 'sharp';
import type { Mail } from '../../../infrastructure/mailer.js';
import { COLORS, LOGO_SVG } from './brand.js';
import { renderCardDocument } from './card-document.js';

const SUBJECT = 'Your Wearline sign-in link';
const LOGO_CONTENT_ID = 'logo@wearline';
/** Three pixels per CSS pixel, for a phone's screen. */
const LOGO_DENSITY_DPI = 216;
const UNREQUESTED_NOTE =
  'Didn’t ask for this? You can ignore it. Nobody can sign in with this link unless you share it.';

export async function createLinkMail(
  email: string,
  url: string,
  lifetimeMinutes: number,
): Promise<Mail> {
  const message = `Open this link on the phone that has Wearline. It works once, for the next ${lifetimeMinutes} minutes.`;
  // Most mail clients show no SVG.
  const logo = await sharp(Buffer.from(LOGO_SVG), { density: LOGO_DENSITY_DPI }).png().toBuffer();

  return {
    to: email,
    subject: SUBJECT,
    text: ['Sign in to Wearline', message, url, UNREQUESTED_NOTE].join('\n\n'),
    html: renderCardDocument({
      logo: `<img src="cid:${LOGO_CONTENT_ID}" width="64" height="64" alt="">`,
      title: 'Your sign-in link',
      message,
      buttonLabel: 'Sign in to Wearline',
      buttonUrl: url,
      footnote: `If the button doesn’t work, copy this into your phone’s browser:<br>
        <a href="${url}" style="color:${COLORS.accentText};word-break:break-all">${url}</a>
        <br><br>${UNREQUESTED_NOTE}`,
    }),
    attachments: [{ cid: LOGO_CONTENT_ID, filename: 'wearline.png', content: logo }],
  };
}
