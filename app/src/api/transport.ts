import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { errorSchema } from '@mcg/core';

import { ApiError, isRefusalCode } from './ApiError';

/** Counted from the last byte received, so that a slow download may take as long as it needs. */
const SILENCE_LIMIT_MS = 10_000;

function refusalOf({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const body = errorSchema.safeParse(data).data;
  if (body?.code === 'busy') {
    const seconds = Number(headers['retry-after']);
    return new ApiError('busy', body.message, seconds > 0 ? seconds * 1000 : undefined);
  }
  if (status >= 500) return new ApiError(status === 500 ? 'server_error' : 'unavailable');
  if (body && isRefusalCode(body.code)) return new ApiError(body.code, body.message);
  return new ApiError('bad_reply', body?.message);
}

/** Resolves for 2xx and 304, and otherwise rejects with an `ApiError`. */
export async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const abort = new AbortController();
  const watch = () => setTimeout(() => abort.abort(), SILENCE_LIMIT_MS);
  let watchdog = watch();
  const response = await axios
    .request<unknown>({
      ...request,
      signal: abort.signal,
      validateStatus: null,
      onDownloadProgress: () => {
        clearTimeout(watchdog);
        watchdog = watch();
      },
    })
    .catch(() => {
      throw new ApiError(abort.signal.aborted ? 'timeout' : 'offline');
    })
    .finally(() => clearTimeout(watchdog));
  if (response.status >= 300 && response.status !== 304) throw refusalOf(response);
  return response;
}

export function readBody<T>(schema: z.ZodType<T>, response: AxiosResponse<unknown>): T {
  const body = schema.safeParse(response.data);
  if (!body.success) throw new ApiError('bad_reply');
  return body.data;
}
