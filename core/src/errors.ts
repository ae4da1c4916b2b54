import { z } from 'zod';

/** Every refusal of the API, with its status and its usual message. */
export const REFUSALS = {
  invalid_request: { status: 400, message: 'The request was not understood' },
  invalid_code: { status: 400, message: 'Wrong or expired code' },
  wrong_credentials: { status: 401, message: 'Wrong e-mail or password' },
  unauthenticated: { status: 401, message: 'Your sign-in has ended. Sign in again.' },
  account_disabled: { status: 403, message: 'Account disabled' },
  not_entitled: { status: 403, message: 'Not included in your enrollment' },
  not_found: { status: 404, message: 'Not found' },
  answer_too_late: { status: 409, message: 'The answer was picked after the part had closed' },
  part_locked: { status: 409, message: 'Submit Part 1 first' },
  limit_reached: {
    status: 409,
    message: 'You have 50 saved searches. Delete one to save another.',
  },
  too_many_choices: { status: 409, message: 'Your list of choices is too long to be stored' },
  too_large: { status: 413, message: 'The request is too large' },
  throttled: { status: 429, message: 'Too many requests. Wait a minute, then try again.' },
  server_error: { status: 500, message: 'The server had a problem. Try again.' },
  busy: { status: 503, message: 'Many students are signing in. Try again in a moment.' },
  unavailable: { status: 503, message: 'The server is not available. Try again.' },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** `code` is open, so that an older app still reads a newer server's refusal. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });
