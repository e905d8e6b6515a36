import type { ScanKind } from '@/types/api';
import { formatDate } from '../dates';
import { html, type Html } from '../html';
import { PART_STATUS_LABELS, type PartStatus } from '../partConditions';

export const SCAN_KIND_LABELS: Record<ScanKind, string> = {
  photo: 'Photo',
  audio: 'Sound',
  measurement: 'Measurement',
};

interface Column {
  title: string;
  widthPercent: number;
}

/** Always has the year, because a printout outlives it. */
export function formatReportDay(date: string | Date): string {
  return formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function renderStatusBadge(status: PartStatus): Html {
  return html`<span class="badge ${status}">${PART_STATUS_LABELS[status]}</span>`;
}

export function renderRemark(text: string): Html {
  return html`<p class="muted">${text}</p>`;
}

export function renderTable(columns: Column[], rows: (Html | string)[][]): Html {
  const headings = columns.map(
    ({ title, widthPercent }) => html`<th style="width: ${widthPercent}%">${title}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
