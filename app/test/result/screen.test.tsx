import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { RefreshControl } from 'react-native';

import { resultDocument } from '~/screens/result/pdf/resultDocument';

import { launch, signedInPhone, tap } from '../support/launch';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...path) {
      this.uri = path.join('/');
    }
    async move({ uri }, options) {
      if (mockFiles.has(uri) && !options?.overwrite) throw new Error('Destination exists');
      mockFiles.set(uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  },
}));

const SHARE = 'Download PDF / Share';
const PDF_FAILED = 'The PDF could not be made or shared.';
const caveats = ['A reading check was missed.'];
const topThree = [
  { specialty: 'Paediatrics', reason: 'you prefer children.', courseNames: ['paediatrics'] },
  { specialty: 'ENT', reason: 'you prefer scopes.', courseNames: ['ENT'] },
  { specialty: 'Anatomy', reason: 'you prefer teaching.', courseNames: [] },
].map((leader) => ({ ...leader, line: `${leader.specialty}: ${leader.reason}` }));
const findings = {
  aim: 'Your aim is to teach. Start by exploring Paediatrics.',
  specialtyRanks: ['Paediatrics', 'ENT', 'Anatomy', 'Pathology'].map((specialty, index) => ({
    specialty,
    rank: index + 1,
    score: 81 - 5 * index,
  })),
  caveats,
  topThree,
  suggestions: [
    ...caveats,
    'These two scored close together.',
    ...topThree.map(({ line }) => line),
    'Talk to residents.',
    'This has not been validated.',
  ],
  readyAt: '2027-01-06T09:00:00.000Z',
};
const SENTENCES = [
  /Your aim is to teach/,
  /A reading check was missed/,
  /scored close together/,
  /you prefer children/i,
  /you prefer scopes/i,
  /you prefer teaching/i,
  /Talk to residents/,
  /has not been validated/,
  /not a percentage/,
];

async function submittedPhone(user = {}) {
  const phone = await signedInPhone({ user });
  const { attempts } = phone.account;
  for (const partId of ['P1', 'P2']) attempts.submit(attempts.start(partId).id);
  return phone;
}

async function openReadyResult(user = {}) {
  const phone = await submittedPhone(user);
  phone.account.attempts.score(findings);
  launch(phone.device, 'result');
  await screen.findByText(findings.aim);
  return phone;
}

async function printToCache({ html }) {
  mockFiles.set('file:///cache/Print/1.pdf', html);
  return { uri: 'file:///cache/Print/1.pdf' };
}

const isIdle = () => expect(screen.getByRole('button', { name: SHARE })).not.toBeBusy();

beforeEach(() => {
  mockFiles.clear();
  printToFileAsync.mockReset().mockImplementation(printToCache);
  shareAsync.mockReset().mockResolvedValue(undefined);
});

describe('the screen', () => {
  it('acceptance check 10: pending result', async () => {
    const { account, device, server } = await submittedPhone();
    launch(device, 'result');
    expect(await screen.findByText('Your result is being prepared')).toBeVisible();
    expect(screen.queryByRole('button', { name: SHARE })).toBeNull();

    account.attempts.score(findings);
    server.calls.length = 0;
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    // Asked at once, and so by the pull and not by the screen's own polling.
    expect(server.calls).toContain('result');
    expect(await screen.findByText(findings.aim)).toBeVisible();
    expect(screen.getByLabelText('Rank 4, Pathology, score 66')).toBeVisible();
  });

  it('says each thing once', async () => {
    await openReadyResult();
    for (const sentence of SENTENCES) expect(screen.getAllByText(sentence)).toHaveLength(1);
  });

  it('gives the reason for a failed result, whom to contact, and no PDF', async () => {
    const { account, device, server } = await submittedPhone();
    server.institute.contact = 'office@example.com';
    account.attempts.score({ state: 'failed', failureReason: 'You answered 3 of 140 questions.' });
    launch(device, 'result');
    expect(
      await screen.findByText('We could not prepare your result; contact the institute')
    ).toBeVisible();
    expect(screen.getByText('You answered 3 of 140 questions.')).toBeVisible();
    expect(await screen.findByText('office@example.com')).toBeVisible();
    expect(screen.queryByRole('button', { name: SHARE })).toBeNull();
  });

  it('offers a retry when the first load fails', async () => {
    const { account, device, server } = await submittedPhone();
    account.attempts.score(findings);
    server.failure = (call) => (call === 'result' ? 'timeout' : null);
    launch(device, 'result');
    expect(await screen.findByText(/took too long/)).toBeVisible();
    server.failure = () => null;
    await tap('Try again');
    expect(await screen.findByText(findings.aim)).toBeVisible();
  });

  it('links to Rank Scope only for a specialty that has courses', async () => {
    await openReadyResult();
    expect(await screen.findAllByRole('button', { name: /^Find seats/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Find seats.*Paediatrics/ })).toBeVisible();
    expect(screen.getAllByText(/no course in this specialty/)).toHaveLength(2);
  });
});

describe('the PDF', () => {
  it('acceptance check 11: PDF export', async () => {
    await openReadyResult({ name: 'Sample Student' });
    await tap(SHARE);
    const uri = 'file:///cache/Specialty-result-Sample-Student.pdf';
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
      })
    );
    const text = mockFiles.get(uri).replace(/\s*(<[^>]+>\s*)+/g, ' ');
    expect(text).toContain('Sample Student 6 Jan 2027');
    expect(text).toContain('1 Paediatrics 81 2 ENT 76 3 Anatomy 71 4 Pathology 66');
    for (const sentence of SENTENCES) expect(text.split(sentence)).toHaveLength(2);
    await waitFor(isIdle);
  });

  it('makes one PDF and opens one sheet for quick taps, and the next tap works', async () => {
    let dismiss;
    shareAsync.mockImplementationOnce(() => new Promise((resolve) => (dismiss = resolve)));
    await openReadyResult();
    const button = screen.getByRole('button', { name: SHARE });
    act(() => [1, 2, 3].forEach(() => fireEvent.press(button)));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    await tap(SHARE);
    await act(async () => dismiss());
    await waitFor(isIdle);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    expect(shareAsync).toHaveBeenCalledTimes(1);

    await tap(SHARE);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
    await waitFor(isIdle);
  });

  it('ends a stuck print in an error with retry, and ignores it if it ends later', async () => {
    let finishLate;
    printToFileAsync.mockImplementationOnce(
      (options) => new Promise((resolve) => (finishLate = () => resolve(printToCache(options))))
    );
    await openReadyResult();
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await tap(SHARE);
    await waitFor(() => expect(screen.getByRole('button', { name: SHARE })).toBeBusy());
    const limit = timers.mock.calls.findIndex(([, delay]) => delay === 20_000);
    clearTimeout(timers.mock.results[limit].value);
    timers.mock.calls[limit][0]();
    timers.mockRestore();
    expect(await screen.findByText(PDF_FAILED)).toBeVisible();

    await act(async () => finishLate());
    expect(shareAsync).not.toHaveBeenCalled();
    await tap('Try again');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    await waitFor(isIdle);
    expect(screen.queryByText(PDF_FAILED)).not.toBeOnTheScreen();
  });

  it('shows a share sheet that fails to open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await openReadyResult();
    await tap(SHARE);
    expect(await screen.findByText(PDF_FAILED)).toBeVisible();
  });

  it('keeps markup in any field as text', () => {
    const markup = '<img src=x>';
    const { html } = resultDocument(
      { name: markup, enrollmentId: markup },
      {
        aim: markup,
        caveats: [markup],
        topThree: [{ specialty: markup, reason: markup, line: 'line', courseNames: [] }],
        specialtyRanks: [{ specialty: markup, rank: 1, score: 50 }],
        suggestions: [markup, `${markup} note`, 'line', `${markup} advice`],
      }
    );
    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(9);
  });

  it.each([
    ["Dr. O'Neil & Co", 'Specialty-result-Dr-ONeil-Co'],
    ['डॉ. उदाहरण', 'Specialty-result-डॉ-उदाहरण'],
    ['../a/b: 100%?', 'Specialty-result-a-b-100'],
    ['***', 'Specialty-result'],
    ['अ'.repeat(200), `Specialty-result-${'अ'.repeat(50)}`],
  ])('has a safe file name (%#)', (name, fileName) => {
    expect(resultDocument({ name, enrollmentId: '1' }, findings).fileName).toBe(fileName);
  });
});
