import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import {
  MANAGEMENTS,
  MAX_RANK,
  MAX_ROUND,
  SEAT_CATEGORIES,
  keySchema,
  plainTextSchema,
  yearSchema,
} from '@mcg/core';

import type { Draft, DraftTable } from '../directory/edit/draft';
import { columnsOf } from '../directory/edit/layouts';
import { MEGABYTE } from './read/files';

/** What an export holds besides its sheets: MCC's texts, and what staff decided and taught. */
export const MEMORY_FILE = 'matching.json';
const MAX_MEMORY_BYTES = 100 * MEGABYTE;

const key = keySchema;
const text = plainTextSchema.max(5000);
const flag = z.literal([0, 1]);
const [round, rank] = [z.int().min(1).max(MAX_ROUND), z.int().min(1).max(MAX_RANK)];
const rows = <Cells extends [z.ZodType, ...z.ZodType[]]>(...cells: Cells) =>
  z.array(z.tuple(cells));

/** Each row is in the order of its table's layout. */
const memorySchema = z.strictObject({
  quotas: rows(key),
  courseLabels: rows(key, key, key),
  mergedColleges: rows(key, key, flag),
  distinctColleges: rows(key, key),
  listedInstitutes: rows(key, key, text, text, flag),
  instituteTexts: rows(key, text, text),
  inferredColleges: rows(
    key,
    key.nullable(),
    key.nullable(),
    key.nullable(),
    z.enum(MANAGEMENTS).nullable()
  ),
  allottedRanks: rows(key, key, yearSchema, round, key, z.enum(SEAT_CATEGORIES), rank, key),
});
export type Memory = z.infer<typeof memorySchema>;

const tablesOf = (draft: Draft) =>
  memorySchema.keyof().options.map((name) => ({
    name,
    table: draft[name] as unknown as DraftTable<Record<string, unknown>>,
  }));

/** An import's own merges are left out: they only keep old links to this server working. */
export function memoryOf(draft: Draft): string {
  const entries = tablesOf(draft).map(({ name, table }) => {
    const kept = table.sorted().filter(({ byStaff }) => byStaff !== 0);
    return [name, kept.map((row) => columnsOf(table.layout).map((column) => row[column]))];
  });
  return JSON.stringify(Object.fromEntries(entries));
}

/** Adds what the draft lacks. What it has may be newer than the export, and stays. */
export function restoreMemory(draft: Draft, memory: Memory): void {
  for (const { name, table } of tablesOf(draft)) {
    const columns = columnsOf(table.layout);
    for (const cells of memory[name]) {
      const row = Object.fromEntries(columns.map((column, at) => [column, cells[at]]));
      if (!table.get(row)) table.put(row);
    }
  }
}

/** The memory files that the paths name or hold. */
export async function readMemories(paths: readonly string[]) {
  const memories = new Map<string, Memory>();
  for (const given of paths) {
    const path = basename(given) === MEMORY_FILE ? given : join(given, MEMORY_FILE);
    const found = await stat(path).catch(() => undefined);
    if (!found) continue;
    try {
      if (found.size > MAX_MEMORY_BYTES) throw new Error('too large');
      memories.set(path, memorySchema.parse(JSON.parse(await readFile(path, 'utf8'))));
    } catch (cause) {
      const message = `Nothing was imported: ${path} is not as "export" writes it. Export again, or import without that file.`;
      throw new Error(message, { cause });
    }
  }
  return memories;
}
