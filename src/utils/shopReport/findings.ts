import type { Scan } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import type { ShopReport } from '@/types/shopReport';
import { html, type Html } from '../html';
import { CONFIDENCE_LABELS, SAFETY_RISK_LABELS, URGENCY_LABELS } from '../labels';
import { getPartId, getPartLabel } from '../parts';
import { joinDetails } from '../text';
import { formatReportDay, renderRemark, renderStatusBadge, SCAN_KIND_LABELS } from './elements';

function renderDiagnosis({ kind, safetySummary, issues, actionItems, note }: Scan): Html {
  const issueParagraphs = issues.map(({ title, explanation, confidence }) => {
    const qualifier =
      kind === 'measurement' ? '' : ` (${CONFIDENCE_LABELS[confidence].toLowerCase()})`;
    return html`<p><strong>${title}</strong>${qualifier}<br />${explanation}</p>`;
  });
  const actions = actionItems.map(
    ({ text, urgency }) => html`<li><strong>${URGENCY_LABELS[urgency]}:</strong> ${text}</li>`,
  );
  return html`
    <p>${safetySummary}</p>
    ${issueParagraphs}
    <ul>
      ${actions}
    </ul>
    ${note && html`<p class="note muted">Rider’s note: ${note}</p>`}
  `;
}

function renderPhoto(dataUri: string | undefined): Html {
  return dataUri
    ? html`<img class="photo" alt="The rider’s photo" src="${dataUri}" />`
    : html`<p class="photo missing muted">Photo missing: it couldn’t be loaded.</p>`;
}

function renderFinding({ bike, details, photos }: ShopReport, scan: DoneScanSummary): Html {
  const detail = details.get(scan.id);
  const source = joinDetails(
    SCAN_KIND_LABELS[scan.kind],
    formatReportDay(scan.createdAt),
    `Wear ${scan.wearScore} of 100`,
    detail?.modelName && `AI model: ${detail.modelName}`,
  );
  const diagnosis = detail
    ? renderDiagnosis(detail)
    : html`<p><strong>${scan.headline}</strong></p>
        ${renderRemark('The details couldn’t be loaded.')}`;

  return html`<article>
    <div class="finding">
      <h3>
        ${getPartLabel(getPartId(scan), bike)} ${renderStatusBadge(scan.wearLevel)}
        <span class="badge ${scan.safetyRisk}">${SAFETY_RISK_LABELS[scan.safetyRisk]}</span>
      </h3>
      ${renderRemark(source)} ${diagnosis}
    </div>
    ${scan.kind === 'photo' && renderPhoto(photos.get(scan.id))}
  </article>`;
}

export function renderFindings(report: ShopReport): Html {
  if (report.openFindings.length === 0)
    return renderRemark('None among the parts that were checked.');
  return html`${report.openFindings.map((scan) => renderFinding(report, scan))}`;
}
