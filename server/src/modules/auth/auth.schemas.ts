import { z } from 'zod';
import {
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
  userSchema,
} from '../account/account.schemas.js';

export const signupInputSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignupInput' });

export const loginInputSchema = z
  .object({ email: emailSchema, password: existingPasswordSchema })
  .meta({ id: 'LoginInput' });

export const linkRequestInputSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'LinkRequestInput' });

export const linkTokenSchema = z.object({ token: z.string().trim().min(1).max(256) });

export const authResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResponse' });

export const linkAuthResponseSchema = z
  .object({ ...authResponseSchema.shape, passwordRevoked: z.boolean() })
  .meta({ id: 'LinkAuthResponse' });

export type Credentials = z.infer<typeof loginInputSchema>;
export type AuthResponse = z.infer<typeof authResponseSchema>;
export type LinkAuthResponse = z.infer<typeof linkAuthResponseSchema>;
