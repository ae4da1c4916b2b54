/** Differences smaller than this are rounding noise. */
export const EPSILON = 1e-9;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

export function deviations(values: readonly number[]): number[] {
  const centre = mean(values);
  return values.map((value) => value - centre);
}

export const products = (a: readonly number[], b: readonly number[]): number[] =>
  a.map((value, index) => value * (b[index] ?? NaN));

function sumOfSquares(values: readonly number[]): number {
  const centre = mean(values);
  return values.reduce((total, value) => total + (value - centre) ** 2, 0);
}

export const isFlat = (values: readonly number[]): boolean => sumOfSquares(values) < EPSILON;

/** Pearson's r, taken as 0 when either side does not vary. */
export function correlation(a: readonly number[], b: readonly number[]): number {
  const centreA = mean(a);
  const centreB = mean(b);
  let squaresA = 0;
  let squaresB = 0;
  let together = 0;
  for (let index = 0; index < a.length; index++) {
    const x = (a[index] ?? NaN) - centreA;
    const y = (b[index] ?? NaN) - centreB;
    squaresA += x * x;
    squaresB += y * y;
    together += x * y;
  }
  if (squaresA < EPSILON || squaresB < EPSILON) return 0;
  return together / Math.sqrt(squaresA * squaresB);
}

/** Each value as a z-score within its column, by the population standard deviation. */
export function standardiseColumns(rows: readonly (readonly number[])[]): number[][] {
  const columns = (rows[0] ?? []).map((_, index) => {
    const values = rows.map((row) => row[index] ?? NaN);
    return { centre: mean(values), spread: Math.sqrt(sumOfSquares(values) / values.length) };
  });
  return rows.map((row) =>
    columns.map(({ centre, spread }, index) => ((row[index] ?? NaN) - centre) / spread)
  );
}
