import { type Findings, NO_FINDINGS, PART_IDS } from '@mcg/core';

import { ANSWERED_COUNT } from '../assessment/attempts';
import { closedAt } from '../assessment/closing';
import { snapshot } from '../database/snapshot';
import type { Database } from '../database/tables';
import { toTimestamp } from '../http/services';

const PLACES = [1, 2, 3];

const HEADER = [
  ...['email', 'name', 'enrollmentId'],
  ...['part1', 'part1Answered', 'part2', 'part2Answered'],
  ...['result', 'readyAt', 'aim'],
  ...PLACES.flatMap((place) => [`specialty${place}`, `score${place}`]),
  ...['ranking', 'remarks'],
];

const readAll = (db: Database) =>
  snapshot(db).execute(async (trx) => ({
    students: await trx
      .selectFrom('students')
      .leftJoin('results', 'results.studentId', 'students.id')
      .select(['id', 'email', 'name', 'enrollmentId', 'state', 'findings', 'readyAt'])
      .orderBy('email')
      .execute(),
    attempts: await trx
      .selectFrom('attempts')
      .select(['studentId', 'partId', 'endsAt', 'submittedAt', ANSWERED_COUNT])
      .execute(),
  }));

/** A header, then a row for each student, so that those who have not finished show too. */
export async function resultTable(db: Database, now = Date.now()): Promise<unknown[][]> {
  const { students, attempts } = await readAll(db);
  const byPart = new Map(
    attempts.map((attempt) => [`${attempt.studentId} ${attempt.partId}`, attempt])
  );

  const rows = students.map(({ id, email, name, enrollmentId, state, findings, readyAt }) => {
    const parts = PART_IDS.map((partId) => {
      const attempt = byPart.get(`${id} ${partId}`);
      if (!attempt) return ['not started', null];
      return [closedAt(attempt, now) === null ? 'in progress' : 'submitted', attempt.answeredCount];
    });
    // Staff can reopen a part, and the student has no result until it closes again.
    const finished = parts.every(([progress]) => progress === 'submitted');
    const { aim, specialtyRanks, caveats, failureReason } =
      finished && findings !== null ? (JSON.parse(findings) as Findings) : NO_FINDINGS;
    return [
      ...[email, name, enrollmentId, ...parts.flat()],
      finished ? (state ?? 'pending') : null,
      finished && readyAt !== null ? toTimestamp(readyAt) : null,
      aim,
      ...PLACES.flatMap((place) => [
        specialtyRanks[place - 1]?.specialty,
        specialtyRanks[place - 1]?.score,
      ]),
      specialtyRanks.map(({ specialty, score }) => `${specialty} ${score}`).join('; '),
      failureReason ?? caveats.join(' '),
    ];
  });
  return [HEADER, ...rows];
}
