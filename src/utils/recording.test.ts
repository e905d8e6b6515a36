import { downsampleLevels, formatTimer, getMeterLevel, isRecordingQuiet } from './recording';

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('maps %d dBFS to meter level %d', (levelDbfs, expected) => {
  expect(getMeterLevel(levelDbfs)).toBe(expected);
});

it('does not call one click in silence quiet', () => {
  expect(isRecordingQuiet([0, 0, 0.6, 0])).toBe(false);
});

it('keeps the peak of each interval when downsampling', () => {
  expect(downsampleLevels([0, 1, 0, 0.2, 0.1, 0.3, 0.4], 3)).toEqual([1, 0.2, 0.4]);
});

it('does not upsample', () => {
  expect(downsampleLevels([0.1, 0.2], 48)).toEqual([0.1, 0.2]);
});

it('rounds the timer down, so that 0:05 is always long enough', () => {
  expect(formatTimer(4_999)).toBe('0:04');
});
