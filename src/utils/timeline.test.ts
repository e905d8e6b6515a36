import { buildQueuedScan, buildScan, buildServiceRecord } from '@test/factories';
import { groupByMonth } from './timeline';

function getLocalTimestamp(year: number, monthIndex: number, day: number, offsetMs = 0) {
  return new Date(year, monthIndex, day, 0, 0, 0, offsetMs).toISOString();
}

describe('groupByMonth', () => {
  it('orders scans, queued scans and service records newest first', () => {
    const scan = buildScan({ createdAt: getLocalTimestamp(2026, 2, 3) });
    const queuedScan = buildQueuedScan({ createdAt: getLocalTimestamp(2026, 2, 1) });
    const record = buildServiceRecord({ performedAt: getLocalTimestamp(2026, 2, 2) });

    const sections = groupByMonth([queuedScan, scan, record]);

    expect(sections.map(({ data }) => data)).toEqual([[scan, record, queuedScan]]);
  });

  it('starts a month at local midnight', () => {
    const marchScan = buildScan({ createdAt: getLocalTimestamp(2026, 2, 1) });
    const februaryScan = buildScan({ createdAt: getLocalTimestamp(2026, 2, 1, -1) });

    expect(groupByMonth([februaryScan, marchScan])).toEqual([
      { key: getLocalTimestamp(2026, 2, 1), data: [marchScan] },
      { key: getLocalTimestamp(2026, 1, 1), data: [februaryScan] },
    ]);
  });

  it('separates the same month of different years', () => {
    const scans = [2025, 2026].map((year) =>
      buildScan({ createdAt: getLocalTimestamp(year, 2, 5) }),
    );

    expect(groupByMonth(scans)).toHaveLength(2);
  });
});
