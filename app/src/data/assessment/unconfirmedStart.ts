import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Attempt, type PartId, partIdSchema } from '@mcg/core';

import type { Records } from './records';

/**
 * A Start whose reply has not reached this phone. It is stored before the request leaves. While it
 * exists the phone has shown no question, so its next try gets a new timer from the server.
 */
export const unconfirmedStartSchema = z.object({
  partId: partIdSchema,
  key: z.string(),
  number: z.int(),
});
export type UnconfirmedStart = z.infer<typeof unconfirmedStartSchema>;

export const nextStart = ({ unconfirmedStart: last }: Records, partId: PartId): UnconfirmedStart =>
  last?.partId === partId
    ? { ...last, number: last.number + 1 }
    : { partId, key: nanoid(), number: 1 };

/** Whether this phone has yet to hold the attempt with its present timer and state. */
export const isNewHere = ({ id, startedAt, state }: Attempt, { attempts }: Records): boolean =>
  !attempts?.some((held) => held.id === id && held.startedAt === startedAt && held.state === state);
