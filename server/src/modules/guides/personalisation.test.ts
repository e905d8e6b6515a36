import { describe, expect, it } from 'vitest';
import { createGuideInput } from '../../../test/guide-inputs.js';
import {
  applyPersonalisation,
  createPersonalisationSchema,
  type Personalisation,
} from './personalisation.js';
import { buildReferenceGuide } from './reference-guide.js';

const MINIMAL_REPLY: Personalisation = {
  summary: 'Your bike needs some care.',
  omittedStepNumbers: [],
  tips: [],
  additionalSteps: [],
};

function listValidationMessages(
  reply: Partial<Personalisation>,
  input = createGuideInput(),
): string[] {
  const schema = createPersonalisationSchema(buildReferenceGuide(input), input.bike);
  return (
    schema.safeParse({ ...MINIMAL_REPLY, ...reply }).error?.issues.map(({ message }) => message) ??
    []
  );
}

describe('createPersonalisationSchema', () => {
  it.each([
    ['summary', { summary: 'Tighten to 12 Nm.' }],
    ['tip', { tips: [{ stepNumber: 1, tip: 'Tighten to 12 Nm.' }] }],
    [
      'instruction',
      {
        additionalSteps: [{ beforeStepNumber: 1, instruction: 'Tighten to 12 Nm.', warning: null }],
      },
    ],
    [
      'warning',
      {
        additionalSteps: [
          { beforeStepNumber: 1, instruction: 'Tighten it.', warning: 'At most 12 Nm.' },
        ],
      },
    ],
  ])('rejects a torque in the %s', (_field, reply) => {
    expect(listValidationMessages(reply)).toEqual(['Must not state a torque, size or pressure']);
  });

  it('rejects an additional step after the final test', () => {
    const additionalSteps = [
      { beforeStepNumber: 7, instruction: 'Check the bell.', warning: null },
    ];

    expect(listValidationMessages({ additionalSteps })).toEqual([
      'Step numbers must be between 1 and 6',
    ]);
  });

  it('rejects a lubricant in a belt guide', () => {
    const input = createGuideInput({ bike: { driveType: 'belt' } });

    const messages = listValidationMessages(
      { tips: [{ stepNumber: 1, tip: 'Finish with a drop of oil.' }] },
      input,
    );

    expect(messages).toEqual(['Must not mention a lubricant for a belt drive']);
  });

  it('accepts a mention of oily pads on a belt bike', () => {
    const input = createGuideInput({ component: 'brakes', bike: { driveType: 'belt' } });

    expect(
      listValidationMessages({ summary: 'Oil on the pads may cause the squeal.' }, input),
    ).toEqual([]);
  });
});

describe('applyPersonalisation', () => {
  const reference = buildReferenceGuide(createGuideInput({ procedureId: 'replace_chain' }));

  it('omits only the optional steps when the model omits every step', () => {
    const omittedStepNumbers = reference.steps.map((_step, index) => index + 1);

    const guide = applyPersonalisation(reference, { ...MINIMAL_REPLY, omittedStepNumbers });

    expect(guide.steps.length).toBeLessThan(reference.steps.length);
    expect(guide.steps).toEqual(reference.steps.filter(({ isOptional }) => !isOptional));
  });

  it('keeps the reference tip after the model tip', () => {
    const guide = applyPersonalisation(reference, {
      ...MINIMAL_REPLY,
      tips: [{ stepNumber: 1, tip: 'Take the old chain along.' }],
    });

    expect(guide.steps[0]?.tip).toBe(`Take the old chain along. ${reference.steps[0]?.tip}`);
  });

  it('inserts an additional step before the numbered step', () => {
    const additionalSteps = [
      { beforeStepNumber: 2, instruction: 'Remove the chain guard.', warning: null },
    ];

    const guide = applyPersonalisation(reference, { ...MINIMAL_REPLY, additionalSteps });

    expect(guide.steps.slice(1, 3)).toMatchObject([
      { instruction: 'Remove the chain guard.' },
      reference.steps[1],
    ]);
  });
});
