import type { CompiledQuery } from 'kysely';

import { formatCount } from '@mcg/core';

import type { Database, Tables } from '../../database/tables';
import { type DirectoryTable, LAYOUTS, deletions, upserts } from '../bulk';
import { looseId } from '../cells';
import { type Place, type Problems, quoted } from '../problems';
import type { Inputs } from '../read/inputs';
import { stateOf } from '../spellings';
import { compare } from './difference';
import { type LeftOutPolicy, type Scope, settleLeftOut } from './leftOut';
import { type Outcome, describeChange } from './outcome';

type Stored = { [T in DirectoryTable]: Tables[T][] };

const NOTHING: Stored = { colleges: [], courses: [], seats: [], cutoffs: [] };

const SCOPES: { [T in DirectoryTable]?: Scope<Tables[T]> } = {
  seats: { listOf: ({ collegeId }) => collegeId, cutBy: ['courseCode'] },
  cutoffs: {
    listOf: ({ year, round, quota }) => [year, round, quota].join('\n'),
    cutBy: ['collegeId', 'courseCode', 'category'],
    judgedBy: 'year',
  },
};

const LABELS: { [T in DirectoryTable]: (row: Tables[T]) => string } = {
  colleges: ({ id, name }) => `${id} ${name}`,
  courses: ({ code }) => code,
  seats: ({ collegeId, courseCode }) => `${collegeId} ${courseCode}`,
  cutoffs: ({ collegeId, courseCode, year, round, quota, category }) =>
    `${collegeId} ${courseCode}, ${year} round ${round}, ${quota}, ${category}`,
};

async function readStored(db: Database, inputs: Inputs): Promise<Stored> {
  const years = [...new Set(inputs.cutoffs.flat().map(({ year }) => year))];
  const cutoffs = db.selectFrom('cutoffs').selectAll().where('year', 'in', years);
  return {
    colleges: await db.selectFrom('colleges').selectAll().execute(),
    courses: await db.selectFrom('courses').selectAll().execute(),
    seats: inputs.seats.length > 0 ? await db.selectFrom('seats').selectAll().execute() : [],
    cutoffs: years.length > 0 ? await cutoffs.execute() : [],
  };
}

/** Gives every ID that exists after the import, and refuses one that only looks new. */
function checkIds<Key extends string>(
  key: Key,
  stored: Record<Key, string>[],
  given: (Place & Record<Key, string>)[],
  problems: Problems
): Set<string> {
  const known = new Map(stored.map((row) => [looseId(row[key]), row[key]]));
  for (const row of given) {
    const existing = known.get(looseId(row[key])) ?? row[key];
    known.set(looseId(existing), existing);
    if (existing === row[key]) continue;
    const cause = `${quoted(row[key])} differs from ${quoted(existing)} only in letter case or leading zeros`;
    problems.inCell(row, key, cause);
  }
  return new Set(known.values());
}

function checkReferences(stored: Stored, inputs: Inputs, problems: Problems) {
  const colleges = checkIds('id', stored.colleges, inputs.colleges.flat(), problems);
  const courses = checkIds('code', stored.courses, inputs.courses.flat(), problems);
  const aside = stored === NOTHING ? ', and the sample does not count' : '';
  function check(row: Place, column: string, kind: string, id: string, known: Set<string>) {
    if (known.has(id)) return;
    // One missing college is one problem, however many rows name it.
    known.add(id);
    const cause = `there is no ${kind} ${quoted(id)}${aside}. Mend it, or import the ${kind}s before or with this file`;
    problems.inCell(row, column, cause);
  }
  for (const rows of [...inputs.seats, ...inputs.cutoffs]) {
    for (const row of rows) {
      check(row, 'collegeId', 'college', row.collegeId, colleges);
      check(row, 'courseCode', 'course', row.courseCode, courses);
    }
  }
}

/** Works out the changes to the directory, and writes nothing. The sample counts as not there. */
export async function planDirectory(
  db: Database,
  inputs: Inputs,
  { sample, policy }: { sample: boolean; policy: LeftOutPolicy },
  problems: Problems
) {
  const stored = sample ? NOTHING : await readStored(db, inputs);
  checkReferences(stored, inputs, problems);

  function plan<T extends DirectoryTable>(table: T, files: (Place & Partial<Tables[T]>)[][]) {
    const layout = LAYOUTS[table];
    const scope: Scope<Tables[T]> | undefined = SCOPES[table];
    const { added, changed, unchanged, leftOut } = compare<Tables[T]>(
      stored[table],
      files,
      layout,
      problems
    );
    const written = added.concat(changed.map(({ after }) => after));
    const { removed, kept, inDoubt } = scope
      ? settleLeftOut<Tables[T]>({ unchanged, written, leftOut }, scope, policy)
      : { removed: [], kept: [], inDoubt: [] };
    const label: (row: Tables[T]) => string = LABELS[table];
    if (inDoubt[0]) {
      problems.inFile(
        [...new Set(files.flatMap((rows) => rows[0]?.source ?? []))].join(', '),
        `this may be the whole list of ${table} or a part of it. It leaves out ` +
          `${formatCount(kept.length + removed.length, 'stored row')}, such as ${label(inDoubt[0])}. ` +
          'Add --replace to remove them, or --keep-missing to keep them.'
      );
    }
    const whole = (row: Tables[T]) => () =>
      `${label(row)}: ${layout.facts.map((fact) => `${fact} ${String(row[fact] ?? '(blank)')}`).join(', ')}`;
    const outcome: Outcome = {
      added: added.length,
      unchanged: unchanged.length,
      changed: changed.map(
        (change) => () => `${label(change.before)}: ${describeChange(change, layout.facts)}`
      ),
      removed: removed.map(whole),
      kept: kept.map(whole),
    };
    const queries: CompiledQuery[] = [
      ...deletions(db, table, removed),
      ...upserts(db, table, written),
    ];
    return { outcome, written, removed, queries };
  }

  const tables = {
    colleges: plan('colleges', inputs.colleges),
    courses: plan('courses', inputs.courses),
    seats: plan('seats', inputs.seats),
    cutoffs: plan('cutoffs', inputs.cutoffs),
  };
  const { written, removed } = tables.cutoffs;
  const oddStates = new Set(
    tables.colleges.written.map(({ state }) => state).filter((state) => !stateOf(state))
  );
  return {
    tables,
    years: new Set(written.concat(removed).map(({ year }) => year)),
    notes: [...oddStates].map(
      (state) =>
        `${quoted(state)} is not a known state or union territory. It is stored as written.`
    ),
  };
}
