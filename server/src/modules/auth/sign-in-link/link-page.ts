import { LOGO_SVG } from './brand.js';
import { type CardContent, renderCardDocument } from './card-document.js';
import { LINK_LIFETIME_MINUTES, type LinkStatus } from './sign-in-link.service.js';

const TEXT_BY_STATUS: Record<LinkStatus, Pick<CardContent, 'title' | 'message'>> = {
  valid: {
    title: 'You’re one tap away',
    message: 'Open the app to finish signing in.',
  },
  expired: {
    title: 'This link has expired',
    message: `Sign-in links work for ${LINK_LIFETIME_MINUTES} minutes. Ask for a new one in the app.`,
  },
  used: {
    title: 'This link was already used',
    message: 'Each link works once. If you aren’t signed in, ask for a new one in the app.',
  },
  invalid: {
    title: 'This link doesn’t work',
    message: 'It may be old, or part of it may be missing. Ask for a new one in the app.',
  },
};

/** Mail clients strip links with a custom scheme, so the mail links to this page instead. */
export function renderLinkPage(appLinkUrl: string, status: LinkStatus, token: string): string {
  return renderCardDocument({
    ...TEXT_BY_STATUS[status],
    logo: LOGO_SVG,
    buttonLabel: 'Open Wearline',
    buttonUrl:
      status === 'valid' ? `${appLinkUrl}sign-in?${new URLSearchParams({ token })}` : appLinkUrl,
    footnote: 'Nothing happens? Open the e-mail on the phone where Wearline is installed.',
  });
}
