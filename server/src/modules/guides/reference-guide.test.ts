import { describe, expect, it } from 'vitest';
import { createGuideInput } from '../../../test/guide-inputs.js';
import { componentEnum } from '../../db/schema/index.js';
import type { GuideDraft, GuideInput } from './guides.types.js';
import { PROCEDURES } from './procedures/index.js';
import { buildReferenceGuide, isGuideValidForBike } from './reference-guide.js';

const ALL_BIKES = (['hub', 'mid', 'none', null] as const).flatMap((motorPosition) =>
  (['disc', 'rim', null] as const).flatMap((brakeType) =>
    (['chain', 'belt', null] as const).map((driveType) => ({
      motorPosition,
      brakeType,
      driveType,
    })),
  ),
);

/** Every bike, component and wheel, with every procedure that a model could name and with none. */
const ALL_CASES = ALL_BIKES.flatMap((bike) =>
  componentEnum.enumValues.flatMap((component) =>
    (component === 'brake_pads' ? (['front', 'rear'] as const) : [null]).flatMap((wheelPosition) =>
      [
        ...Object.keys(PROCEDURES).map((procedureId) => ({ procedureId })),
        { wearLevel: 'danger' as const },
      ].map((result) => {
        const input = createGuideInput({ bike, component, wheelPosition, ...result });
        return { input, guide: buildReferenceGuide(input) };
      }),
    ),
  ),
);

function listGuides(predicate: (input: GuideInput) => boolean = () => true): GuideDraft[] {
  return ALL_CASES.filter(({ input }) => predicate(input)).map(({ guide }) => guide);
}

function listInstructions(guides: GuideDraft[], pattern: RegExp): string[] {
  const instructions = guides.flatMap(({ steps }) => steps.map(({ instruction }) => instruction));
  return [...new Set(instructions)].filter((instruction) => pattern.test(instruction));
}

function removesWheel(guide: GuideDraft): boolean {
  return listInstructions([guide], /wheel out/).length > 0;
}

describe('buildReferenceGuide over all bike configurations', () => {
  it('can produce each of the 15 procedures', () => {
    expect(new Set(listGuides().map(({ procedureId }) => procedureId)).size).toBe(15);
  });

  it('ends every guide with its final test', () => {
    const guides = listGuides().filter(
      ({ steps }) => !steps.at(-1)?.instruction.startsWith('Final'),
    );

    expect(guides).toEqual([]);
  });

  it('has no disc brake step for a rim-brake bike', () => {
    const guides = listGuides(({ bike }) => bike.brakeType === 'rim');

    expect(listInstructions(guides, /rotor|caliper|disc/i)).toEqual([]);
  });

  it('has no rim brake step for a disc-brake bike', () => {
    const guides = listGuides(({ bike }) => bike.brakeType === 'disc');

    expect(listInstructions(guides, /(release|reconnect) the brake|rim’s braking/i)).toEqual([]);
  });

  it('has no chain or lubrication step for a belt bike', () => {
    const guides = listGuides(({ bike }) => bike.driveType === 'belt');

    expect(listInstructions(guides, /\bchain\b|lubric|\boil|grease/i)).toEqual([]);
  });

  it('has no belt step for a chain bike', () => {
    const guides = listGuides(({ bike }) => bike.driveType === 'chain');

    expect(listInstructions(guides, /belt/i)).toEqual([]);
  });

  it.each([/Unplug the motor cable/, /Refit .* torque arm/, /Check both axle nuts/, /motor plug/])(
    'includes %s whenever a wheel comes off a bike that may have a hub motor',
    (pattern) => {
      const guides = listGuides(({ bike }) => ['hub', null].includes(bike.motorPosition)).filter(
        removesWheel,
      );

      expect(guides).not.toEqual([]);
      expect(guides.filter((guide) => listInstructions([guide], pattern).length === 0)).toEqual([]);
    },
  );

  it('has no hub motor step for a bike with a mid motor or none', () => {
    const guides = listGuides(({ bike }) => ['mid', 'none'].includes(bike.motorPosition ?? ''));

    expect(listInstructions(guides, /torque arm|motor cable|motor plug/i)).toEqual([]);
  });

  it('tightens the axle whenever a wheel comes off', () => {
    const guides = listGuides().filter(removesWheel);

    expect(
      guides.filter((guide) => listInstructions([guide], /Tighten the axle/).length === 0),
    ).toEqual([]);
  });

  it('sets the battery warning for every bike that may have a motor', () => {
    const guides = listGuides(({ bike }) => bike.motorPosition !== 'none');

    expect(
      guides.filter(({ safetyWarning }) => !safetyWarning?.includes('remove the battery')),
    ).toEqual([]);
  });

  it('keeps every instruction within 140 characters', () => {
    expect(listInstructions(listGuides(), /.{141}/)).toEqual([]);
  });
});

describe('buildReferenceGuide', () => {
  it('has 6 steps for a dry chain on every bike without a belt', () => {
    const stepCounts = ALL_BIKES.filter(({ driveType }) => driveType !== 'belt').map(
      (bike) => buildReferenceGuide(createGuideInput({ bike })).steps.length,
    );

    expect(new Set(stepCounts)).toEqual(new Set([6]));
  });

  it('names the brake type on a step when brakeType is unknown', () => {
    const guide = buildReferenceGuide(
      createGuideInput({ component: 'brakes', bike: { brakeType: null } }),
    );

    expect(listInstructions([guide], /Wipe both/)).toEqual([
      expect.stringMatching(/^Disc brake only: /),
      expect.stringMatching(/^Rim brake only: /),
    ]);
  });

  it('leaves the rider to identify the wheel that holds the hub motor', () => {
    const input = createGuideInput({
      component: 'tire_front',
      wearLevel: 'danger',
      bike: { motorPosition: 'hub' },
    });

    expect(listInstructions([buildReferenceGuide(input)], /Unplug/)).toEqual([
      expect.stringMatching(/^Wheel with a hub motor only: /),
    ]);
  });

  it('has no drivetrain step when the front wheel comes off', () => {
    const guide = buildReferenceGuide(
      createGuideInput({ component: 'tire_front', wearLevel: 'danger' }),
    );

    expect(listInstructions([guide], /cog/)).toEqual([]);
  });

  it('estimates more time for a hub motor than for a mid motor', () => {
    const result = { component: 'tire_rear', wearLevel: 'danger' } as const;

    const hubGuide = buildReferenceGuide(
      createGuideInput({ ...result, bike: { motorPosition: 'hub' } }),
    );
    const midGuide = buildReferenceGuide(
      createGuideInput({ ...result, bike: { motorPosition: 'mid' } }),
    );

    expect(hubGuide.estMinutes).toBeGreaterThan(midGuide.estMinutes);
  });

  it('has no battery warning for a bike without a motor', () => {
    const guide = buildReferenceGuide(createGuideInput({ bike: { motorPosition: 'none' } }));

    expect(guide.safetyWarning).toBeNull();
  });

  it('sets the battery warning for a battery finding even if motorPosition is none', () => {
    const issues = [{ title: 'Loose battery', explanation: 'It rattles in its mount.' }];

    const guide = buildReferenceGuide(
      createGuideInput({ component: 'other', issues, bike: { motorPosition: 'none' } }),
    );

    expect(guide.safetyWarning).toContain('remove the battery');
  });

  it('states the hot battery exception before the removal instruction', () => {
    const guide = buildReferenceGuide(createGuideInput({ component: 'motor' }));

    expect(guide.safetyWarning).toMatch(
      /^If the battery is hot.*keep away.*switch off the bike and remove the battery/,
    );
  });
});

describe('PROCEDURES', () => {
  it('marks no step that has a warning as optional', () => {
    const steps = Object.values(PROCEDURES).flatMap((procedure) => procedure.steps);

    expect(steps.filter(({ isOptional, warning }) => isOptional && warning)).toEqual([]);
  });
});

describe('isGuideValidForBike', () => {
  const tireResult = { component: 'tire_rear', wearLevel: 'danger' } as const;

  it('is true when the bikes differ in nothing that the procedure depends on', () => {
    const input = createGuideInput();

    expect(isGuideValidForBike(input, { ...input.bike, brakeType: 'rim' })).toBe(true);
  });

  it('is true when an unknown property becomes known', () => {
    const input = createGuideInput({ ...tireResult, bike: { brakeType: null } });

    expect(isGuideValidForBike(input, { ...input.bike, brakeType: 'rim' })).toBe(true);
  });

  it('is false when the procedure does not fit the new bike', () => {
    const input = createGuideInput();

    expect(isGuideValidForBike(input, { ...input.bike, driveType: 'belt' })).toBe(false);
  });

  it('is false when the new bike needs a step that the guide lacks', () => {
    const input = createGuideInput(tireResult);

    expect(isGuideValidForBike(input, { ...input.bike, motorPosition: 'hub' })).toBe(false);
  });

  it('is false when only the new bike needs the battery warning', () => {
    const input = createGuideInput({ bike: { motorPosition: 'none' } });

    expect(isGuideValidForBike(input, { ...input.bike, motorPosition: 'mid' })).toBe(false);
  });
});
