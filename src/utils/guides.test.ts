import { formatMinutes } from './guides';

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [75, '1 h 15 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
