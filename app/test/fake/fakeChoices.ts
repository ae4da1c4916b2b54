import { type Choice, type ChoiceEdits, applyChoiceEdits, choiceEditsSchema } from '@mcg/core';

/** One student's choices, in memory. */
export function createFakeChoices() {
  let items: Choice[] = [];
  const applied = new Set<string>();
  return {
    all: () => items,
    edit(request: ChoiceEdits) {
      const edits = choiceEditsSchema.parse(request).edits.filter(({ id }) => !applied.has(id));
      for (const { id } of edits) applied.add(id);
      items = applyChoiceEdits(items, edits);
      return { version: String(applied.size), items };
    },
  };
}
