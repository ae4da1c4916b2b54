import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { NO_FINDINGS, PART_IDS, type Result, resultSchema } from '@mcg/core';

import { useStudent } from '~/data/account/useStudent';
import { persisterOf } from '~/data/storage/persister';

import { hasFinished } from './progress';
import { type Records, phaseOf, unsentAnswers } from './records';
import { useAssessment } from './useAssessment';

const KEY = 'result';
const FIRST_POLL_MS = 1000;
const SLOWEST_POLL_MS = 30_000;

const storedSchema = z.object({ basis: z.string(), result: resultSchema.nullable() });

interface ResultQuery {
  /** Null until both parts are closed. Undefined while it is loading. */
  data: Result | null | undefined;
  /** The last fetch failed. `data`, if there is any, is then the stored copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Lists the answers behind a result, so that a stored one is not shown after they change. */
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
  const pending: Result = { ...NO_FINDINGS, userId, state: 'pending', readyAt: null };
  // Until the server has both parts and every answer, its result may be out of date.
  const enabled =
    PART_IDS.every((partId) => phaseOf(records, partId) === 'submitted') &&
    unsentAnswers(records).length === 0;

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
      const awaited = !result || result.state === 'pending';
      const delay = FIRST_POLL_MS * 1.5 ** (dataUpdateCount + errorUpdateCount);
      return awaited && Math.min(delay, SLOWEST_POLL_MS);
    },
  });

  const refetch = () => Promise.all([assessment.refetch(), enabled && query.refetch()]);
  if (!enabled) {
    const data = hasFinished(records) ? pending : null;
    return { data: records.attempts ? data : undefined, error: assessment.error, refetch };
  }
  return { data: current(query.data), error: query.error, refetch };
}
