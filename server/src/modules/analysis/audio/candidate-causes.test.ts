import { expect, it } from 'vitest';
import { noiseConditionEnum } from '../../../db/schema/index.js';
import { COMPONENTS_BY_KIND } from '../../scans/scans.schemas.js';
import { acousticFeaturesSchema } from './audio.schemas.js';
import { selectCandidateCauses } from './candidate-causes.js';

function selectTitles({
  component,
  noiseCondition,
  soundPattern,
  impulseRateHz = null,
  bike = {},
}) {
  const acousticFeatures = {
    levelDbfs: -30,
    soundPattern,
    impulseRateHz,
    dominantFrequencyHz: null,
    envelope: [],
  };
  const subject = {
    scan: { component, noiseCondition, acousticFeatures, wheelPosition: null, note: null },
    bike: {
      make: null,
      model: null,
      motorPosition: null,
      brakeType: null,
      driveType: null,
      ...bike,
    },
  };
  return selectCandidateCauses(subject, acousticFeatures).map((cause) => cause.title);
}

const PEDALLING_CLICK = {
  component: 'drivetrain',
  noiseCondition: 'pedalling',
  soundPattern: 'periodic_clicks',
};

it('ranks contaminated pads first for a squeal when braking', () => {
  const titles = selectTitles({
    component: 'brakes',
    noiseCondition: 'braking',
    soundPattern: 'tonal',
  });

  expect(titles[0]).toBe('Wet, glazed or oily brake pads');
});

it('ranks worn-out pads first for grinding when braking', () => {
  const titles = selectTitles({
    component: 'brakes',
    noiseCondition: 'braking',
    soundPattern: 'broadband',
  });

  expect(titles[0]).toBe('Worn-out brake pads');
});

it.each([
  [1.2, 'Loose crank arm or pedal'],
  [0.4, 'Stiff or cracked chain link'],
])('ranks the cause whose rhythm includes %d Hz first', (impulseRateHz, expectedTitle) => {
  expect(selectTitles({ ...PEDALLING_CLICK, impulseRateHz })[0]).toBe(expectedTitle);
});

it('keeps crank causes when the rate is below riding speed', () => {
  expect(selectTitles({ ...PEDALLING_CLICK, impulseRateHz: 0.7 })).toContain(
    'Loose crank arm or pedal',
  );
});

it('leaves out crank causes for a click when coasting', () => {
  const titles = selectTitles({
    ...PEDALLING_CLICK,
    noiseCondition: 'coasting',
    impulseRateHz: 2.5,
  });

  expect(titles).toContain('Loose spoke or sensor magnet');
  expect(titles).not.toContain('Loose crank arm or pedal');
});

it('leaves out chain causes on a belt drive', () => {
  const titles = selectTitles({
    ...PEDALLING_CLICK,
    impulseRateHz: 0.4,
    bike: { driveType: 'belt' },
  });

  expect(titles[0]).toBe('Dirty or misaligned belt');
  expect(titles).not.toContain('Stiff or cracked chain link');
});

it('leaves out motor causes on a bike without a motor', () => {
  const titles = selectTitles({
    component: 'drivetrain',
    noiseCondition: 'unknown',
    soundPattern: 'tonal',
    bike: { motorPosition: 'none' },
  });

  expect(titles.join()).not.toMatch(/motor/);
});

it.each([
  ['other', 'unknown', 'Worn-out brake pads'],
  ['drivetrain', 'braking', 'Worn-out brake pads'],
  ['motor', 'pedalling', 'Worn motor gears or bearings'],
])(
  'includes the unsafe cause of grinding reported as %s and %s',
  (component, noiseCondition, expectedTitle) => {
    expect(selectTitles({ component, noiseCondition, soundPattern: 'broadband' })).toContain(
      expectedTitle,
    );
  },
);

it('returns a candidate for every area, condition and pattern', () => {
  const reports = COMPONENTS_BY_KIND.audio.flatMap((component) =>
    noiseConditionEnum.enumValues.flatMap((noiseCondition) =>
      acousticFeaturesSchema.shape.soundPattern.options.map((soundPattern) => ({
        component,
        noiseCondition,
        soundPattern,
      })),
    ),
  );

  expect(reports.filter((report) => selectTitles(report).length === 0)).toEqual([]);
});
