import { formatCount, formatNumber } from '@mcg/core';

import type { ImportReport } from './importPaths';
import { MAX_DROPPED_ROWS } from './plan/leftOut';
import type { Outcome } from './plan/outcome';

const CHANGES_SHOWN = 10;
const KEPT_SHOWN = 3;

function countsOf({ added, changed, removed, unchanged }: Outcome): string {
  const counts = { added, changed: changed.length, removed: removed.length, unchanged };
  return Object.entries(counts)
    .map(([what, count]) => `${formatNumber(count)} ${what}`)
    .join(', ');
}

function listing(
  heading: string,
  rows: (() => string)[],
  limit: number,
  closing?: string
): string[] {
  if (rows.length === 0) return [];
  const more =
    rows.length > limit
      ? [`…and ${formatNumber(rows.length - limit)} more (--details lists them all)`]
      : [];
  const lines = [...rows.slice(0, limit).map((describe) => describe()), ...more].map(
    (line) => `  ${line}`
  );
  return [[`${heading}:`, ...lines, ...(closing ? [closing] : [])].join('\n')];
}

/** What staff read after an import. Without `details`, each list of rows is cut short. */
export function summarise(report: ImportReport, { details = false } = {}): string {
  const { dryRun, files, notes, removesSample } = report;
  const outcomes = Object.entries(report.outcomes);
  const upTo = (limit: number) => (details ? Infinity : limit);
  const did = (verb: string) => (dryRun ? `Would be ${verb.toLowerCase()}` : verb);
  const copies: Partial<Record<string, string>> = files;

  const counts = [
    dryRun ? 'Dry run: nothing was saved. The import would give:' : 'Imported:',
    ...outcomes.map(([kind, outcome]) => `  ${kind.padEnd(9)} ${countsOf(outcome)}`),
  ].join('\n');
  const rows = outcomes.flatMap(([kind, { changed, removed, kept }]) => {
    const ofKind = (list: unknown[]) => `${formatCount(list.length, 'row')} of ${kind}`;
    const undo = copies[kind]
      ? `To put them back, import ${copies[kind]} with --keep-missing.`
      : 'To keep them, add --keep-missing.';
    return [
      ...listing(`${did('Changed')}, ${ofKind(changed)}`, changed, upTo(CHANGES_SHOWN)),
      ...listing(
        `${did('Removed')}, ${ofKind(removed)} that the files no longer list`,
        removed,
        upTo(MAX_DROPPED_ROWS),
        undo
      ),
      ...listing(
        `${did('Kept')}, ${ofKind(kept)} that the files do not list`,
        kept,
        upTo(KEPT_SHOWN),
        'If the files are complete and these are wrong, import again with --replace.'
      ),
    ];
  });
  const closing = [
    ...(removesSample ? [`${did('Removed')}: the sample colleges and the sample accounts.`] : []),
    ...notes,
  ];
  return [counts, ...rows, closing.join('\n')].filter(Boolean).join('\n\n');
}
