import { z } from 'zod';
import type { Personalisation } from '../../src/modules/guides/personalisation.js';
import { PROCEDURES } from '../../src/modules/guides/procedures/index.js';
import type { ProcedureId } from '../../src/modules/guides/procedures/procedure.types.js';

const guideDataSchema = z.object({
  diagnosis: z.object({ issues: z.tuple([z.object({ title: z.string() })], z.unknown()) }),
  procedure: z.object({ id: z.enum(Object.keys(PROCEDURES) as ProcedureId[]) }),
});

/** Each is a tip for the procedure's first step. */
const TIP_BY_PROCEDURE: Partial<Record<ProcedureId, string>> = {
  clean_chain: 'Spend longest on the links that look dull or gritty.',
  replace_chain: 'Take a photo of the cogs to the shop if you are unsure.',
  replace_disc_pads:
    'Pads come in many shapes, so compare the new ones with the old before you start.',
  replace_rim_pads: 'Take an old pad to the shop to compare.',
  inspect_tire: 'Damp rubber shows small cuts more clearly.',
  inspect_belt: 'Rinse from the inside of the loop, so that grit falls away.',
  trace_drivetrain_click: 'Play your recording first, so that you know what to listen for.',
  check_motor: 'Photograph anything you find, to show the dealer.',
  general_inspection: 'Start with the area that you scanned.',
};

export function createGuideReply(requestData: unknown): Personalisation {
  const { diagnosis, procedure } = guideDataSchema.parse(requestData);
  const finding = diagnosis.issues[0].title.toLowerCase();
  const tip = TIP_BY_PROCEDURE[procedure.id];

  return {
    summary: `From your scan: ${finding}. ${PROCEDURES[procedure.id].summary}`,
    omittedStepNumbers: [],
    tips: tip ? [{ stepNumber: 1, tip }] : [],
    additionalSteps: [],
  };
}
