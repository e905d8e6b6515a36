import type { z } from 'zod';
import { ValidationError } from './errors.js';

/** Parses a request's body, params or query, and throws ValidationError with a message per field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}
