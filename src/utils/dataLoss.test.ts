import { BIKE_ID, buildQueuedScan, buildScan, buildServiceRecord } from '@test/factories';
import { describeBikeDeletion, describeUnsyncedData } from './dataLoss';

const EMPTY_CONTENT = { scans: [], queuedScans: [], serviceRecords: [] };

describe('describeBikeDeletion', () => {
  it('counts stored scans, queued scans and service records', () => {
    const description = describeBikeDeletion(BIKE_ID, {
      scans: [buildScan()],
      queuedScans: [buildQueuedScan()],
      serviceRecords: [buildServiceRecord()],
    });

    expect(description).toMatch(/^Its 2 scans and 1 recorded repair will be deleted/);
  });

  it('counts a scan once when it is both stored and queued', () => {
    const scan = buildScan();
    const content = {
      ...EMPTY_CONTENT,
      scans: [scan],
      queuedScans: [buildQueuedScan({ id: scan.id })],
    };

    expect(describeBikeDeletion(BIKE_ID, content)).toMatch(/^Its 1 scan will/);
  });

  it('ignores the scans of other bikes', () => {
    const content = { ...EMPTY_CONTENT, scans: [buildScan({ bikeId: 'other-bike' })] };

    expect(describeBikeDeletion(BIKE_ID, content)).toMatch(/^It has no scans/);
  });

  it('gives no count while the scans are not loaded', () => {
    const content = { ...EMPTY_CONTENT, scans: undefined };

    expect(describeBikeDeletion(BIKE_ID, content)).toMatch(/^All of its scans/);
  });
});

describe('describeUnsyncedData', () => {
  it('counts scans and changes', () => {
    expect(describeUnsyncedData(1, 3)).toMatch(/^1 unsent scan and 3 unsent changes/);
  });

  it('returns null when nothing is unsynced', () => {
    expect(describeUnsyncedData(0, 0)).toBeNull();
  });
});
