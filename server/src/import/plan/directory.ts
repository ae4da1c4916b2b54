import { formatCount } from '@mcg/core';

import type { Tables } from '../../database/tables';
import type { Draft } from '../../directory/edit/draft';
import { removeCutoffs } from '../../directory/edit/remove';
import { updateInferredFacts } from '../institutes/facts';
import { refile } from '../institutes/refile';
import { likelyPairs, recordAnswers } from '../institutes/review';
import { isMadeUpId } from '../institutes/text';
import { type Place, type Problems, quoted } from '../problems';
import type { Inputs } from '../read/inputs';
import { addAllottedRanks, addListedInstitutes, listOf, readAllotments } from './allotments';
import { addColleges, addCourses } from './colleges';
import { planCosts } from './costs';
import type { Listing, Outcome } from './outcome';
import { LABELS, applyRows, distinctIn, outcomeOf } from './rows';
import { disagreementsWithStored } from './storedRounds';

export interface DirectoryOptions {
  replace: boolean;
  year?: number;
  /** Whether the database holds the sample, which the draft leaves out. */
  sample: boolean;
}

export interface DirectoryPlan {
  outcomes: Record<string, Outcome>;
  /** What may mean that the files are not the right ones. */
  warnings: string[];
  listings: Listing[];
  notes: string[];
}

type PresentId = (id: string) => string;
type OfSeat = Place & { collegeId: string; courseCode: string };

function checkReferences(
  draft: Draft,
  rows: OfSeat[],
  presentId: PresentId,
  aside: string,
  problems: Problems
) {
  const checked = { collegeId: new Set<string>(), courseCode: new Set<string>() };
  function check(row: OfSeat, column: keyof typeof checked, kind: string, find: () => unknown) {
    // One missing college is one problem, however many rows name it.
    if (checked[column].has(row[column])) return;
    checked[column].add(row[column]);
    const cause = `there is no ${kind} ${quoted(row[column])}${aside}. Mend it, or import the ${kind}s before or with this file`;
    if (!find()) problems.inCell(row, column, cause);
  }
  for (const row of rows) {
    check(row, 'collegeId', 'college', () => draft.colleges.get({ id: presentId(row.collegeId) }));
    check(row, 'courseCode', 'course', () => draft.courses.get({ code: row.courseCode }));
  }
}

/** Takes out the rows that name a merged college by its former id, and gives them the present one. */
function takeFormer<Row extends OfSeat>(rows: Map<string, Row>, presentId: PresentId): Row[] {
  const former: Row[] = [];
  rows.forEach((row, key) => {
    const collegeId = presentId(row.collegeId);
    if (collegeId === row.collegeId) return;
    rows.delete(key);
    former.push({ ...row, collegeId });
  });
  return former;
}

function givenSeats(draft: Draft, inputs: Inputs, presentId: PresentId, problems: Problems) {
  const given = distinctIn(draft, 'seats', inputs.seats.flat(), problems);
  for (const row of takeFormer(given, presentId)) {
    const key = draft.seats.keyOf(row);
    const seats = given.get(key)?.seats ?? draft.seats.get(row)?.seats ?? row.seats;
    given.set(key, { ...row, seats });
  }
  return given;
}

function givenCutoffs(draft: Draft, inputs: Inputs, presentId: PresentId, problems: Problems) {
  const given = distinctIn<'cutoffs', Place & Tables['cutoffs']>(
    draft,
    'cutoffs',
    inputs.cutoffs.flat(),
    problems
  );
  for (const row of takeFormer(given, presentId)) {
    const key = draft.cutoffs.keyOf(row);
    const other = (given.get(key) ?? draft.cutoffs.get(row))?.closingRank ?? 0;
    given.set(key, { ...row, closingRank: Math.max(row.closingRank, other) });
  }
  return given;
}

/** Several kinds of file make colleges and courses, so their changes are counted in the draft. */
function outcomeSoFar(draft: Draft, name: 'colleges' | 'courses', named: Iterable<string>) {
  const table = draft[name] as Draft['colleges'];
  const changes = table.changes().flatMap(({ before, after }) => (after ? { before, after } : []));
  const changed = new Set(changes.map(({ after }) => table.keyOf(after)));
  const unchanged = [...new Set(named)].filter((key) => !changed.has(key)).length;
  return { ...outcomeOf(draft, name, changes), unchanged };
}

function reviewNote(draft: Draft): string[] {
  const uncoded = draft.colleges.all().filter(({ id }) => isMadeUpId(id)).length;
  const pairs = likelyPairs(draft).length;
  const cause =
    draft.listedInstitutes.all().length > 0
      ? "No code of MCC's list clearly fits"
      : "Until you import MCC's institute list, there is no code for";
  return [
    ...(uncoded > 0
      ? [`${cause} ${formatCount(uncoded, 'college')}. No rank is left out for that.`]
      : []),
    ...(pairs > 0
      ? [
          `${formatCount(pairs, 'pair')} of colleges may be the same. To answer: medical-college-guide review review.csv`,
        ]
      : []),
  ];
}

/** Makes the files' changes in the draft, and says what they are. */
export function planDirectory(
  draft: Draft,
  inputs: Inputs,
  { replace, year, sample }: DirectoryOptions,
  problems: Problems
): DirectoryPlan {
  const has = (...kinds: (keyof Inputs)[]) => kinds.some((kind) => inputs[kind].length > 0);
  const notes = addColleges(draft, inputs.colleges.flat(), problems);
  addCourses(draft, inputs.courses.flat(), problems);
  addListedInstitutes(draft, inputs.institutes.flat());
  const answers = recordAnswers(draft, inputs.review.flat(), problems);
  const ranks = readAllotments(draft, inputs.allotments.flat(), problems);

  const { collegeOf, presentId, merged } = refile(draft);
  for (const row of ranks) row.collegeId = collegeOf(row);
  const allotted = addAllottedRanks(draft, ranks, replace);

  const aside = sample ? ', and the sample does not count' : '';
  checkReferences(draft, [...inputs.seats, ...inputs.cutoffs].flat(), presentId, aside, problems);
  const seats = applyRows(draft, 'seats', givenSeats(draft, inputs, presentId, problems), {
    listOf: ({ collegeId }) => collegeId,
    replace,
  });
  const given = givenCutoffs(draft, inputs, presentId, problems);
  const warnings = disagreementsWithStored(draft, [...given.values(), ...allotted.closing]);
  for (const row of allotted.cutoffs) {
    const key = draft.cutoffs.keyOf(row);
    if (!given.has(key)) given.set(key, row);
  }
  const remove = (goes: (row: Tables['cutoffs']) => boolean) => removeCutoffs(draft, goes);
  const cutoffs = applyRows(draft, 'cutoffs', given, { listOf, replace, remove });
  const costs = planCosts(draft, inputs.costs, { year, replace, presentId }, problems);
  updateInferredFacts(draft);

  const namedColleges = [
    ...inputs.colleges.flat().map(({ id }) => id),
    ...inputs.institutes.flat().map(({ code }) => code),
    ...ranks.map(({ collegeId }) => collegeId),
  ];
  const namedCourses = [
    ...inputs.courses.flat().map(({ code }) => code),
    ...ranks.map(({ courseCode }) => courseCode),
  ];
  if (has('review')) notes.push(`Read ${formatCount(answers, 'answer')} of the review.`);
  if (merged > 0)
    notes.push(`${formatCount(merged, 'college')} went into others, with all closing ranks.`);
  if (has('allotments', 'institutes', 'review')) notes.push(...reviewNote(draft));
  return {
    outcomes: {
      ...(has('colleges', 'institutes', 'allotments', 'review') && {
        colleges: outcomeSoFar(draft, 'colleges', namedColleges.map(presentId)),
      }),
      ...(has('courses', 'allotments') && {
        courses: outcomeSoFar(draft, 'courses', namedCourses),
      }),
      ...(has('seats') && { seats }),
      ...(has('cutoffs', 'allotments') && { cutoffs }),
      ...(has('costs') && { costs: costs.outcome }),
    },
    warnings,
    listings: [
      {
        heading: `Kept, ${formatCount(allotted.overruled.length, 'stored closing rank')} for which the allotments give another`,
        rows: allotted.overruled.map(
          (row) => `${LABELS.cutoffs(row)}: ${row.stored}, not ${row.closingRank}`
        ),
        closing:
          'Allotments never lower a closing rank, since a file may be a part of its round. For a whole, revised result, import again with --replace.',
      },
      ...costs.listings,
    ],
    notes,
  };
}
