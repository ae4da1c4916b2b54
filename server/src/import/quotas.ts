import { BUILT_IN_QUOTAS, formatCount } from '@mcg/core';

import type { Database } from '../database/tables';
import { readDraft } from '../directory/edit/draft';
import { saveDraft } from '../directory/edit/save';
import { quoted } from './problems';
import { fold, quotasWith } from './spellings';

export async function declaredQuotas(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('quotas').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

export async function declareQuota(db: Database, name: string): Promise<void> {
  // A link to a search lists its quotas with commas between them.
  if (name.includes(',') || !fold(name))
    throw new Error('A quota needs a name in words, with no comma.');
  const quotaOf = quotasWith(await declaredQuotas(db));
  const known = quotaOf(name) ?? quotaOf(`${name} Quota`);
  if (known) throw new Error(`${quoted(name)} is known already, as the quota ${quoted(known)}.`);
  await db.insertInto('quotas').values({ name }).execute();
}

/** The quota that staff mean by any of its spellings. */
export function quotaNamed(declared: readonly string[], name: string): string {
  const quota = quotasWith(declared)(name);
  if (!quota) throw new Error(`There is no quota ${quoted(name)}. "quotas list" shows them all.`);
  return quota;
}

export async function removeQuota(db: Database, name: string): Promise<string> {
  const draft = await readDraft(db, ['quotas', 'cutoffs', 'costs']);
  const quota = quotaNamed(
    draft.quotas.all().map((row) => row.name),
    name
  );
  if (BUILT_IN_QUOTAS.includes(quota)) throw new Error(`${quota} is built in, and stays.`);
  const cutoffs = draft.cutoffs.all().filter((row) => row.quota === quota);
  const cost = draft.costs.all().find((row) => row.quota === quota);
  if (cutoffs[0]) {
    const command = `remove cutoffs ${cutoffs[0].year} --quota ${quoted(quota)}`;
    throw new Error(
      `${quota} is used by ${formatCount(cutoffs.length, 'cutoff')}. First run: ${command}`
    );
  }
  if (cost) {
    throw new Error(
      `${quota} is used by a cost of ${cost.collegeId}. First import its costs with --replace.`
    );
  }
  draft.quotas.delete({ name: quota });
  await saveDraft(db, draft, `the removal of the quota ${quota}`);
  return quota;
}
