import type { Database } from '../database/tables';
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
