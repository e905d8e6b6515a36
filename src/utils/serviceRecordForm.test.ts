import { buildScan, buildServiceRecord, buildUnsafeScan, getDateDaysAgo } from '@test/factories';
import { getBannerOutcome, getPerformedAt } from './serviceRecordForm';

describe('getPerformedAt', () => {
  const now = new Date(2027, 0, 10, 14, 30);

  it('dates an earlier day after every scan of that day', () => {
    expect(getPerformedAt(new Date(2027, 0, 8), undefined, now)).toBe(
      new Date(2027, 0, 8, 23, 59, 59, 999).toISOString(),
    );
  });

  it.each([10, 11])('dates day %d of the month at now, never later', (dayOfMonth) => {
    expect(getPerformedAt(new Date(2027, 0, dayOfMonth), undefined, now)).toBe(now.toISOString());
  });

  it('keeps the time of an edited record whose day is unchanged', () => {
    const record = buildServiceRecord({ performedAt: new Date(2027, 0, 8, 9).toISOString() });

    expect(getPerformedAt(new Date(2027, 0, 8), record, now)).toBe(record.performedAt);
  });
});

describe('getBannerOutcome', () => {
  const scan = buildUnsafeScan({ component: 'chain', wheelPosition: null });

  it('is null when only another part is unsafe', () => {
    expect(getBannerOutcome(buildServiceRecord(), [buildScan(), buildUnsafeScan()], [])).toBeNull();
  });

  it('is null when another record already resolves the scan', () => {
    expect(getBannerOutcome(buildServiceRecord(), [scan], [buildServiceRecord()])).toBeNull();
  });

  it('is cleared by a later replacement', () => {
    expect(getBannerOutcome(buildServiceRecord(), [scan], [])?.isCleared).toBe(true);
  });

  it('explains a repair dated before the scan', () => {
    const draft = buildServiceRecord({ scanId: scan.id, performedAt: getDateDaysAgo(3) });

    expect(getBannerOutcome(draft, [scan], [])).toEqual({
      isCleared: false,
      explanation: expect.stringContaining('after this repair'),
    });
  });

  it('names a second unsafe scan that a shop check of the first leaves open', () => {
    const secondScan = buildUnsafeScan({ component: 'chain', wheelPosition: null });
    const draft = buildServiceRecord({ scanId: scan.id, serviceAction: 'shop_checked' });

    expect(getBannerOutcome(draft, [scan, secondScan], [])).toEqual({
      isCleared: false,
      explanation: expect.stringContaining('Another scan'),
    });
  });
});
