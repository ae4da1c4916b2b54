import DataLoader from 'dataloader';

import { isLockTimeout, limitLockWait } from './postgres';
import type { Database, DatabaseTransaction } from './tables';

const BATCH_SIZE = 200;
/** How long a whole batch waits for a row that only one of its calls needs. */
const SHARED_LOCK_WAIT_MS = 200;
const RUN_ALONE = Symbol('run alone');

/**
 * Lets the calls that arrive in one turn of the event loop share their statements. `run` gives one
 * outcome for each input, in order. An `Error` among them rejects only its own call.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>,
  maxBatchSize = BATCH_SIZE
): (input: Input) => Promise<Output> {
  const runCalls = (calls: readonly { input: Input }[]) => run(calls.map(({ input }) => input));
  const loader = new DataLoader(runCalls, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load({ input });
}

/**
 * Like `batched`, and a batch shares one transaction, since the commit's disk sync is the cost of a
 * write. When it meets a locked row, each call is run again alone, so only that row's student waits.
 */
export function batchedWrites<Input, Output>(
  db: Database,
  run: (trx: DatabaseTransaction, inputs: Input[]) => Promise<(Output | Error)[]>
): (input: Input) => Promise<Output> {
  const write = (inputs: Input[]) =>
    db.transaction().execute(async (trx) => {
      if (inputs.length > 1) await limitLockWait(trx, SHARED_LOCK_WAIT_MS);
      return run(trx, inputs);
    });

  const writeTogether = batched<Input, Output | typeof RUN_ALONE>((inputs) =>
    write(inputs).catch((error: unknown) => {
      if (inputs.length > 1 && isLockTimeout(error)) return inputs.map(() => RUN_ALONE);
      throw error;
    })
  );

  return async (input) => {
    const shared = await writeTogether(input);
    const [outcome] = shared === RUN_ALONE ? await write([input]) : [shared];
    if (outcome instanceof Error) throw outcome;
    return outcome as Output;
  };
}
