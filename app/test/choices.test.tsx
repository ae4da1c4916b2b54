import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_CHOICES } from '@mcg/core';

import { sharePdf } from '~/platform/sharePdf';

import { launch, returnToForeground, signedInPhone, tap, type } from './support/launch';
import { contentWithRanks } from './support/ranks';

jest.mock('~/platform/sharePdf', () => ({ sharePdf: jest.fn(async () => undefined) }));

const see = async (text) => expect(await screen.findByText(text)).toBeVisible();
const ranks = (closingRanks: Record<string, number>, version?) =>
  contentWithRanks(
    Object.entries(closingRanks).flatMap(([collegeId, closingRank]) =>
      [1, 2, 3].map((round) => ({ collegeId, closingRank, round }))
    ),
    version
  );
const THREE = { A: 950, B: 2000, C: 3000 };
const orderIn = (account) =>
  account.choices
    .all()
    .map(({ collegeId }) => collegeId)
    .join('');
const seat = (collegeId, quota = 'All India') => ({
  collegeId,
  courseCode: 'MD-PAEDIATRICS',
  quota,
  collegeName: `Once <${collegeId}>`,
  courseName: 'MD Paediatrics',
});

/** The choice store answers a few promises after the tap, so `act` has to wait for it. */
async function addRow(collegeId) {
  const name = new RegExp(`^Add to my choices: Invented College ${collegeId}`);
  const add = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(add));
}

it('builds and orders a list offline, keeps it through a restart, and sends it later', async () => {
  const { server, account, device } = await signedInPhone({ content: ranks(THREE) });
  const app = launch(device, 'rank-scope');
  await type('Rank', '1000');
  server.failure = () => 'offline';
  await tap('Estimate');
  await addRow('B');
  await see('Added as no. 1');
  await act(async () => fireEvent.press(screen.getByText('Add all')));
  await see('Added as no. 2 to 3');
  app.unmount();

  launch(device, 'choices');
  await see(
    'With your rank in 2024, the first choice within reach was no. 1. No choice is Well within.'
  );
  await see(/^Saved on device/);
  await tap('Move no. 2 up');
  await see(/within reach was no. 2/);
  await tap('Move no. 3 to a position');
  await type('Position', '4');
  await tap('Move');
  await see('Enter a number from 1 to 3');
  await type('Position', '1');
  await tap('Move');
  await see(/within reach was no. 1/);
  await tap('Remove no. 2');
  await see(/^2 choices/);
  await tap('Undo');
  await see(/^3 choices/);

  server.failure = () => null;
  returnToForeground();
  await waitFor(() => expect(orderIn(account)).toBe('CAB'));
  await waitFor(() => expect(screen.queryByText(/^Saved on device/)).toBeNull());
});

it('marks a seat that staff removed, follows a merge, and shares the list as text', async () => {
  const content = ranks({ A: 500, B: 600 });
  content.directory.mergedColleges = { OLD: 'B' };
  const { account, device } = await signedInPhone({ content });
  account.choices.edit({
    edits: [{ type: 'add', id: '1', seats: ['GONE', 'OLD', 'B'].map((id) => seat(id)) }],
  });
  launch(device, 'rank-scope');
  await type('Rank', '1000');
  await tap('Estimate');
  await tap('Edit search');
  await tap('My choices (3)');
  await see(/none of these choices was within reach/);
  await see('Once <GONE>');
  await see('No longer in your institute’s data');
  await see('The same seat as no. 2');
  expect(screen.getAllByText('Invented College B')).toHaveLength(2);

  await tap('Download PDF / Share');
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  const [{ html }] = jest.mocked(sharePdf).mock.calls[0];
  expect(html).toMatch(
    />1<[^]*Once &lt;GONE&gt;[^]*>2<[^]*Invented College B[^]*600[^]*Out of reach/
  );
  expect(html).toContain('not a prediction or guarantee');
});

it('adds a seat that is out of reach from its sheet, but none past the limit', async () => {
  const { account, device } = await signedInPhone({ content: ranks(THREE) });
  for (let number = 1; number < MAX_CHOICES; number += 100) {
    const seats = Array.from({ length: Math.min(100, MAX_CHOICES - number) }, (_, n) =>
      seat(`X${number + n}`)
    );
    account.choices.edit({ edits: [{ type: 'add', id: String(number), seats }] });
  }
  const app = launch(device, 'colleges/A?course=MD-PAEDIATRICS&quota=All%20India&rank=9000');
  await tap(/Paediatrics/);
  await tap('Add to my choices');
  await see('Added as no. 2,000');
  app.unmount();

  launch(device, 'rank-scope/results?rank=2500');
  await addRow('C');
  await see('That would make 2,001 choices, and a list holds up to 2,000. Nothing was added.');
  await waitFor(() => expect(account.choices.all()).toHaveLength(MAX_CHOICES));
});

it('is locked without Rank Scope', async () => {
  const { server, device } = await signedInPhone({ user: { entitlements: ['colleges'] } });
  launch(device, 'choices');
  await see('Not included in your enrollment');
  expect(server.calls).not.toContain('editChoices');
});
