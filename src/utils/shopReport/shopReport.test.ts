import {
  buildAnalysingScan,
  buildBike,
  buildQueuedScan,
  buildScan,
  buildServiceRecord,
  buildUnsafeScan,
  getDateDaysAgo,
} from '@test/factories';
import type { Scan, ServiceRecord } from '@/types/api';
import { createReportName, selectReportContents } from './contents';
import { renderShopReport } from './document';

function selectContents(scans: Scan[], serviceRecords: ServiceRecord[] = [], bike = buildBike()) {
  return selectReportContents(bike, { scans, serviceRecords, queuedScans: [] });
}

describe('selectReportContents', () => {
  it('lists unsafe findings first and leaves out good parts', () => {
    const watchScan = buildScan();
    const unsafeScan = buildUnsafeScan();
    const goodScan = buildScan({ component: 'cassette', wearLevel: 'good', safetyRisk: 'safe' });

    expect(selectContents([watchScan, goodScan, unsafeScan]).openFindings).toEqual([
      unsafeScan,
      watchScan,
    ]);
  });

  it('keeps an unsafe finding open after a later good photo', () => {
    const unsafeScan = buildUnsafeScan({ createdAt: getDateDaysAgo(5) });
    const goodScan = buildUnsafeScan({ wearLevel: 'good', wearScore: 10, safetyRisk: 'safe' });

    expect(selectContents([unsafeScan, goodScan]).openFindings).toEqual([unsafeScan]);
  });

  it('closes a finding that was serviced', () => {
    const scan = buildScan();
    const record = buildServiceRecord({ scanId: scan.id, serviceAction: 'serviced' });

    expect(selectContents([scan], [record]).openFindings).toEqual([]);
  });

  it('leaves out the scans and repairs of another bike', () => {
    const contents = selectContents(
      [buildUnsafeScan({ bikeId: 'other', kind: 'measurement' })],
      [buildServiceRecord({ bikeId: 'other' })],
    );

    expect(contents).toMatchObject({ openFindings: [], measurements: [], repairs: [] });
  });

  it('counts the measurements beyond the newest 50', () => {
    const scans = Array.from({ length: 53 }, () => buildScan({ kind: 'measurement' }));

    expect(selectContents(scans).omittedMeasurementCount).toBe(3);
  });

  it('counts queued and analysing scans as pending', () => {
    const history = {
      scans: [buildAnalysingScan()],
      queuedScans: [buildQueuedScan()],
      serviceRecords: [],
    };

    expect(selectReportContents(buildBike(), history).pendingScanCount).toBe(2);
  });
});

describe('renderShopReport', () => {
  it('escapes all text from the rider and the model', () => {
    const text = '<script>';
    const scan = buildScan({
      note: text,
      safetySummary: text,
      modelName: text,
      issues: [{ id: 'issue', title: text, explanation: text, confidence: 'low' }],
      actionItems: [{ id: 'action', text, urgency: 'monitor' }],
    });
    const contents = selectContents(
      [scan, buildUnsafeScan({ headline: text })],
      [buildServiceRecord({ component: 'cassette', note: text })],
      buildBike({ nickname: text, make: text, model: text }),
    );

    const markup = renderShopReport({
      ...contents,
      createdAt: new Date(),
      details: new Map([[scan.id, scan]]),
      photos: new Map(),
    });

    expect(markup).toContain('&#60;script&#62;');
    expect(markup).not.toContain(text);
  });
});

describe('createReportName', () => {
  it.each([
    ['Blue cargo bike', 'Wearline-Blue-cargo-bike-2027-01-10'],
    ['../Öko #1?', 'Wearline-Öko-1-2027-01-10'],
    ['🚲', 'Wearline-2027-01-10'],
  ])('names the report of %j', (nickname, expectedName) => {
    expect(createReportName(buildBike({ nickname }), new Date(2027, 0, 10))).toBe(expectedName);
  });
});
