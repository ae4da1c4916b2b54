import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { newSavedSearchSchema } from '@mcg/core';

import { ApiError } from '~/api/ApiError';

import { launch, returnToForeground, signedInPhone, tap, type } from '../support/launch';
import { contentWithRanks } from '../support/ranks';

const see = async (text) => expect(await screen.findByText(text)).toBeVisible();
const saved = (fields) => newSavedSearchSchema.parse({ name: 'Plan A', year: 2024, ...fields });

// C1 is a government college in Kerala, C2 a private one in Goa, and C3's management is not known.
const SEATS = [
  { collegeId: 'C1', closingRank: 1000 },
  { collegeId: 'C2', closingRank: 850 },
  { collegeId: 'C3', closingRank: 2000 },
  { collegeId: 'C1', courseCode: 'MD-RADIOLOGY', closingRank: 300 },
];

async function openAt(path, seats: object[] = SEATS, searches = []) {
  const phone = await signedInPhone({ content: contentWithRanks(seats) });
  searches.forEach(phone.account.searches.add);
  let app = launch(phone.device, path);
  return {
    ...phone,
    publish: (next) =>
      Object.assign(phone.server.content, contentWithRanks(next, String(next.length))),
    restart(at) {
      app.unmount();
      app = launch(phone.device, at);
    },
  };
}

it('remembers the last search, and is not changed by a saved search for someone else', async () => {
  const friend = saved({ rank: 700, category: 'SC', stray: true, quotas: ['All India', 'NRI'] });
  const { restart } = await openAt('rank-scope', SEATS, [friend]);
  await type('Rank', '900');
  await tap('Deemed (paid)', 'checkbox');
  await tap(/^States/);
  await tap('South', 'checkbox');
  await tap('Done');
  await tap('Estimate');
  await see('2 matches · 2 within · 0 near');
  await tap('Back');
  await tap('Saved searches');
  await tap(/^Plan A/);
  await tap(/^Invented College C1/);
  await see('Rank 700 · SC');

  restart('rank-scope');
  expect(await screen.findByLabelText('Rank')).toHaveDisplayValue('900');
  await tap('Estimate');
  await see(/Kerala · 2024 data · General · All India, DNB quotas · Round 1 ·/);
});

it('takes new figures at the next Estimate, and a new year only once it is whole', async () => {
  const rounds = (year, ...numbers) => numbers.map((round) => ({ year, round }));
  const { publish } = await openAt('rank-scope/results?rank=900', rounds(2024, 1, 2, 3));
  await see('No track record yet');
  await tap('Edit search');
  publish([...rounds(2024, 1, 2, 3), ...rounds(2025, 1)]);
  await tap('Estimate');
  await see(/^2024 data .* Rounds 1–3/);
  await tap('Back');
  await screen.findByRole('radio', { name: '2025 (partial)' });

  publish([...rounds(2024, 1, 2, 3), ...rounds(2025, 1, 2, 3)]);
  await tap('Estimate');
  await see(/^2025 data .* Rounds 1–3/);
});

it('saves the rows as shown, and once although the first reply is lost', async () => {
  const { account, server, restart } = await openAt('rank-scope/results?rank=900');
  await tap('Within', 'radio');
  await tap('Search by college');
  await type('College or city', 'college c3');
  await see('1 match · 1 within · 0 near');
  const { add } = account.searches;
  jest.spyOn(account.searches, 'add').mockImplementationOnce((search) => {
    add(search);
    throw new ApiError('timeout');
  });
  await tap('Save search');
  await type('Name', 'Plan A');
  await tap('Save');
  await see(/took too long/);
  await tap('Save');
  await see('Saved as “Plan A”');
  expect(account.searches.all()).toHaveLength(1);

  server.failure = () => 'offline';
  restart('rank-scope/saved');
  await tap(/^Plan A/);
  await see('1 match · 1 within · 0 near');
  expect(screen.getByRole('radio', { name: 'Within' })).toBeChecked();
});

it('has the saved searches offline on a phone that never opened them', async () => {
  const { server, restart } = await openAt('rank-scope', SEATS, [saved({ rank: 900 })]);
  await screen.findByLabelText('Rank');
  server.failure = () => 'offline';
  restart('rank-scope/saved');
  await see('Plan A');
});

it('compares the other two when staff remove a ticked seat', async () => {
  const { publish } = await openAt('rank-scope/results?rank=900');
  for (const id of ['C1', 'C2', 'C3']) await tap(new RegExp(`^Compare .* ${id}`), 'checkbox');
  publish(SEATS.slice(0, 2));
  await act(async () => returnToForeground());
  await see('2 matches · 1 within · 1 near');
  await tap('Compare');
  await see(/Left out: 1 ticked seat/);
  expect(screen.getAllByText('Closing rank 2024')).toHaveLength(2);
});

it('counts the rows that a management filter hides, and adds them in one tap', async () => {
  await openAt('rank-scope/results?rank=900&managements=government');
  await see('Your filter leaves out 1 match where the management is not known.');
  await tap('Add them');
  await see('2 matches · 2 within · 0 near');
  expect(screen.queryByText('Add them')).toBeNull();
});

it('names a chosen course with no match, how far off it was, and its other degree', async () => {
  const content = contentWithRanks([...SEATS, { courseCode: 'MS-RADIOLOGY', closingRank: 950 }]);
  const { device } = await signedInPhone({ content });
  launch(device, 'rank-scope/results?rank=900&courses=MD-RADIOLOGY,MD-PAEDIATRICS');
  await tap(/^No match in MD Radiology/);
  const card = within(await screen.findByLabelText('Radio-diagnosis'));
  expect(card.getByText('Closed at 300 · 600 ranks short')).toBeVisible();
  fireEvent.press(await screen.findByText('MS Radiology'));
  await see('1 match · 1 within · 0 near');
  await tap('Back');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'By course' })).toBeChecked());
});

it('tells a rank that was reached only in round 3 why', async () => {
  await openAt('rank-scope/results?rank=5000', [{}, { round: 2 }, { round: 3, closingRank: 9000 }]);
  await see(/rounds 1 and 2 ended at rank 1,000 .* qualifying percentile was lowered/);
});
