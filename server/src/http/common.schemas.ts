import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A Date in handlers, which response.json() writes as an ISO string in UTC. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** A time from the client's clock, which may run ahead: clamped to the server's. */
export const clientTimestampSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => Date.parse(value) >= 0, 'Must not be before 1970')
  .transform((value) => new Date(Math.min(Date.parse(value), Date.now())));

/** Trimmed text. Form encoding turns a line break into CRLF, and PostgreSQL cannot store NUL. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain NUL characters');
}

/** Trimmed text that may be omitted; blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable()
    .optional();
}
