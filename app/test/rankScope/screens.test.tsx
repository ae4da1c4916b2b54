import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, Linking } from 'react-native';

import { MAX_SAVED_SEARCHES, newSavedSearchSchema } from '@mcg/core';

import {
  launch,
  overlayInFront,
  pressBack,
  returnToForeground,
  signedInPhone,
  tap,
  type,
} from '../support/launch';
import { contentWithRanks } from '../support/ranks';

const twoCategories = (version?) =>
  contentWithRanks([{ closingRank: 1000 }, { category: 'SC', closingRank: 9000 }], version);
const see = async (text) => expect(await screen.findByText(text)).toBeVisible();
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const planA = newSavedSearchSchema.parse({ name: 'Plan A', rank: 900, year: 2024 });

async function openAt(path, { prepare = (_phone) => undefined, ...options } = {}) {
  const phone = await signedInPhone({ content: twoCategories(), ...options });
  prepare(phone);
  return { ...phone, app: launch(phone.device, path) };
}

it('applies the category, also to a saved search that is reopened offline', async () => {
  const { server, device, account, app } = await openAt('rank-scope');
  await type('Rank', '5000');
  await tap('Estimate');
  await see('No colleges in previous data for this rank and filters');
  await tap('Edit search');
  await tap('SC', 'radio');
  await tap('Estimate');
  await see('1 match · 1 within · 0 near');
  await tap('Save search');
  await type('Name', ' As SC ');
  await tap('Save');
  await see('Saved as “As SC”');
  expect(account.searches.all()).toMatchObject([{ name: 'As SC', category: 'SC', rank: 5000 }]);

  app.unmount();
  server.failure = () => 'offline';
  launch(device, 'rank-scope/saved');
  await tap(/^As SC/);
  await see('All India · SC · Round 1');
  await see('Within previous closing rank');
  await see('Data may be out of date');
});

it('refuses whatever is not a rank, with the range, and reads a grouped one whole', async () => {
  await openAt('rank-scope');
  for (const text of ['', '0', '-5', '12.5', '1e3', '12abc', '300001']) {
    await type('Rank', text);
    await act(async () => fireEvent.press(screen.getByText('Estimate')));
    await see('Enter a whole number from 1 to 3,00,000');
    expect(screen.queryByLabelText('Save search')).toBeNull();
  }
  for (const [text, title] of [
    ['1', '1'],
    ['300000', '3,00,000'],
    ['1,20,000', '1,20,000'],
  ]) {
    await type('Rank', text);
    fireEvent.press(screen.getByText('Estimate'));
    await see(`Rank ${title}`);
    fireEvent.press(screen.getByLabelText('Back'));
  }
});

it('closes the keyboard on Back, then the course filter, and stays on the form', async () => {
  await openAt('rank-scope');
  await tap('All courses', 'switch');
  await tap('Paediatrics', 'checkbox');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  pressBack();
  expect(dismiss).toHaveBeenCalledTimes(1);
  await see('Done');
  pressBack();
  expect(screen.queryByText('Done')).toBeNull();
  expect(screen.getByRole('switch', { name: 'All courses' })).not.toBeChecked();
});

it('lifts the course filter’s options and buttons above the keyboard', async () => {
  await openAt('rank-scope');
  await tap('All courses', 'switch');
  const lifted = overlayInFront().findByType(KeyboardAvoidingView);
  expect(within(lifted).getByText('Paediatrics')).toBeVisible();
  expect(within(lifted).getByText('Done')).toBeVisible();
});

it('closes the keyboard on Back, then Save search, and stays on the results', async () => {
  await openAt('rank-scope/results?rank=900');
  await tap('Save search');
  await type('Name', 'Plan');
  const lifted = overlayInFront().findByType(KeyboardAvoidingView);
  expect(within(lifted).getByLabelText('Name')).toBeVisible();
  expect(within(lifted).getByText('Save')).toBeVisible();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plan');
  pressBack();
  expect(screen.queryByLabelText('Name')).toBeNull();
  await see('1 match · 1 within · 0 near');
});

it('keeps the name when it is too long, or when 50 searches are saved', async () => {
  const { account } = await openAt('rank-scope/results?rank=900');
  for (let n = 0; n < MAX_SAVED_SEARCHES; n++) account.searches.add(planA);
  await tap('Save search');
  await type('Name', 'x'.repeat(41));
  await tap('Save');
  await see('Use 1 to 40 characters');
  await type('Name', 'One more');
  await tap('Save');
  await see(/You have 50 saved searches/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('One more');
});

it('refuses a rename and a delete offline, and makes the rename once online', async () => {
  const { server, account } = await openAt('rank-scope/saved', {
    prepare: (phone) => phone.account.searches.add(planA),
  });
  await tap('Delete Plan A');
  server.failure = () => 'offline';
  await tap('Delete');
  await see(/can be changed only while you are online/);
  await tap('Cancel');
  await tap('Rename Plan A');
  await type('Name', 'Plan B');
  await tap('Save');
  await see(/can be changed only while you are online/);
  server.failure = () => null;
  await tap('Save');
  await see('Plan B');
  expect(account.searches.all()).toMatchObject([{ name: 'Plan B' }]);
});

it('offers a retry when the first download fails, and then shows the search', async () => {
  const { server } = await openAt('rank-scope/results?rank=900', {
    prepare: (phone) => (phone.server.failure = (call) => (call === 'cutoffs' ? 'timeout' : null)),
  });
  await see(/took too long/);
  server.failure = () => null;
  await tap('Try again');
  await see('1 match · 1 within · 0 near');
});

it('warns when the network goes, and shows new data on returning', async () => {
  const { server } = await openAt('rank-scope/results?rank=900');
  await see('1 match · 1 within · 0 near');
  server.failure = () => 'offline';
  await act(async () => {
    for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
      listener({ isConnected: false });
    }
  });
  await see('Data may be out of date');

  server.failure = () => null;
  Object.assign(server.content, contentWithRanks([{ closingRank: 850 }], 'v2'));
  await act(async () => returnToForeground());
  await see('1 match · 0 within · 1 near');
  await gone('Data may be out of date');
});

it('downloads nothing for a student with the assessment alone', async () => {
  const { server } = await openAt('rank-scope', { user: { entitlements: ['assessment'] } });
  await see('Not included in your enrollment');
  expect(server.calls).not.toContain('directory');
});

it('opens no college for a student without Colleges', async () => {
  await openAt('rank-scope/results?rank=900', { user: { entitlements: ['rankScope'] } });
  await see('Invented College C1');
  expect(screen.queryByRole('button', { name: /^Invented College C1/ })).toBeNull();
});

it('presets the form from its address, and says what it left out', async () => {
  await openAt('rank-scope?rank=7000&courses=MD-PAEDIATRICS&category=XX');
  await see('Left out of the form: There is no category “XX”');
  await see('MD Paediatrics');
  expect(screen.getByLabelText('Rank')).toHaveDisplayValue('7,000');
});

it('says so when the institute has loaded no closing ranks', async () => {
  await openAt('rank-scope', { content: contentWithRanks([]) });
  await see('No closing ranks yet');
});

it('names preset filters beside Estimate, since their fields can be out of sight', async () => {
  await openAt('rank-scope?managements=government');
  await see('Only Government');
});

it('sets a picker aside while another screen is in front', async () => {
  await openAt('rank-scope');
  await tap(/^States/);
  expect(overlayInFront()).not.toBeNull();
  await act(async () => {
    for (const [, follow] of jest.mocked(Linking.addEventListener).mock.calls.slice(-1)) {
      follow({ url: 'medicalcollegeguide://profile' });
    }
  });
  await see('Sign out');
  expect(overlayInFront()).toBeNull();
});

it('shows rows while they are counted, and no empty list beside the counts of another', async () => {
  const content = contentWithRanks([...'1234567'].map((digit) => ({ collegeId: `C${digit}` })));
  const { device } = await signedInPhone({ content });
  const db = await device.openDatabase('directory.db');
  const read = db.getFirstAsync;
  const waiting = [];
  db.getFirstAsync = (text, params) =>
    text.includes("'closingRanks'")
      ? new Promise((resolve) => waiting.push(resolve)).then(() => read(text, params))
      : read(text, params);
  async function count() {
    await waitFor(() => expect(waiting).toHaveLength(1));
    await act(async () => waiting.pop()());
  }

  launch(device, 'rank-scope/results?rank=900');
  await see('Invented College C7');
  expect(screen.getAllByTestId('match')).toHaveLength(7);
  await see('Counting…');
  await count();
  await see('7 matches · 7 within · 0 near');

  await tap('Search by college');
  await type('College or city', 'Nowhere');
  await gone('Invented College C1');
  expect(screen.queryByText(/^None of the matches/)).toBeNull();
  await count();
  await see('No match at “Nowhere”');
});
