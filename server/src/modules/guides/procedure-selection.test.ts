import { describe, expect, it } from 'vitest';
import { createGuideInput } from '../../../test/guide-inputs.js';
import { BRAKE_CAUSES } from '../analysis/audio/causes/brake-causes.js';
import { CHASSIS_CAUSES } from '../analysis/audio/causes/chassis-causes.js';
import { DRIVETRAIN_CAUSES } from '../analysis/audio/causes/drivetrain-causes.js';
import { MOTOR_CAUSES } from '../analysis/audio/causes/motor-causes.js';
import { listApplicableProcedures, selectProcedure } from './procedure-selection.js';

describe('listApplicableProcedures', () => {
  it('lists the procedure of every noise cause for each of its areas', () => {
    const bike = { brakeType: null, driveType: null };

    for (const cause of [
      ...BRAKE_CAUSES,
      ...CHASSIS_CAUSES,
      ...DRIVETRAIN_CAUSES,
      ...MOTOR_CAUSES,
    ]) {
      for (const component of [...cause.areas, 'other']) {
        const procedures = listApplicableProcedures(createGuideInput({ component, bike }));
        expect(procedures.map(({ id }) => id)).toContain(cause.procedureId);
      }
    }
  });

  it('lists no disc procedure for a rim-brake bike', () => {
    const part = createGuideInput({ component: 'brake_pads', bike: { brakeType: 'rim' } });

    expect(listApplicableProcedures(part).map(({ id }) => id)).toEqual([
      'service_brake',
      'replace_rim_pads',
    ]);
  });

  it('lists both chain and belt procedures when driveType is unknown', () => {
    const part = createGuideInput({ bike: { driveType: null } });

    expect(listApplicableProcedures(part).map(({ id }) => id)).toEqual([
      'clean_chain',
      'inspect_belt',
      'replace_chain',
    ]);
  });
});

describe('selectProcedure', () => {
  it('returns the model selection when it fits', () => {
    expect(selectProcedure(createGuideInput({ procedureId: 'replace_chain' })).id).toBe(
      'replace_chain',
    );
  });

  it.each(['replace_tire', 'inspect_belt', 'no_such_procedure'])(
    'returns the default when the model selects %s for a chain',
    (procedureId) => {
      expect(selectProcedure(createGuideInput({ procedureId })).id).toBe('clean_chain');
    },
  );

  it.each([
    ['chain', 'clean_chain', 'replace_chain'],
    ['cassette', 'clean_cassette', 'replace_cassette'],
    ['brake_pads', 'service_brake', 'replace_disc_pads'],
    ['rotor_front', 'service_brake', 'replace_rotor'],
    ['tire_rear', 'inspect_tire', 'replace_tire'],
    ['drivetrain', 'trace_drivetrain_click', 'trace_drivetrain_click'],
    ['motor', 'check_motor', 'check_motor'],
    ['other', 'general_inspection', 'general_inspection'],
  ] as const)('defaults for %s to %s at watch and %s at danger', (component, watchId, dangerId) => {
    expect(selectProcedure(createGuideInput({ component, wearLevel: 'watch' })).id).toBe(watchId);
    expect(selectProcedure(createGuideInput({ component, wearLevel: 'danger' })).id).toBe(dangerId);
  });

  it('defaults to replacement when an action item is replace_now', () => {
    const actionItems = [{ text: 'Replace the chain.', urgency: 'replace_now' as const }];

    expect(selectProcedure(createGuideInput({ actionItems })).id).toBe('replace_chain');
  });

  it('defaults to damaged_battery for an unsafe swollen battery', () => {
    const issues = [{ title: 'Swollen battery case', explanation: 'The case bulges.' }];

    const procedure = selectProcedure(
      createGuideInput({ component: 'other', safetyRisk: 'unsafe', issues }),
    );

    expect(procedure.id).toBe('damaged_battery');
  });

  it('overrides the model selection for an unsafe swollen battery', () => {
    const issues = [{ title: 'Swollen battery case', explanation: 'The case bulges.' }];
    const input = createGuideInput({
      component: 'other',
      safetyRisk: 'unsafe',
      procedureId: 'general_inspection',
      issues,
    });

    expect(selectProcedure(input).id).toBe('damaged_battery');
  });

  it.each(['Cracked battery mount', 'No battery damage'])(
    'does not treat "%s" as a damaged battery',
    (title) => {
      const issues = [{ title, explanation: 'Seen in the photo.' }];
      const input = createGuideInput({ component: 'other', safetyRisk: 'unsafe', issues });

      expect(selectProcedure(input).id).toBe('general_inspection');
    },
  );
});
