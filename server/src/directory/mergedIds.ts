import type { Tables } from '../database/tables';

/** Gives the id that a college has now, after however many merges. */
export function presentIdIn(merges: readonly Tables['mergedColleges'][]): (id: string) => string {
  const next = new Map(merges.map(({ formerId, collegeId }) => [formerId, collegeId]));
  return (id) => {
    if (!next.has(id)) return id;
    const seen = new Set([id]);
    // Visits what is added on the way, and ends even if a restored file has made a circle.
    for (const former of seen) seen.add(next.get(former) ?? former);
    return [...seen].at(-1) ?? id;
  };
}
