import { z } from 'zod';

import { MAX_KEY_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { plainTextSchema, timestampSchema } from './primitives';

export const ENTITLEMENTS = ['colleges', 'rankScope', 'assessment'] as const;
export const entitlementSchema = z.enum(ENTITLEMENTS);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  enrollmentId: z.string(),
  entitlements: z.array(entitlementSchema),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** The one spelling under which an address is stored and looked up. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail')
  .max(MAX_KEY_LENGTH, 'That e-mail is too long')
  .pipe(plainTextSchema);

const TOO_LONG = `Use at most ${MAX_PASSWORD_LENGTH} characters`;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(MAX_PASSWORD_LENGTH, TOO_LONG),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, 'Enter the code').max(MAX_KEY_LENGTH, 'That code is too long'),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  user: userSchema,
  serverTime: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const DEFAULT_NOTICES_URL = 'https://mcc.nic.in/pg-medical-counselling/';

const linkSchema = z.url({ protocol: /^https?$/ });

export const instituteSchema = z.object({
  name: z.string().nullable(),
  contact: z.string().nullable(),
  noticesUrl: linkSchema,
  /** Null until staff set it, and absent from what release 1.0.0 sent and stored. */
  privacyUrl: linkSchema.nullish(),
});
export type Institute = z.infer<typeof instituteSchema>;
