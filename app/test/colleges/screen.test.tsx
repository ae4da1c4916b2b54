import { act, screen, within } from '@testing-library/react-native';

import { collegeContent } from '../support/colleges';
import { launch, returnToForeground, signedInPhone, tap, type } from '../support/launch';

async function openCollege(path = 'C1', { user = {}, content = collegeContent() } = {}) {
  const phone = await signedInPhone({ content, user });
  launch(phone.device, `colleges/${path}`);
  await screen.findByText(/Data updated/);
  return phone;
}

async function enterRank(rank) {
  await tap(/Add your rank|Change/);
  await type('Rank', rank);
  await tap('Apply');
}

/** A course's row, as its texts in order. */
const row = async (course) =>
  within(await screen.findByRole('button', { name: new RegExp(`^${course}`) }))
    .getAllByText(/\w/)
    .map(({ children }) => children.join(''))
    .join(' | ');

const MARKS = /^(Within|Near|Out of reach)/;
const DISCLAIMER = /not a prediction or guarantee/;

it('marks each course once it has a rank, and says why one has no mark', async () => {
  await openCollege();
  expect(screen.getByText('9 courses · At least 25 seats')).toBeVisible();
  expect(screen.getByText('Seats not known for 1 course')).toBeVisible();
  expect(screen.queryByText(MARKS)).toBeNull();

  await enterRank('1,000');
  expect(await screen.findByText('2 of 9 courses were within your rank in 2024')).toBeVisible();
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
  const rows = {
    'MD Paediatrics':
      '6 seats | All India | 200 ranks to spare | Within | 2023 | 1,500 | 2024 | 1,200 | Closed earlier | Also Delhi University seats, not in your quotas',
    'MD Dermatology':
      '2 seats | All India | 50 ranks short | Near | 2023 | 600 | 2024 | 950 | Closed later',
    'MD Psychiatry':
      '3 seats | All India | 500 ranks short | Out of reach | 2023 | No allotment | 2024 | 500',
    'MD Pathology':
      '4 seats | All India | 5,000 ranks to spare | Within | 2023 | 3,100 | Lacks round 3 | 2024 | 6,000 | Incomplete',
    'MD Anatomy': '1 seat | No closing ranks on record',
    'MS Orthopaedics': '5 seats | NRI | Not in your quotas | 2023 | No data | 2024 | 50,000',
    'MS ENT': '2 seats | Armed Forces | Separate merit list | 2023 | No data | 2024 | 70,000',
    'MS Ophthalmology': '2 seats | All India | 2023 | Stray round only | 2024 | Other categories',
    'DNB Paediatrics': 'Seats not known | DNB | 2023 | 5,000 | 2024 | No allotment',
  };
  for (const [course, rest] of Object.entries(rows)) {
    expect(await row(course)).toBe(`${course} | ${rest}`);
  }

  await tap('1 near', 'radio');
  expect(screen.getByRole('button', { name: /^(MD|MS|DNB) / })).toHaveTextContent(/Dermatology/);
  await tap('2 within', 'radio');
  expect(screen.getAllByRole('button', { name: /^(MD|MS|DNB) / })).toHaveLength(2);
  await type('Search courses', 'pediatrics');
  expect(screen.getAllByRole('button', { name: /^(MD|MS|DNB) / })).toHaveLength(1);
  await type('Search courses', 'ortho');
  expect(screen.getByText('No courses match')).toBeVisible();
  await tap('Show all courses');
  expect(screen.getAllByRole('button', { name: /^(MD|MS|DNB) / })).toHaveLength(9);
});

it('refuses a rank out of range, and takes a category without one', async () => {
  await openCollege();
  await enterRank('12.5');
  expect(await screen.findByText('Enter a whole number from 1 to 3,00,000')).toBeVisible();
  await type('Rank', ' ');
  await tap('SC', 'radio');
  await tap('Apply');
  await screen.findByText('SC category');
  expect(await row('MD Paediatrics')).toContain('2024 · SC | 9,000');
  expect(screen.queryByText(MARKS)).toBeNull();
});

it('holds every number of a course in its sheet', async () => {
  await openCollege();
  await enterRank('1000');
  await screen.findByText(/^2 of 9 courses were/);
  await tap(/^MD Paediatrics/);
  expect(await screen.findByText('Joint 2nd of 3 by closing rank')).toBeVisible();
  expect(screen.getByText('Your rank was first enough in round 2.')).toBeVisible();
  expect(screen.getByText('It closed 300 ranks earlier in 2024 than in 2023.')).toBeVisible();
  expect(screen.getByRole('img').props['aria-label']).toBe(
    'Chart of closing rank by round. 2024: round 1, 800; round 2, 1,200. 2023: round 1, 900; round 2, 1,500. Your rank, 1,000'
  );
  expect(screen.getByLabelText('Round 4 (stray): 4,000')).toBeVisible();
  expect(screen.getAllByLabelText('Round 3: No allotment')).toHaveLength(2);
  expect(screen.getAllByLabelText(/, yours$/)[0]).toHaveTextContent(/^Open/);

  await tap('2023', 'radio');
  expect(screen.getByText('Closing rank in 2023 · All India')).toBeVisible();
  expect(screen.getByText(/counts for you/)).toBeVisible();

  await tap('2024', 'radio');
  await tap('Delhi University', 'radio');
  expect(await screen.findByText(/^No other college had this course/)).toBeVisible();
  expect(screen.getByText(/not among yours/)).toBeVisible();
  expect(screen.queryByText('Within previous closing rank')).toBeNull();
  expect(screen.queryByText(/counts for you/)).toBeNull();

  await tap('Close');
  await tap(/^MS ENT/);
  expect(await screen.findByText(/follow a separate merit list/)).toBeVisible();
  expect(screen.queryByText(/counts for you|Your categories/)).toBeNull();
});

it('keeps to the rounds on record, for the rank of the search that led to it', async () => {
  await openCollege('C1?rank=5000&year=2023');
  expect(screen.getByText(/within your rank in 2023, in the rounds on record$/)).toBeVisible();
  await tap(/^MD Pathology/);
  expect(await screen.findByText('Your rank was not enough in rounds 1 and 2.')).toBeVisible();
  expect(screen.getByText(/cannot be compared: our data lacks a round/)).toBeVisible();
  expect(screen.getByLabelText('Round 3: No data')).toBeVisible();
  expect(screen.getByText(/in 2023 lacks round 3 at every college/)).toBeVisible();
  await tap(/^Banyan/, 'link');
  await screen.findByRole('heading', { name: 'Banyan Institute' });
  expect(screen.getByText('Rank 5,000 · General')).toBeVisible();
});

it('leads with the closing rank that was tapped, in a quota that is not the student’s', async () => {
  await openCollege('C1?course=MD-PAEDIATRICS&quota=Delhi%20University');
  expect(await row('MD Paediatrics')).toMatch(/seats . Delhi University .* 7,000 . All India/);
  await tap(/^MD Paediatrics/);
  expect(await screen.findByText('Closing rank in 2024 · Delhi University')).toBeVisible();
});

it('opens a merged college by its former code, with its costs and its twin', async () => {
  const content = collegeContent();
  const { directory } = content;
  const [own, twin] = ['799001', '799002'];
  const fee = {
    collegeId: own,
    quota: null,
    item: 'annualFee',
    unit: 'INR',
    declaredOn: '2026-02',
  } as const;
  Object.assign(directory, {
    colleges: [
      ...directory.colleges,
      ...[own, twin].map((id) => ({ ...directory.colleges[3], id, name: 'Palm Hospital' })),
    ],
    seats: [
      ...directory.seats,
      { collegeId: own, courseCode: 'MD-ANATOMY', seats: 1 },
      { collegeId: twin, courseCode: 'DNB-PAEDIATRICS', seats: 1 },
    ],
    costs: [
      { ...fee, courseCode: null, low: 80_000, high: 80_000 },
      { ...fee, courseCode: 'MD-ANATOMY', low: 30_000, high: 30_000 },
    ],
    mergedColleges: { '799000': own },
  });
  await openCollege('799000', { content });
  expect(screen.getByText('MCC code 799001')).toBeVisible();
  expect(screen.getByText('₹80,000 a year')).toBeVisible();
  expect(screen.getByText('Differs for some courses or quotas')).toBeVisible();
  expect(screen.getByText(/^As declared by the college, Feb 2026/)).toBeVisible();
  expect(screen.getAllByText('Not known')).toHaveLength(2);
  await tap(/^MD Anatomy/);
  expect(await screen.findByText('₹30,000 a year, for this course')).toBeVisible();
  await tap('Close');

  expect(await screen.findByText('Under this code: MD')).toBeVisible();
  await tap(/MCC code 799002 · DNB$/, 'link');
  expect(await screen.findByText('Under this code: DNB')).toBeVisible();
  expect(screen.getAllByText('Not known')).toHaveLength(3);
});

it('shows every quota and no marks once the enrollment lacks Rank Scope', async () => {
  const { account } = await openCollege();
  await enterRank('1000');
  await screen.findByText(DISCLAIMER);
  account.user.entitlements = ['colleges'];
  await act(async () => returnToForeground());
  await screen.findByText('General category');

  await tap(/Change/);
  expect(screen.queryByLabelText('Rank')).toBeNull();
  await tap('OBC', 'radio');
  await tap('Apply');
  await screen.findByText('OBC category');
  expect(await row('MD Paediatrics')).toMatch(/All India .* 2,500 .* Delhi University .* 7,000$/);
  await tap(/^MD Paediatrics/);
  await screen.findByText('3rd of 3 by closing rank');
  expect(screen.queryByText(MARKS)).toBeNull();
  expect(screen.queryByText(/your rank/i)).toBeNull();
});

it('leaves out the facts that are not known', async () => {
  await openCollege('C2');
  expect(screen.getByText('1 course · Seats not known')).toBeVisible();
  expect(screen.queryByText(/Established|null|\b0 seats/)).toBeNull();
  expect(screen.queryByLabelText('Search courses')).toBeNull();
  await enterRank('770');
  expect(await screen.findByText('The only course was near your rank in 2024')).toBeVisible();
});

it('says that a Deemed seat is paid, and ignores a course, quota and year that do not exist', async () => {
  await openCollege('C3?course=NONE&quota=None&year=soon');
  expect(await row('MD Paediatrics')).toContain('Deemed (paid seat)');
  expect(screen.queryByText('The course you came for')).toBeNull();
});

it('lists the courses before staff have loaded any cutoffs', async () => {
  const content = collegeContent();
  content.directory.years = [];
  await openCollege('C2', { content });
  expect(await screen.findByText(/No closing ranks have been loaded yet/)).toBeVisible();
  await tap(/^MD Paediatrics/);
  expect(await screen.findByText(/The course may be new/)).toBeVisible();
});

it('follows a correction that is downloaded while the page is open', async () => {
  const { server } = await openCollege('C2');
  const { directory, cutoffs } = server.content;
  directory.years = [{ year: 2024, version: 'v2' }];
  cutoffs[0] = {
    ...cutoffs[0],
    version: 'v2',
    seats: [['C2', 'MD-PAEDIATRICS', 'All India', [[1, 'Open', 777]]]],
  };
  await act(async () => returnToForeground());
  expect(await screen.findByText('777')).toBeVisible();
});

it('lets a student check again while the institute has loaded no colleges', async () => {
  const { directory, ...content } = collegeContent();
  const empty = {
    ...directory,
    colleges: [],
    seats: [],
    years: [],
    updatedAt: '2026-01-01T00:00:00.000Z',
  };
  const { server, device } = await signedInPhone({ content: { ...content, directory: empty } });
  launch(device, 'colleges');
  await screen.findByText('No colleges yet');
  server.content.directory = directory;
  await tap('Check again');
  expect(await screen.findByText('Riverside Medical College')).toBeVisible();
});
