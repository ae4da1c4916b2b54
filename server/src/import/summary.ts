import { formatCount, formatNumber } from '@mcg/core';

import type { ImportReport } from './importPaths';
import type { Listing, Outcome } from './plan/outcome';

const CHANGES_SHOWN = 10;
const OTHERS_SHOWN = 3;

function countsOf({ added, changed, removed, unchanged }: Outcome): string {
  const counts = { added, changed: changed.length, removed: removed.length, unchanged };
  return Object.entries(counts)
    .map(([what, count]) => `${formatNumber(count)} ${what}`)
    .join(', ');
}

function show({ heading, rows, closing }: Listing, limit: number): string[] {
  if (rows.length === 0) return [];
  const lines = rows.slice(0, limit);
  if (rows.length > limit) {
    lines.push(`…and ${formatNumber(rows.length - limit)} more (--details lists them all)`);
  }
  return [[`${heading}:`, ...lines.map((line) => `  ${line}`), closing].filter(Boolean).join('\n')];
}

/** What staff read after an import. Without `details`, each list of rows is cut short. */
export function summarise(report: ImportReport, { details = false } = {}): string {
  const { dryRun, warnings, listings, notes, removesSample, changesDirectory } = report;
  const outcomes = Object.entries(report.outcomes);
  const upTo = (limit: number) => (details ? Infinity : limit);
  const did = (verb: string) => (dryRun ? `Would be ${verb.toLowerCase()}` : verb);

  const counts = [
    dryRun ? 'Dry run: nothing was saved. The import would give:' : 'Imported:',
    ...outcomes.map(([kind, outcome]) => `  ${kind.padEnd(9)} ${countsOf(outcome)}`),
  ].join('\n');
  const rows = outcomes.flatMap(([kind, { changed, removed, kept }]) => {
    const listing = (verb: string, list: string[], which = '') => ({
      heading: `${did(verb)}, ${formatCount(list.length, 'row')} of ${kind}${which}`,
      rows: list,
    });
    const closing = 'If the files are complete and these are wrong, import again with --replace.';
    return [
      ...show(listing('Changed', changed), upTo(CHANGES_SHOWN)),
      ...show(listing('Removed', removed, ' that the files no longer list'), upTo(CHANGES_SHOWN)),
      ...show(
        { ...listing('Kept', kept, ' that the files do not list'), closing },
        upTo(OTHERS_SHOWN)
      ),
    ];
  });
  const others = listings.flatMap((listing) => show(listing, upTo(OTHERS_SHOWN)));
  const closing = [
    ...(removesSample ? [`${did('Removed')}: the sample colleges and the sample accounts.`] : []),
    ...notes,
    ...warnings,
    ...(changesDirectory && !dryRun
      ? [
          'To take these changes of the directory back, before any other: medical-college-guide undo',
        ]
      : []),
  ];
  return [counts, ...rows, ...others, closing.join('\n')].filter(Boolean).join('\n\n');
}
