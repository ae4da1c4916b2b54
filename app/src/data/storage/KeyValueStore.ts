import type { z } from 'zod';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Null when nothing is stored, or when what is stored is not what `schema` describes. */
export function parseStored<T>(schema: z.ZodType<T>, json: string | null | undefined): T | null {
  try {
    return json ? schema.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}
