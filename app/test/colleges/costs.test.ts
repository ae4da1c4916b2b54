import { COST_TOPICS, costLine } from '~/data/directory/costLines';

const cost = (item, low, more = {}) => ({
  ...{ collegeId: 'C1', courseCode: null, quota: null, declaredOn: null },
  ...{ item, low, high: low, unit: 'INR', ...more },
});

const COSTS = [
  cost('annualFee', 900_000, { high: 4_500_000, declaredOn: '2026-02' }),
  cost('annualFee', 4_000_000, { courseCode: 'RADIO', declaredOn: '2026-03-04' }),
  cost('annualFee', 60_000, { quota: 'NRI', unit: 'USD', declaredOn: '2025' }),
  cost('annualFee', 2_000_000, { courseCode: 'ENT' }),
  cost('annualFee', 3_000_000, { courseCode: 'ENT', quota: 'NRI' }),
  cost('stipendYear2', 72_000),
  cost('bondYears', 12, { unit: 'months' }),
  cost('bondYears', 18, { unit: 'months', courseCode: 'ENT' }),
  cost('bondPenalty', 1_000_000),
];

it.each([
  [null, null, ['₹9,00,000 to ₹45,00,000 a year'], ['Feb 2026'], true],
  ['ANATOMY', 'Deemed', ['₹9,00,000 to ₹45,00,000 a year'], ['Feb 2026'], false],
  ['RADIO', 'Deemed', ['₹40,00,000 a year, for this course'], ['4 Mar 2026'], false],
  ['ANATOMY', 'NRI', ['US$60,000 a year, for NRI seats'], ['2025'], false],
  ['ENT', 'NRI', ["₹30,00,000 a year, for this course's NRI seats"], [], false],
  [
    'RADIO',
    'NRI',
    ['₹40,00,000 a year, for this course', 'US$60,000 a year, for NRI seats'],
    ['4 Mar 2026', '2025'],
    false,
  ],
])('gives %s on %s the fee declared for the fewest seats', (courseCode, quota, ...expected) => {
  const { figures, dates, varies } = costLine(COSTS, { courseCode, quota }, 'Fee');
  expect([figures, dates, varies]).toEqual(expected);
});

it("says when a seat's fee is only the college's general one", () => {
  const general = (courseCode, quota) => costLine(COSTS, { courseCode, quota }, 'Fee').general;
  expect(general('ANATOMY', 'Deemed')).toBe(true);
  expect([general('RADIO', 'Deemed'), general(null, null)]).toEqual([false, false]);
});

it('names the unit of every figure, and makes up none that is missing', () => {
  const figures = (costs, courseCode) =>
    COST_TOPICS.map((topic) => costLine(costs, { courseCode, quota: 'Deemed' }, topic).figures);
  expect(figures(COSTS, 'ANATOMY').slice(1)).toEqual([
    ['₹72,000 a month in year 2'],
    ['1 year of service', '₹10,00,000 penalty'],
  ]);
  expect(figures(COSTS, 'ENT')[2][0]).toBe('18 months of service, for this course');
  expect(figures([COSTS[1]], 'ANATOMY')).toEqual([[], [], []]);
});
