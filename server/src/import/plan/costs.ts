import { formatCount } from '@mcg/core';

import type { Draft } from '../../directory/edit/draft';
import { costsOf } from '../costs/rows';
import { courseFinderFor } from '../courseLabels';
import { type Problems, quoted } from '../problems';
import type { Row } from '../read/rows';
import type { Listing } from './outcome';
import { applyRows, distinctIn } from './rows';

interface Options {
  year?: number;
  replace: boolean;
  presentId: (id: string) => string;
}

/** MCC's sheet covers every institute, so a code that is not in the directory is only counted. */
export function planCosts(
  draft: Draft,
  files: readonly Row<'costs'>[][],
  { year, replace, presentId }: Options,
  problems: Problems
) {
  const findCourse = courseFinderFor(draft);
  const unknownIds = new Set<string>();
  const rows = files.flat().flatMap((row) => {
    if (!draft.colleges.get({ id: presentId(row.collegeId) })) {
      unknownIds.add(row.collegeId);
      return [];
    }
    if (!row.course) return row;
    const course = draft.courses.get({ code: row.course }) ?? findCourse(row.course);
    if (course && draft.courses.get(course)) return { ...row, course: course.code };
    problems.inCell(
      row,
      'course',
      `there is no course ${quoted(row.course)}. Give its code, or its degree and name`
    );
    return [];
  });

  const { costs, notKnown } = costsOf(rows, year);
  const stored = costs.map((cost) => ({
    ...cost,
    courseCode: cost.courseCode ?? '',
    quota: cost.quota ?? '',
  }));
  const given = distinctIn(draft, 'costs', stored, problems);
  for (const [key, cost] of [...given]) {
    const collegeId = presentId(cost.collegeId);
    const known = draft.costs.get({ ...cost, collegeId });
    // An unchanged figure that comes without a date keeps its stored date.
    if (known?.low === cost.low && known.high === cost.high) cost.declaredOn ??= known.declaredOn;
    if (collegeId === cost.collegeId) continue;
    given.delete(key);
    const moved = { ...cost, collegeId };
    if (!known && !given.has(draft.costs.keyOf(moved))) given.set(draft.costs.keyOf(moved), moved);
  }

  const listings: Listing[] = [
    {
      heading: `Passed over the costs of ${formatCount(unknownIds.size, 'college')} not in the directory`,
      rows: [...unknownIds],
    },
    ...notKnown.map(({ heading, cells }) => ({ heading, rows: cells })),
  ];
  const listOf = ({ collegeId }: { collegeId: string }) => collegeId;
  return { outcome: applyRows(draft, 'costs', given, { listOf, replace }), listings };
}
