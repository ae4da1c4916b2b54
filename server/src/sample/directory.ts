import { PAID_QUOTA, SEAT_CATEGORIES, type SeatCategory, isStrayRound } from '@mcg/core';

import type { Tables } from '../database/tables';
import { SHOWCASE, type SampleCollege, inventColleges } from './colleges';
import { inventCosts } from './costs';
import { SAMPLE_COURSES, type SampleCourse } from './courses';
import { type Dice, seededDice } from './dice';

const SEED = 2024;
export const YEARS = [2023, 2024];
const LAST_RANK = 210_000;

/** For each round: how often it allots a seat, and how far it closes after round 1. */
const ROUNDS = [
  { round: 1, held: 0.95, reach: 1 },
  { round: 2, held: 0.75, reach: 1.2 },
  { round: 3, held: 0.5, reach: 1.38 },
  { round: 4, held: 0.12, reach: 1.7 },
  { round: 5, held: 0.04, reach: 1.95 },
];

/** For each category: its share of the seats, and how far it closes after Open. */
const CATEGORIES: Record<SeatCategory, [share: number, reach: number]> = {
  Open: [1, 1],
  EWS: [0.1, 1.5],
  OBC: [0.27, 1.25],
  SC: [0.15, 3.4],
  ST: [0.075, 5.5],
  'Open PwD': [0.02, 9],
  'EWS PwD': [0.003, 14],
  'OBC PwD': [0.012, 11],
  'SC PwD': [0.005, 17],
  'ST PwD': [0.003, 20],
};

/** Quotas with no reserved seats, and how far each closes after All India. */
const UNRESERVED: Record<string, number> = {
  [PAID_QUOTA]: 4,
  NRI: 14,
  'Jain Minority': 8,
  'Muslim Minority': 7,
  'Armed Forces': 5,
};

function offers(college: SampleCollege, { degree }: SampleCourse, dice: Dice): boolean {
  if (college.quotas.includes('DNB') !== degree.startsWith('DNB')) return false;
  if (college === SHOWCASE) return degree !== 'Diploma';
  return dice.chance(degree.includes('Diploma') ? 0.2 : degree === 'DNB' ? 0.45 : 0.62);
}

/** Ranks crowd towards the last qualified candidate and never pass them. */
const capped = (rank: number) => Math.ceil(LAST_RANK * (1 - Math.exp(-rank / LAST_RANK)));

function inventCutoffs(college: SampleCollege, course: SampleCourse, seats: number, dice: Dice) {
  const cutoffs: Tables['cutoffs'][] = [];
  const offered = { collegeId: college.id, courseCode: course.code };
  const usual = course.demand * college.rankFactor * dice.between(0.85, 1.15);
  for (const year of YEARS) {
    if (college !== SHOWCASE && dice.chance(0.06)) continue;
    const inYear = usual * dice.between(0.88, 1.14);
    for (const quota of college.quotas) {
      const unreserved = UNRESERVED[quota];
      const opening = inYear * (unreserved ?? (quota.endsWith('University') ? 2.2 : 1));
      for (const category of unreserved ? (['Open'] as const) : SEAT_CATEGORIES) {
        const [share, categoryReach] = CATEGORIES[category];
        if (!dice.chance(share * seats * 0.7)) continue;
        for (const { round, held, reach } of ROUNDS) {
          const certain = category === 'Open' && round === 1;
          const boost = college === SHOWCASE && !isStrayRound(round) ? 1.25 : 1;
          if (!certain && !dice.chance(held * boost)) continue;
          const closingRank = capped(opening * categoryReach * reach * dice.between(0.86, 1.14));
          cutoffs.push({ ...offered, year, round, quota, category, closingRank });
        }
      }
    }
  }
  return cutoffs;
}

/** Invented colleges and ranks with the shape of real counselling data, holes included. */
export function generateSampleDirectory(seed = SEED) {
  const dice = seededDice(seed);
  const colleges = inventColleges(dice);
  const seats: Tables['seats'][] = [];
  const cutoffs: Tables['cutoffs'][] = [];
  for (const college of colleges) {
    for (const course of SAMPLE_COURSES.filter((each) => offers(college, each, dice))) {
      const most = course.degree.startsWith('DNB') ? 6 : course.demand < 20_000 ? 18 : 8;
      const intake = Math.round(dice.between(college === SHOWCASE ? most / 2 : 2, most));
      seats.push({
        collegeId: college.id,
        courseCode: course.code,
        seats: dice.chance(0.05) ? null : intake,
      });
      cutoffs.push(...inventCutoffs(college, course, intake, dice));
    }
  }
  return {
    colleges,
    courses: SAMPLE_COURSES,
    seats,
    cutoffs,
    aliases: [{ collegeId: SHOWCASE.id, alias: 'Old Ferry Hospital' }],
    costs: inventCosts(colleges, seats, dice),
  };
}
