import { REFUSALS, type RefusalCode } from '@mcg/core';

/** Thrown anywhere under a route, it becomes the reply `{code, message}` with the code's status. */
export class Refusal extends Error {
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: RefusalCode,
    details: { message?: string; retryAfterMs?: number } = {}
  ) {
    super(details.message ?? REFUSALS[code].message);
    this.retryAfterMs = details.retryAfterMs;
  }
}
