const PLAIN = /^\d+$/;
const INDIAN_GROUPS = /^[1-9]\d?([,\s])(?:\d{2}\1)*\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(?:[,\s]\d{3})+$/;

/** Reads `120000`, `1,20,000` or `120,000`. Anything that could mean another number gives null. */
export function parseWholeNumber(text: string): number | null {
  const trimmed = text.trim();
  const readable = [PLAIN, INDIAN_GROUPS, WESTERN_GROUPS].some((form) => form.test(trimmed));
  return readable ? Number(trimmed.replace(/\D/g, '')) : null;
}

/** A whole number as `1,23,456`. `Intl` would load its locales at every launch for this alone. */
export const formatNumber = (value: number): string =>
  value.toFixed(0).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');

/** `1 match`, `4,776 matches`. */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;
