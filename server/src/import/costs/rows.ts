import { COST_ITEMS, type Cost, formatCount } from '@mcg/core';

import { type Place, describePlace, quoted } from '../problems';
import type { CostRow } from './columns';
import { type Unusable, readFigure, writeFigure } from './figures';

/** Only these seats are priced in dollars. Elsewhere such a fee is not what most students pay. */
const DOLLAR_QUOTA = 'NRI';

const HEADINGS: Record<Unusable, string> = {
  implausible: 'with an amount too small or too large to be right',
  dollars: `with a fee in dollars, which is taken only for the ${DOLLAR_QUOTA} quota`,
  freeText: 'with words, or with more than one amount',
  notStated: 'with a zero, a dash or "NA"',
};

export interface CostsRead {
  /** `courseCode` is as typed, and neither it nor the college is known to exist. */
  costs: (Cost & Place)[];
  /** The cells that give no figure, by cause, for staff to read. */
  notKnown: { heading: string; cells: string[] }[];
}

/** `year` dates the rows that have no date of their own. */
export function costsOf(rows: readonly (CostRow & Place)[], year?: number): CostsRead {
  const costs: CostsRead['costs'] = [];
  const unusable = new Map(Object.keys(HEADINGS).map((cause) => [cause, [] as string[]]));

  for (const row of rows) {
    const { source, line, collegeId, course: courseCode = null, quota = null } = row;
    const declaredOn = row.declaredOn ?? year?.toString() ?? null;
    for (const item of COST_ITEMS) {
      const cell = row[item];
      if (!cell) continue;
      const figure = readFigure(item, cell);
      if (typeof figure !== 'string' && (figure.unit !== 'USD' || quota === DOLLAR_QUOTA)) {
        costs.push({ source, line, collegeId, courseCode, quota, item, ...figure, declaredOn });
      } else {
        const cause = typeof figure === 'string' ? figure : 'dollars';
        unusable
          .get(cause)
          ?.push(`${describePlace(row)}, ${item} of ${collegeId}: ${quoted(cell)}`);
      }
    }
  }

  const notKnown = Object.entries(HEADINGS).flatMap(([cause, heading]) => {
    const cells = unusable.get(cause) ?? [];
    const count = formatCount(cells.length, 'cell');
    return cells.length > 0 ? [{ heading: `Not known, ${count} of costs ${heading}`, cells }] : [];
  });
  return { costs, notKnown };
}

/** The header and rows of a sheet that imports back as these costs. */
export function costTable(costs: readonly Cost[]): string[][] {
  const rows = new Map<string, string[]>();
  for (const cost of costs) {
    const scope = [cost.collegeId, cost.courseCode ?? '', cost.quota ?? '', cost.declaredOn ?? ''];
    const key = JSON.stringify(scope);
    const cells = rows.get(key) ?? [...scope, ...COST_ITEMS.map(() => '')];
    cells[scope.length + COST_ITEMS.indexOf(cost.item)] = writeFigure(cost);
    rows.set(key, cells);
  }
  return [['collegeId', 'course', 'quota', 'declaredOn', ...COST_ITEMS], ...rows.values()];
}
