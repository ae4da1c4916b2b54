import { setImmediate as nextTurn } from 'node:timers/promises';

interface Waiter<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets simultaneous calls share their statements and their commit, whose disk sync is the cost of
 * a write. A lone call runs at once; calls that arrive meanwhile form the next batch, so a call
 * never sees data read before it was made.
 *
 * `run` gives one outcome for each input, in order. An `Error` rejects only its own call.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>,
  maxSize = 200
): (input: Input) => Promise<Output> {
  const waiting: Waiter<Input, Output>[] = [];
  let draining = false;

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      const batch = waiting.splice(0, maxSize);
      try {
        const outcomes = await run(batch.map(({ input }) => input));
        outcomes.forEach((outcome, index) => {
          if (outcome instanceof Error) batch[index]?.reject(outcome);
          else batch[index]?.resolve(outcome);
        });
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!draining) void drain();
    });
}
