import { z } from 'zod';
import type { Procedure } from './procedures/procedure.types.js';

export function formatProcedureInstructions(procedures: Procedure[]): string {
  return [
    'Set procedureId to the repair guide that best serves your most urgent action item, or to null when recognised is false:',
    ...procedures.map(({ id, indication }) => `- ${id}: ${indication}`),
  ].join('\n');
}

/** Any other value parses as null, because a wrong procedureId must not fail a sound diagnosis. */
export function createProcedureIdSchema(procedures: Procedure[]): z.ZodType<string | null> {
  return (
    z
      .enum(procedures.map(({ id }) => id))
      .nullable()
      .catch(null)
      // catch() adds a "default" keyword to the JSON schema, which strict mode does not allow.
      .meta({ default: undefined })
  );
}
