export const STUDENT_CATEGORIES = ['General', 'EWS', 'OBC', 'SC', 'ST'] as const;
type StudentCategory = (typeof STUDENT_CATEGORIES)[number];

/** In the order that breaks a tie between equal closing ranks of one round. */
export const SEAT_CATEGORIES = [
  'Open',
  'EWS',
  'OBC',
  'SC',
  'ST',
  'Open PwD',
  'EWS PwD',
  'OBC PwD',
  'SC PwD',
  'ST PwD',
] as const;
export type SeatCategory = (typeof SEAT_CATEGORIES)[number];

export const PAID_QUOTA = 'Deemed';
/** Deemed universities fill all of these, and none of them is a government seat. */
export const PAID_QUOTAS = [PAID_QUOTA, 'Jain Minority', 'Muslim Minority', 'NRI'];
export const DEFAULT_QUOTAS: readonly string[] = ['All India', 'DNB', PAID_QUOTA];
/** These seats follow a separate merit list, so their closing rank is no threshold. */
export const SEPARATE_MERIT_QUOTA = 'Armed Forces';
/** The quotas that every server knows. Staff can declare more. */
export const BUILT_IN_QUOTAS: readonly string[] = [
  ...DEFAULT_QUOTAS,
  'Delhi University',
  'IP University',
  'AMU',
  'BHU',
  'Jain Minority',
  'Muslim Minority',
  'NRI',
  SEPARATE_MERIT_QUOTA,
];

export const LAST_REGULAR_ROUND = 3;
export const MAX_ROUND = 20;
export const isStrayRound = (round: number): boolean => round > LAST_REGULAR_ROUND;

/** The seat categories that a student can take, in tie-break order. */
export function eligibleCategories(category: StudentCategory, pwd: boolean): SeatCategory[] {
  const own = category === 'General' ? (['Open'] as const) : (['Open', category] as const);
  return [...own, ...(pwd ? own.map((name) => `${name} PwD` as const) : [])];
}
