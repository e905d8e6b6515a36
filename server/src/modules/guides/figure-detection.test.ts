import { describe, expect, it } from 'vitest';
import { containsTechnicalFigure } from './figure-detection.js';

describe('containsTechnicalFigure', () => {
  it.each([
    'Tighten to 12 Nm.',
    'Tighten to 12Nm.',
    'Tighten to 12,5 N·m.',
    'Use 5–6 N-m.',
    'Use １２ Ｎｍ.',
    'Use one N m.',
    'Use two N.m. of torque.',
    'Use two N\u200bm.',
    'Use twelve newton-metres.',
    'Vierzig Newtonmeter.',
    'About two foot-pounds.',
    'About 50 in-lbs.',
    'Set the torque wrench to 40.',
    'Set the torque wrench to forty-five.',
    'Set the torque wrench to fortyfive.',
    'Set the torque wrench to two.',
    'Wait 5 minutes, then tighten to 8.',
  ])('detects the torque in "%s"', (text) => {
    expect(containsTechnicalFigure(text)).toBe(true);
  });

  it.each([
    'Use a 5mm hex key.',
    'Use a T25 key.',
    'Fit an M6 bolt.',
    'Leave half a millimetre.',
    'Leave one millimeter.',
    'Leave one ㎜.',
    'Allow ½" of slack.',
    'Allow an inch of slack.',
    'Buy a 700x38c tire.',
    'Use a size two screwdriver.',
    'Replace it at half a percent.',
  ])('detects the size in "%s"', (text) => {
    expect(containsTechnicalFigure(text)).toBe(true);
  });

  it.each([
    'Inflate to 60 PSI.',
    'Inflate to sixty p.s.i.',
    'Inflate to two bar.',
    'Add half a bar.',
    'Inflate to 400kPa.',
    'Pump it to two atmospheres.',
    'Pump it up to two and a half.',
    'Pump it to ٦٠.',
  ])('detects the pressure in "%s"', (text) => {
    expect(containsTechnicalFigure(text)).toBe(true);
  });

  it.each([
    'Work on one link at a time.',
    'Look at the two outer plates.',
    'Move the cable to one side.',
    'Wait 10 minutes.',
    'Check again in two or three weeks.',
    'Repeat 3-4 times.',
    'Check it again after 500 km.',
    'The lever must not reach the bar.',
    'Hold the handlebar.',
    'Tighten it to the torque in the manual.',
    'Match the diameter of the old rotor.',
    'Turn it a quarter turn.',
  ])('finds no figure in "%s"', (text) => {
    expect(containsTechnicalFigure(text)).toBe(false);
  });

  it.each(['Your GSD S10 needs a new chain.', 'Check all six bolts.', 'Use the figure in step 4.'])(
    'treats the number in "%s" as a figure',
    (text) => {
      expect(containsTechnicalFigure(text)).toBe(true);
    },
  );
});
