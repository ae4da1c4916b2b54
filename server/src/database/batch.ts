import DataLoader from 'dataloader';

import { isLockTimeout, limitLockWait } from './postgres';
import { groupBy } from './rows';
import type { Database, DatabaseTransaction } from './tables';

const BATCH_SIZE = 200;
/** How long a whole batch waits for a row that only one of its students needs. */
const SHARED_LOCK_WAIT_MS = 200;

/**
 * Lets the calls that arrive in one turn of the event loop share their statements. `run` gives one
 * outcome for each input, in order. An `Error` among them rejects only its own call.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>
): (input: Input) => Promise<Output> {
  const options = { cache: false, maxBatchSize: BATCH_SIZE, batchScheduleFn: setImmediate };
  const loader = new DataLoader((inputs: readonly Input[]) => run([...inputs]), options);
  return (input) => loader.load(input);
}

/**
 * Like `batched`, and a batch shares one transaction, since the commit's disk sync is the cost of a
 * write. If it meets a locked row, it is run again student by student, so only that student waits.
 */
export function batchedWrites<Input extends { studentId: string }, Output>(
  db: Database,
  run: (trx: DatabaseTransaction, inputs: Input[]) => Promise<(Output | Error)[]>
): (input: Input) => Promise<Output> {
  type Outcomes = Map<Input, Output | Error | undefined>;

  const write = (inputs: Input[], lockWaitMs?: number): Promise<Outcomes> =>
    db.transaction().execute(async (trx) => {
      if (lockWaitMs) await limitLockWait(trx, lockWaitMs);
      const outcomes = await run(trx, inputs);
      return new Map(inputs.map((input, index) => [input, outcomes[index]]));
    });

  // A student's own write is handed back as a promise, so that the others do not wait for it.
  const joinWrite = batched(async (inputs: Input[]) => {
    const byStudent = groupBy(inputs, ({ studentId }) => studentId);
    const shared =
      byStudent.size > 1 &&
      (await write(inputs, SHARED_LOCK_WAIT_MS).catch((error: unknown) => {
        if (isLockTimeout(error)) return null;
        throw error;
      }));
    const writes = new Map([...byStudent].map(([id, own]) => [id, shared || write(own)]));
    return inputs.map(({ studentId }) => ({ outcomes: writes.get(studentId) }));
  });

  return async (input) => {
    const { outcomes } = await joinWrite(input);
    const outcome = (await outcomes)?.get(input);
    if (outcome instanceof Error) throw outcome;
    return outcome as Output;
  };
}
