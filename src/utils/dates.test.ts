import { formatAge } from './dates';

const NOW = new Date(2027, 0, 10, 0, 30);

it.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 7), '3 days ago'],
  [new Date(2026, 11, 27), '2 weeks ago'],
  [new Date(2026, 9, 1), '3 months ago'],
  [new Date(2026, 0, 1), '1 year ago'],
])('formats the age of %s as "%s"', (date, expectedAge) => {
  expect(formatAge(date, NOW)).toBe(expectedAge);
});
