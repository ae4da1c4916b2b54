import { REFUSALS, type RefusalCode } from '@mcg/core';

const TRANSPORT_FAILURES = {
  offline: 'No connection',
  timeout: 'The server took too long to answer. Try again.',
  /** Also a proxy's or a Wi-Fi login page's reply, whose status says nothing of our request. */
  bad_reply: 'The server’s reply could not be read. Try again.',
};

export type FailureCode = RefusalCode | keyof typeof TRANSPORT_FAILURES;

export const isRefusalCode = (code: string): code is RefusalCode => code in REFUSALS;

/** A failed call. Its message is fit to show to the student. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message?: string,
    /** How long a busy server asks the app to wait. */
    readonly retryAfterMs?: number
  ) {
    super(message ?? (isRefusalCode(code) ? REFUSALS[code].message : TRANSPORT_FAILURES[code]));
    this.name = 'ApiError';
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export function nullIfNotFound(error: unknown): null {
  if (failedWith(error, 'not_found')) return null;
  throw error;
}
