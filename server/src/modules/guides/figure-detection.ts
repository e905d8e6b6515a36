const NUMBER_WORD =
  '(?:zero|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|' +
  '(?:twen|thir|for|four|fif|six|seven|eigh|nine)ty(?:-?(?:one|two|three|four|five|six|seven|eight|nine))?|hundred|thousand|dozen)';

const NUMBER = `(?:\\d+(?:[.,]\\d+)?|${NUMBER_WORD})`;

/** A number that counts something other than a torque, size or pressure. */
const HARMLESS_QUANTITY_PATTERN = new RegExp(
  `\\b(?:${NUMBER} ?(?:-|–|to|or) ?)?${NUMBER}[ -]?` +
    '(?:second|minute|hour|day|week|month|year|time|ride|stop|km|kilomet(?:re|er)|mile)s?\\b',
  'g',
);

const FIGURE_PATTERNS = [
  /\p{N}/u,
  new RegExp(`\\b${NUMBER_WORD}\\b`),
  // "One" and "two" are too common to reject, except as a setting or a size.
  /\b(?:to|at|size|number|point) (?:about |around |roughly )?(?:one|two)\b(?! (?!and\b|point\b|or\b)\p{L})/u,
  /\b(?:size|number) (?:one|two)\b/,
  // Torque
  /newton|\bn[ .·⋅*-]?m\b|\bkgf|\b(?:lbs?|lbf|pounds?)\b/,
  // Size
  /(?:\b|milli|centi|micro)-?met(?:re|er)s?\b|\b(?:mm|cm|mils?|thou|microns?|inch|inches)\b|%|\bper ?cent\b/,
  // Pressure
  /\bp\.? ?s\.? ?i\b|\b[khm]pa\b|pascal|\batm\b|atmospheres|(?<!\b(?:the|your|handle) )\bbars?\b/,
];

/**
 * Whether `text` may state a torque, size or pressure. Errs towards true: any unit of these, and
 * any number that does not count time, distance ridden or repetitions.
 */
export function containsTechnicalFigure(text: string): boolean {
  const normalisedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s_]+/g, ' ')
    .toLowerCase()
    .replace(HARMLESS_QUANTITY_PATTERN, ' ');
  return FIGURE_PATTERNS.some((pattern) => pattern.test(normalisedText));
}
