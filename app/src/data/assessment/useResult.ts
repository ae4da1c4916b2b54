import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { NO_FINDINGS, type Result, resultSchema } from '@mcg/core';

import { useStudent } from '~/data/account/useStudent';
import { persisterOf } from '~/data/storage/persister';

import { isClosed, phaseOf } from './progress';
import { type Records, unsentAnswers } from './records';
import { useAssessment } from './useAssessment';

const KEY = 'result';
const FIRST_POLL_MS = 1000;
const SLOWEST_POLL_MS = 30_000;

const storedSchema = z.object({ basis: z.string(), result: resultSchema.nullable() });

interface ResultQuery {
  /** Null before Part 2 is submitted; undefined while neither the phone nor the server has said. */
  data: Result | null | undefined;
  /** The last fetch failed. `data`, if there is any, is then what the phone last heard. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Names the answers that a result rests on, so that a late answer or a reset retires it. */
const basisOf = ({ attempts }: Records): string =>
  (attempts ?? [])
    .flatMap(({ id, state, answers }) => [
      `${id} ${state}`,
      ...answers.map(({ questionId, optionKey }) => `${questionId} ${optionKey}`),
    ])
    .sort()
    .join();

export function useResult(): ResultQuery {
  const { id: userId, api, snapshots } = useStudent();
  const assessment = useAssessment();
  const { records } = assessment;
  const basis = basisOf(records);
  const lastPhase = phaseOf(records, 'P2');
  const pending: Result = { ...NO_FINDINGS, userId, state: 'pending', readyAt: null };
  const serverIsBehind =
    isClosed(lastPhase) && (lastPhase !== 'submitted' || unsentAnswers(records).length > 0);
  const enabled = records.attempts !== null && !serverIsBehind;

  // The stored result may rest on other answers than those that the phone holds now.
  const current = (reply?: z.infer<typeof storedSchema>) =>
    reply?.basis === basis ? reply.result : undefined;
  const query = useQuery({
    queryKey: [KEY, basis],
    enabled,
    queryFn: async () => ({ basis, result: await api.result() }),
    persister: persisterOf(snapshots, KEY, storedSchema).persisterFn,
    refetchInterval: ({ state: { data, dataUpdateCount, errorUpdateCount } }) => {
      const result = current(data);
      const awaited = result ? result.state === 'pending' : lastPhase === 'submitted';
      const delay = FIRST_POLL_MS * 1.5 ** (dataUpdateCount + errorUpdateCount);
      return awaited && Math.min(delay, SLOWEST_POLL_MS);
    },
  });

  const refetch = () => Promise.all([assessment.refetch(), enabled && query.refetch()]);
  if (!enabled) {
    return { data: serverIsBehind ? pending : undefined, error: assessment.error, refetch };
  }
  return { data: current(query.data), error: query.error, refetch };
}
