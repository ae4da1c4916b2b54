import { type Draft, readDraft } from '../directory/edit/draft';
import { saveDraft } from '../directory/edit/save';
import { updateInferredFacts } from '../import/institutes/facts';
import { type Context, connect } from './context';

export const YES = ['--yes', 'do it; without this, only say what would happen'] as const;

interface Wording {
  yes: boolean | undefined;
  does: string;
  did: string;
  noun: string;
}

/** Runs an edit that staff confirm and can undo. `edit` gives the words for what it changed. */
export async function editDirectory(
  context: Context,
  { yes, does, did, noun }: Wording,
  edit: (draft: Draft) => string
): Promise<void> {
  await using db = await connect(context);
  const draft = await readDraft(db);
  const what = edit(draft);
  if (!yes) throw new Error(`This ${does} ${what}. Add --yes to go ahead.`);
  updateInferredFacts(draft);
  await saveDraft(db, draft, `the ${noun} of ${what}`);
  context.print(`${did} ${what}.`);
}
