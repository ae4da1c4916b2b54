import type { CostItem } from '@mcg/core';

import type { Tables } from '../database/tables';
import { SHOWCASE, type SampleCollege } from './colleges';
import type { Dice } from './dice';

type Cost = Tables['costs'];

const DECLARED_ON = '2026-02';

function costsOf(college: SampleCollege, courseCode: string | undefined, dice: Dice): Cost[] {
  const about = (amount: number, step = 1000) =>
    Math.round((amount * dice.between(0.8, 1.2)) / step) * step;
  const cost = (item: CostItem, low: number, rest: Partial<Cost> = {}): Cost => ({
    collegeId: college.id,
    courseCode: '',
    quota: '',
    item,
    low,
    high: low,
    unit: 'INR',
    declaredOn: DECLARED_ON,
    ...rest,
  });
  const stipend = about(college.management === 'deemed' ? 50_000 : 80_000);
  const stipends = (['stipendYear1', 'stipendYear2', 'stipendYear3'] as const).map((item, year) =>
    cost(item, stipend + year * 3000)
  );

  if (college.management === 'deemed') {
    return [
      ...stipends,
      cost('annualFee', about(1_000_000, 50_000), { high: about(4_500_000, 50_000) }),
      cost('annualFee', about(70_000), { quota: 'NRI', unit: 'USD' }),
      ...(courseCode ? [cost('annualFee', about(3_000_000, 50_000), { courseCode })] : []),
    ];
  }
  if (college.quotas.includes('DNB')) return [...stipends, cost('annualFee', 125_000)];
  const hasBond = college === SHOWCASE || dice.chance(0.6);
  const bond = [
    cost('bondYears', 12, { unit: 'months' }),
    cost('bondPenalty', about(2_500_000, 500_000)),
  ];
  return [...stipends, cost('annualFee', about(60_000)), ...(hasBond ? bond : [])];
}

/** Invented fees, stipends and bonds. As in MCC's data, some colleges have declared none. */
export function inventCosts(
  colleges: SampleCollege[],
  seats: Tables['seats'][],
  dice: Dice
): Cost[] {
  return colleges
    .filter((college) => college === SHOWCASE || dice.chance(0.8))
    .flatMap((college) => {
      const firstCourse = seats.find(({ collegeId }) => collegeId === college.id)?.courseCode;
      return costsOf(college, firstCourse, dice);
    });
}
