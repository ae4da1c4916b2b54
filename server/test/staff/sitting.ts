import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from 'vitest';

import { STUDENT_REQUESTS_PER_MINUTE } from '../../src/http/plumbing';
import { partOne } from '../api/assessment';
import { signedIn } from '../api/client';
import { EXECUTABLE } from '../support/serverProcess';
import type { TestServer } from '../support/testServer';

/** Runs a command in a process of its own, and rejects if it fails. */
export function runApart(environment: NodeJS.ProcessEnv, ...args: string[]) {
  const [program, ...before] = EXECUTABLE;
  return promisify(execFile)(program, [...before, ...args], {
    env: { ...process.env, ...environment },
  });
}

/**
 * Students answer without a pause until `stop`. Each goes round the questions with a rising
 * `savedAt`, so the n-th answer of a student can be told in any copy of the database.
 */
export async function startSitting(server: TestServer, size = 4) {
  const { questions } = partOne;
  let going = true;
  const statuses = new Set<number>();
  const seats = await Promise.all(
    Array.from({ length: size }, async () => {
      const student = await signedIn(server);
      const attempt = await student.start('P1');
      return { student, attempt, from: Date.parse(attempt.startedAt), saved: 0 };
    })
  );
  const answering = seats.map(async (seat) => {
    // Beside a slow command they could reach the rate limit, of which Start has used one request.
    for (; going && seat.saved < STUDENT_REQUESTS_PER_MINUTE - 1; seat.saved += 1) {
      const { id } = questions[seat.saved % questions.length];
      statuses.add(
        (await seat.student.answer(seat.attempt, id, '1', seat.from + seat.saved)).status
      );
    }
  });
  await expect.poll(() => seats.every(({ saved }) => saved > 0)).toBe(true);

  return {
    /** How many answers of each student have been acknowledged. */
    saved: () => seats.map(({ saved }) => saved),
    async stop() {
      going = false;
      await Promise.all(answering);
      return [...statuses];
    },
    /** How many answers of each student `db` has seen. It must hold the latest ones, with no gap. */
    async savedIn(db) {
      const answers = await db.selectFrom('answers').selectAll().orderBy('savedAt').execute();
      return seats.map(({ attempt, from }) => {
        const serials = answers
          .filter((row) => row.attemptId === attempt.id)
          .map((row) => row.savedAt - from);
        const count = serials.at(-1) + 1;
        expect(serials).toEqual(
          Array.from({ length: count }, (_, at) => at).slice(-questions.length)
        );
        return count;
      });
    },
  };
}
