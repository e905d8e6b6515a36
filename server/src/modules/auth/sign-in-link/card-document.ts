import { COLORS } from './brand.js';

const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Every field is inserted as HTML, so none may hold text from a request. */
export interface CardContent {
  logo: string;
  title: string;
  message: string;
  buttonLabel: string;
  buttonUrl: string;
  footnote: string;
}

/** The layout of the mail and the landing page. Mail clients need tables and inline styles. */
export function renderCardDocument(content: CardContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="robots" content="noindex">
  <title>${content.title} · Wearline</title>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${COLORS.background}">
    <tr><td align="center" style="padding:56px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
        style="max-width:420px;table-layout:fixed;text-align:center;font-family:${FONT_FAMILY};color:${COLORS.text}">
        <tr><td>${content.logo}</td></tr>
        <tr><td style="padding:8px 0 28px;font-size:20px;font-weight:600">Wearline</td></tr>
        <tr><td style="padding:28px 24px 24px;background:${COLORS.card};border:1px solid ${COLORS.outline};border-radius:14px">
          <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:600">${content.title}</h1>
          <p style="margin:12px 0 24px;font-size:16px;line-height:23px;color:${COLORS.textSecondary}">${content.message}</p>
          <a href="${content.buttonUrl}" style="display:block;padding:15px;border-radius:8px;background:${COLORS.accent};color:${COLORS.onAccent};font-size:16px;line-height:20px;font-weight:600;text-decoration:none">${content.buttonLabel}</a>
        </td></tr>
        <tr><td style="padding:20px 16px 0;font-size:13px;line-height:19px;color:${COLORS.textSecondary}">${content.footnote}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
}
