import { z } from 'zod';
import { timestampSchema } from '../../http/common.schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

const usageSchema = z
  .object({
    month: z.string().meta({ description: 'The current calendar month in UTC, as YYYY-MM' }),
    scansUsed: z.int(),
    scanLimit: z.int().nullable().meta({ description: 'null for Pro' }),
    resetsAt: timestampSchema,
  })
  .meta({ id: 'Usage' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: timestampSchema,
    isPro: z.boolean(),
    proExpiresAt: timestampSchema.nullable(),
    hasPassword: z.boolean(),
    usage: usageSchema,
  })
  .meta({ id: 'User' });

export const passwordInputSchema = z
  .object({ currentPassword: existingPasswordSchema.optional(), newPassword: newPasswordSchema })
  .meta({ id: 'PasswordInput' });

export type User = z.infer<typeof userSchema>;
export type PasswordInput = z.infer<typeof passwordInputSchema>;
