const TICK_GAPS = 4;
const ROUND_STEPS = [1, 2, 5, 10];

/**
 * An axis for some closing ranks. It stretches to take in the student's rank, unless that lies so
 * far off that it would press the rounds into one flat line.
 */
export function rankScale(closingRanks: readonly number[], studentRank: number | null) {
  const [best, worst] = [Math.min(...closingRanks), Math.max(...closingRanks)];
  const reach = Math.max(2 * (worst - best), worst / 2);
  const fits = studentRank !== null && studentRank >= best - reach && studentRank <= worst + reach;
  const low = fits ? Math.min(best, studentRank) : best;
  const high = fits ? Math.max(worst, studentRank) : worst;

  // A lone point still needs an axis around it.
  const padding = low === high ? Math.ceil(low / 10) : 0;
  const roughStep = Math.max((high - low + 2 * padding) / TICK_GAPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (ROUND_STEPS.find((size) => size * magnitude >= roughStep) ?? 10);
  const first = Math.floor((low - padding) / step) * step;
  const last = Math.ceil((high + padding) / step) * step;

  // Nobody has rank 0.
  const top = Math.max(first, 1);
  const below = Array.from({ length: (last - first) / step }, (_, gap) => first + (gap + 1) * step);
  return {
    /** Round numbers that enclose the ranks drawn, best first. */
    ticks: [top, ...below.filter((tick) => tick > top)],
    /** Where a rank lies, from 0 at the first tick to 1 at the last. */
    share: (rank: number) => (rank - top) / (last - top),
  };
}
