import { z } from 'zod';

import { MAX_KEY_LENGTH } from './limits';

/** PostgreSQL cannot store a NUL, and no name or id has a use for any control character. */
export const plainTextSchema = z
  .string()
  .regex(/^\P{Cc}*$/u, 'Remove the line breaks and control characters');

export const keySchema = plainTextSchema.min(1).max(MAX_KEY_LENGTH);
export const timestampSchema = z.iso.datetime({ offset: true });
export const yearSchema = z.int().min(2000).max(2100);
