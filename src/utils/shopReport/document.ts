import type { ShopReport } from '@/types/shopReport';
import { describeBike } from '../bikes';
import { html, type Html } from '../html';
import { getPartLabel } from '../parts';
import { formatCount } from '../text';
import { formatReportDay, renderRemark } from './elements';
import { renderFindings } from './findings';
import { REPORT_STYLES } from './styles';
import { renderConditions, renderMeasurements, renderRepairs } from './tables';

const DISCLAIMER =
  'Wear runs from 0 (new) to 100; Watch starts at 40 and Danger at 70. Photo and sound results are an AI model’s estimates and can miss faults. Measurements and repairs are as the rider entered them. This report is advice only and does not replace a mechanic’s inspection.';

function renderUnsafeBanner({ bike, conditions }: ShopReport): Html | null {
  const partLabels = conditions
    .filter(({ unsafeScan }) => unsafeScan)
    .map(({ partId }) => getPartLabel(partId, bike));
  if (partLabels.length === 0) return null;
  return html`<p class="banner">
    <strong>Do not ride until fixed:</strong> ${partLabels.join(', ')}
  </p>`;
}

/** A self-contained HTML document: it loads nothing from a network or a file. */
export function renderShopReport(report: ShopReport): string {
  const { bike, createdAt, pendingScanCount } = report;
  const pendingRemark =
    pendingScanCount > 0 &&
    renderRemark(`Not included: ${formatCount(pendingScanCount, 'scan')} waiting for a result.`);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Shop report: ${bike.nickname}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <p class="masthead muted">
            <span><strong class="brand">Wearline</strong> · Shop report</span>
            <span>${formatReportDay(createdAt)}</span>
          </p>
          <h1>${bike.nickname}</h1>
          ${renderRemark(describeBike(bike))} ${pendingRemark}
        </header>
        ${renderUnsafeBanner(report)}
        <h2>Condition</h2>
        ${renderConditions(report)}
        <h2>Open findings</h2>
        ${renderFindings(report)}
        <h2>Measurements</h2>
        ${renderMeasurements(report)}
        <h2>Repairs</h2>
        ${renderRepairs(report)}
        <footer>${DISCLAIMER}</footer>
      </body>
    </html>`.markup;
}
