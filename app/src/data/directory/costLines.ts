import dayjs from 'dayjs';

import { type Cost, type CostItem, formatNumber } from '@mcg/core';

import { type CostScope, costsFor } from './costs';

export const COST_TOPICS = ['Fee', 'Stipend', 'Bond'] as const;
export type CostTopic = (typeof COST_TOPICS)[number];

/** The words for each item of a topic, around its amount. */
const WORDING: Record<CostTopic, Partial<Record<CostItem, (amount: string) => string>>> = {
  Fee: { annualFee: (amount) => `${amount} a year` },
  Stipend: {
    stipendYear1: (amount) => `${amount} a month in year 1`,
    stipendYear2: (amount) => `${amount} a month in year 2`,
    stipendYear3: (amount) => `${amount} a month in year 3`,
  },
  Bond: {
    bondYears: (length) => `${length} of service`,
    bondPenalty: (amount) => `${amount} penalty`,
  },
};

function amountLabel({ low, high, unit }: Cost): string {
  const ends = low === high ? [low] : [low, high];
  if (unit === 'INR') return ends.map((end) => `₹${formatNumber(end)}`).join(' to ');
  if (unit === 'USD') return ends.map((end) => `US$${formatNumber(end)}`).join(' to ');
  if (ends.some((end) => end % 12 !== 0)) return `${ends.join(' to ')} months`;
  return `${ends.map((end) => end / 12).join(' to ')} ${high === 12 ? 'year' : 'years'}`;
}

function scopeLabel({ courseCode, quota }: CostScope): string {
  if (quota === null) return courseCode === null ? '' : ', for this course';
  return courseCode === null ? `, for ${quota} seats` : `, for this course's ${quota} seats`;
}

const DATE_FORMS = ['YYYY', 'MMM YYYY', 'D MMM YYYY'];

/** `2026`, `Feb 2026` or `14 Feb 2026`. */
const dateLabel = (date: string) => dayjs(date).format(DATE_FORMS[date.split('-').length - 1]);

export interface CostLine {
  topic: CostTopic;
  /** The main figure first. Empty when none is known. */
  figures: string[];
  /** The dates on which the figures were declared, where known. */
  dates: string[];
  /** Some courses or quotas within the scope have a figure of their own. */
  varies: boolean;
  /** A seat's fee is only the college's general one, which an NRI seat, say, may well exceed. */
  general: boolean;
}

/** What is known of one topic for a seat, or with a scope of nulls, for the whole college. */
export function costLine(costs: readonly Cost[], scope: CostScope, topic: CostTopic): CostLine {
  const holding = costsFor(costs, scope);
  const shown = Object.entries(WORDING[topic]).flatMap(([item, words]) =>
    holding
      .filter((cost) => cost.item === item)
      .map((cost) => ({ ...cost, text: words(amountLabel(cost)) + scopeLabel(cost) }))
  );
  const isNarrower = (cost: Cost) =>
    (scope.courseCode === null && cost.courseCode !== null) ||
    (scope.quota === null &&
      cost.quota !== null &&
      [null, scope.courseCode].includes(cost.courseCode));
  return {
    topic,
    figures: shown.map(({ text }) => text),
    dates: [...new Set(shown.flatMap(({ declaredOn }) => declaredOn ?? []))].map(dateLabel),
    general:
      topic === 'Fee' && scope.courseCode !== null && shown.some((cost) => scopeLabel(cost) === ''),
    varies: costs.some((cost) => cost.item in WORDING[topic] && isNarrower(cost)),
  };
}
