import type { ShopReport } from '@/types/shopReport';
import { html, type Html } from '../html';
import { SERVICE_ACTION_LABELS } from '../labels';
import { describeMeasurement } from '../measurements';
import { isScanStale, type PartCondition } from '../partConditions';
import { getPartId, getPartLabel } from '../parts';
import { formatCount, joinDetails } from '../text';
import {
  formatReportDay,
  renderRemark,
  renderStatusBadge,
  renderTable,
  SCAN_KIND_LABELS,
} from './elements';

const NO_VALUE = '–';

function describeLastCheck(
  { scan, unsafeScan }: PartCondition,
  now: Date,
): [wear: string, source: string] {
  const decidingScan = unsafeScan ?? scan;
  if (!decidingScan) return [NO_VALUE, NO_VALUE];
  const source = joinDetails(
    formatReportDay(decidingScan.createdAt),
    SCAN_KIND_LABELS[decidingScan.kind],
    !unsafeScan && isScanStale(decidingScan, now) && 'Check again',
  );
  return [String(decidingScan.wearScore), source];
}

export function renderConditions({ bike, conditions, createdAt }: ShopReport): Html {
  return renderTable(
    [
      { title: 'Part', widthPercent: 20 },
      { title: 'Condition', widthPercent: 16 },
      { title: 'Wear', widthPercent: 9 },
      { title: 'Checked', widthPercent: 39 },
      { title: 'Replaced', widthPercent: 16 },
    ],
    conditions.map((condition) => [
      getPartLabel(condition.partId, bike),
      renderStatusBadge(condition.status),
      ...describeLastCheck(condition, createdAt),
      condition.replacement ? formatReportDay(condition.replacement.performedAt) : NO_VALUE,
    ]),
  );
}

export function renderMeasurements(report: ShopReport): Html {
  const { bike, measurements, omittedMeasurementCount, details } = report;
  if (measurements.length === 0) return renderRemark('None recorded.');

  const table = renderTable(
    [
      { title: 'Date', widthPercent: 16 },
      { title: 'Part', widthPercent: 22 },
      { title: 'Measured', widthPercent: 23 },
      { title: 'Limit', widthPercent: 23 },
      { title: 'Result', widthPercent: 16 },
    ],
    measurements.map((scan) => {
      const detail = details.get(scan.id);
      const description = detail && describeMeasurement(detail);
      return [
        formatReportDay(scan.createdAt),
        getPartLabel(getPartId(scan), bike),
        description?.measured ?? 'Couldn’t be loaded',
        description?.limit ?? NO_VALUE,
        renderStatusBadge(scan.wearLevel),
      ];
    }),
  );
  const omissionRemark =
    omittedMeasurementCount > 0 &&
    renderRemark(`Not shown: ${formatCount(omittedMeasurementCount, 'older measurement')}.`);
  return html`${table}${omissionRemark}`;
}

export function renderRepairs({ bike, repairs }: ShopReport): Html {
  if (repairs.length === 0) return renderRemark('None recorded.');
  return renderTable(
    [
      { title: 'Date', widthPercent: 16 },
      { title: 'Part', widthPercent: 22 },
      { title: 'Work', widthPercent: 23 },
      { title: 'Note', widthPercent: 39 },
    ],
    repairs.map((record) => [
      formatReportDay(record.performedAt),
      getPartLabel(getPartId(record), bike),
      SERVICE_ACTION_LABELS[record.serviceAction],
      html`<span class="note">${record.note ?? NO_VALUE}</span>`,
    ]),
  );
}
