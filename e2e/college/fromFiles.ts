// What College detail must show, worked out from the CSV files alone. It imports nothing of the
// product, and states each rule the long way.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

const CATEGORIES = ['Open', 'EWS', 'OBC', 'SC', 'ST'];
const TABLE_ORDER = [...CATEGORIES, ...CATEGORIES.map((name) => `${name} PwD`)];

/** The rounds that the data's own README lists as dropped. The product has to find them by rule. */
const DROPPED_ROUNDS: [course: RegExp, years: number[], rounds: number[]][] = [
  [/^DNB(DIP)?-(OBSTETRICS-AND-GYNAECOLOGY|ENT)$/, [2023, 2024], [1, 2]],
  [/^MD-(PATHOLOGY|PHYSIOLOGY)$/, [2023], [3]],
  [/^DNB-(PHYSICAL-MEDICINE-AND-REHABILITATION|FAMILY-MEDICINE)$/, [2024], [1, 2]],
];

export const droppedRounds = (code: string, year: number): number[] =>
  DROPPED_ROUNDS.find(([course, years]) => course.test(code) && years.includes(year))?.[2] ?? [];

const unique = (values) => [...new Set(values)];
const ascending = (a, b) => a - b;
const numberOrNull = (text) => (text === '' ? null : Number(text));

function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row).join('|');
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return (...key) => groups.get(key.join('|')) ?? [];
}

export function readFiles(folder) {
  const read = (name) => parse<any>(readFileSync(join(folder, name)), { columns: true });
  const cutoffs = readdirSync(folder)
    .filter((name) => name.startsWith('cutoffs'))
    .flatMap(read)
    .map((row) => ({ ...row, year: +row.year, round: +row.round, closingRank: +row.closingRank }));
  const inRound = groupBy(cutoffs, (row) => [row.courseCode, row.year, row.round]);
  return {
    colleges: read('colleges.csv'),
    years: unique(cutoffs.map((row) => row.year)).sort(ascending),
    course: groupBy(read('courses.csv'), (row) => [row.code]),
    seatsAt: groupBy(read('seats.csv'), (row) => [row.collegeId]),
    cutoffsAt: groupBy(cutoffs, (row) => [row.collegeId]),
    cutoffsOf: groupBy(cutoffs, (row) => [row.courseCode, row.quota, row.year]),
    hasRound: (code, year, round) => inRound(code, year, round).length > 0,
  };
}

export function expectationsFor(files, student) {
  const isOwn = (category) => {
    const [base, pwd] = category.split(' ');
    return (base === 'Open' || base === student.category) && (!pwd || student.pwd);
  };
  const roundCounts = (row) => row.round <= 3 || student.stray;
  const counts = (row) => isOwn(row.category) && roundCounts(row);
  const closingOf = (rows) =>
    rows
      .filter(counts)
      .sort(
        (a, b) =>
          b.closingRank - a.closingRank ||
          a.round - b.round ||
          TABLE_ORDER.indexOf(a.category) - TABLE_ORDER.indexOf(b.category)
      )[0];
  const markOf = (closingRank) => {
    if (student.rank <= closingRank) return 'within';
    return student.rank * 10 <= closingRank * 11 ? 'near' : 'out';
  };

  const leagues = new Map();
  function placing(id, code, quota, year) {
    const key = `${code}|${quota}|${year}`;
    if (!leagues.has(key)) {
      const rows = files.cutoffsOf(code, quota, year).filter(counts);
      const at = groupBy(rows, (row) => [row.collegeId]);
      const league = unique(rows.map((row) => row.collegeId))
        .sort()
        .map((other) => [other, closingOf(at(other)).closingRank]);
      leagues.set(
        key,
        league.sort((a, b) => a[1] - b[1])
      );
    }
    const league = leagues.get(key);
    const index = league.findIndex(([other]) => other === id);
    if (index < 0) return null;
    const placeOf = (rank) => 1 + league.filter(([, other]) => other < rank).length;
    return {
      place: placeOf(league[index][1]),
      shared: league.filter(([, rank]) => rank === league[index][1]).length > 1,
      total: league.length,
      around: league
        .filter((_, other) => Math.abs(other - index) <= 2)
        .map(([other, rank]) => [other, rank, placeOf(rank)]),
    };
  }

  function absence(id, code, year, rows) {
    if (rows.some((row) => isOwn(row.category))) return 'strayOnly';
    if (rows.length > 0) return 'otherCategories';
    const collegeKnown = files.cutoffsAt(id).some((row) => row.year === year);
    const courseKnown = [1, 2, 3, 4, 5].some((round) => files.hasRound(code, year, round));
    return collegeKnown && courseKnown ? 'noAllotment' : 'noData';
  }

  function seatYear(id, code, quota, year, rows, marked) {
    const closing = closingOf(rows);
    const rounds = unique([1, 2, 3, ...rows.map((row) => row.round)]).sort(ascending);
    const dropped = droppedRounds(code, year);
    const enough = rows.filter((row) => isOwn(row.category) && row.closingRank >= student.rank);
    const cell = (category, round) =>
      rows.find((row) => row.category === category && row.round === round)?.closingRank ??
      (dropped.includes(round) ? 'noData' : 'noAllotment');
    return {
      year,
      figure: closing
        ? [closing.closingRank, closing.category, closing.round]
        : absence(id, code, year, rows),
      verdict:
        marked && closing
          ? [markOf(closing.closingRank), closing.closingRank - student.rank]
          : null,
      earliest: marked && enough.length > 0 ? Math.min(...enough.map((row) => row.round)) : null,
      chart: rounds
        .map((round) => closingOf(rows.filter((row) => row.round === round)))
        .filter(Boolean)
        .map(({ round, closingRank }) => ({ round, closingRank })),
      table: {
        rounds,
        rows: TABLE_ORDER.filter(
          (category) => isOwn(category) || rows.some((row) => row.category === category)
        ).map((category) => ({
          category,
          own: isOwn(category),
          cells: rounds.map((round) => cell(category, round)),
        })),
      },
      placing: placing(id, code, quota, year),
    };
  }

  function move(code, rows) {
    const [from, to] = files.years.slice(-2);
    const [before, after] = [from, to].map((year) =>
      closingOf(rows.filter((r) => r.year === year))
    );
    if (!before || !after) return null;
    const ranks = Math.abs(after.closingRank - before.closingRank);
    const as = (kind) => ({ from, to, kind, ranks });
    if ([from, to].some((year) => droppedRounds(code, year).length > 0)) return as('incomplete');
    const alike = [before, after].every(({ category }) =>
      [from, to].every((year) =>
        rows.some((row) => row.year === year && row.category === category && roundCounts(row))
      )
    );
    if (!alike) return as('otherCategory');
    if (ranks / before.closingRank < 0.1) return as('same');
    return as(after.closingRank > before.closingRank ? 'later' : 'earlier');
  }

  function course(id, { courseCode: code, seats }, markedYear) {
    const offered = files.cutoffsAt(id).filter((row) => row.courseCode === code);
    const quotas = unique(offered.map((row) => row.quota)).map((quota) => {
      const rows = offered.filter((row) => row.quota === quota);
      const armed = quota === 'Armed Forces';
      const marked = student.rank !== null && !armed && student.quotas.includes(quota);
      const years = files.years.map((year) =>
        seatYear(
          id,
          code,
          quota,
          year,
          rows.filter((row) => row.year === year),
          marked
        )
      );
      const { verdict } = years.find(({ year }) => year === markedYear);
      return [quota, { verdict, move: armed ? null : move(code, rows), years }] as const;
    });
    const marks = quotas.map(([, { verdict }]) => verdict?.[0]);
    const [{ name, degree }] = files.course(code);
    const mark = ['within', 'near', 'out'].find((best) => marks.includes(best)) ?? null;
    return { name, degree, seats: numberOrNull(seats), mark, quotas: Object.fromEntries(quotas) };
  }

  return ({ id, name, state, city, management, established }) => {
    const year = student.year ?? Math.max(...files.cutoffsAt(id).map((row) => row.year));
    const offered = files.seatsAt(id);
    const courses = offered.map((row) => course(id, row, year));
    const tally = (mark) => courses.filter((other) => other.mark === mark).length;
    return {
      college: {
        id,
        name,
        state,
        city: city || null,
        management: management || null,
        established: numberOrNull(established),
      },
      year,
      seats: {
        known: offered.reduce((sum, row) => sum + Number(row.seats), 0),
        uncounted: offered.filter((row) => row.seats === '').length,
      },
      tally: {
        well: 0,
        within: tally('within'),
        near: tally('near'),
        out: tally('out'),
        unmarked: tally(null),
      },
      courses: Object.fromEntries(offered.map((row, index) => [row.courseCode, courses[index]])),
    };
  };
}
