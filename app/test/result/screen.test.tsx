import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { RefreshControl } from 'react-native';

import { resultDocument } from '~/screens/result/pdf/resultDocument';

import { launch, signedInPhone, tap, type } from '../support/launch';
import { contentWithRanks } from '../support/ranks';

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
const names = ['Paediatrics', 'ENT', 'Anatomy', 'Pathology'];
const careerIn = (name) => ({
  residency: `Residency in ${name}.`,
  degrees: ['MD', 'DNB'],
  routes: [`DM after ${name}`],
  practice: [],
  goalNote: { text: `Teaching ${name}.`, conflict: name === 'ENT' },
});
const findings = {
  aim: 'Your aim is to teach. Start by exploring Paediatrics.',
  specialtyRanks: names.map((specialty, index) => ({
    specialty,
    rank: index + 1,
    score: 81 - 5 * index,
  })),
  caveats: ['A reading check was missed.'],
  suggestions: ['A reading check was missed.', 'Paediatrics: you prefer children.'],
  explanation: {
    goal: 'academic',
    closeCall: 'These two scored close together.',
    preferences: [
      { label: 'Operating', mean: null },
      { label: 'Children', mean: 4.6 },
    ],
    reasons: [
      ['You prefer children.', 'You prefer nights.'],
      ['You prefer scopes.'],
      ['You prefer teaching.'],
      [],
    ],
    advice: ['Talk to residents.', 'This has not been validated.'],
  },
  guides: names.map((specialty) => ({ specialty, courseNames: [], career: careerIn(specialty) })),
  readyAt: new Date(2027, 0, 6, 12).toISOString(),
};
const SENTENCES = [
  /Your aim is to teach/,
  /A reading check was missed/,
  /scored close together/,
  /you prefer children/i,
  /you prefer nights/i,
  /you prefer scopes/i,
  /you prefer teaching/i,
  /Residency in Paediatrics/,
  /DM after Paediatrics/,
  /Conflicts with your aim/,
  /Teaching Anatomy/,
  /model-written/,
  /Not answered/,
  /Talk to residents/,
  /has not been validated/,
  /not a percentage/,
];

async function submittedPhone(options = {}) {
  const phone = await signedInPhone(options);
  const { attempts } = phone.account;
  for (const partId of ['P1', 'P2']) attempts.submit(attempts.start(partId).id);
  return phone;
}

async function openReadyResult(options = {}) {
  const phone = await submittedPhone(options);
  phone.account.attempts.score(findings);
  launch(phone.device, 'result');
  await screen.findByText(findings.aim);
  return phone;
}

async function printToCache({ html }) {
  mockFiles.set('file:///cache/Print/1.pdf', html);
  return { uri: 'file:///cache/Print/1.pdf' };
}

const printedText = () => [...mockFiles.values()].join().replace(/\s*(<[^>]+>\s*)+/g, ' ');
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
    expect(screen.getByLabelText(/Children: 4.6 of 5. Operating: not answered/)).toBeVisible();
    expect(screen.queryByText('DM after ENT')).toBeNull();
    await tap(/Fit no\. 2/);
    expect(screen.getByText('DM after ENT')).toBeVisible();
  });

  it('gives the reason for a failed result, whom to contact, and no PDF', async () => {
    const { account, device, server } = await submittedPhone();
    server.institute.contact = 'office@example.com';
    account.attempts.score({ state: 'failed', failureReason: 'You answered 3 of 142 questions.' });
    launch(device, 'result');
    expect(
      await screen.findByText('We could not prepare your result; contact the institute')
    ).toBeVisible();
    expect(screen.getByText('You answered 3 of 142 questions.')).toBeVisible();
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

  it('asks for a rank, then links each specialty that has courses to its rows', async () => {
    await openReadyResult();
    await type('Rank', '0');
    await tap('Show seats');
    expect(await screen.findByText(/^Enter a whole number/)).toBeVisible();
    await type('Rank', '1,000');
    await tap('Show seats');
    expect(await screen.findByText(/^An estimate, not a prediction/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(ENT|Anatomy|Pathology).*within/ })).toBeNull();
    expect(screen.getAllByText(/no such course/)).toHaveLength(5);

    await tap(SHARE);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(printedText()).toMatch(
      /Rank 1,000 · General .+ Paediatrics 1 within your rank An estimate, not a prediction/
    );
    expect(printedText()).toContain(
      'Anatomy 71 0 within your rank no such course in the college data'
    );
    await waitFor(isIdle);
    await tap('Paediatrics, score 81: 1 within your rank');
    expect(await screen.findByText('1 match · 1 within · 0 near')).toBeVisible();
  });

  it('counts NRI and minority seats as paid, like the other seats of deemed universities', async () => {
    const quotas = ['NRI', 'Jain Minority', 'Muslim Minority'];
    const content = contentWithRanks(quotas.map((quota) => ({ quota })));
    const { account, device } = await submittedPhone({ content });
    account.attempts.score(findings);
    const candidates = { [account.user.id]: { rank: 1000, quotas } };
    await device.settings.setItem('settings', JSON.stringify({ candidates }));
    launch(device, 'result');
    expect(await screen.findByText('Only in paid (Deemed) seats')).toBeVisible();
    expect(screen.getByLabelText('Paediatrics: 3 within your rank, paid seats only')).toBeVisible();
  });

  it('says which counts lack a round, there and in the PDF', async () => {
    const content = contentWithRanks(
      ['A', 'B', 'C'].flatMap((collegeId) => [
        ...[1, 2, 3].map((round) => ({ collegeId, round })),
        { collegeId, courseCode: 'MD-PATHOLOGY', round: 3 },
      ])
    );
    await openReadyResult({ content });
    await type('Rank', '1000');
    await tap('Show seats');
    const link = (name) => screen.findByRole('button', { name });
    expect(await link('Paediatrics, score 81: 3 within your rank')).toBeVisible();
    expect(
      await link('Pathology, score 66: 3 within your rank, some rounds not on record')
    ).toHaveTextContent(/3 within your rank · some rounds not on record/);

    await tap(SHARE);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(printedText()).toContain('Pathology 66 3 within your rank some rounds not on record');
    await waitFor(isIdle);
  });
});

describe('the PDF', () => {
  it('acceptance check 11: PDF export', async () => {
    await openReadyResult({ user: { name: 'Sample Student' } });
    await tap(SHARE);
    const uri = 'file:///cache/Specialty-result-Sample-Student.pdf';
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
      })
    );
    expect([...mockFiles.keys()]).toEqual([uri]);
    const text = printedText();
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
    const button = screen.getByRole('button', { name: SHARE });
    // Testing Library takes a spied `setTimeout` for fake timers, so nothing waits while it is one.
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await act(async () => fireEvent.press(button));
    const limit = timers.mock.calls.findIndex(([, delay]) => delay === 20_000);
    const [timeOut] = timers.mock.calls[limit];
    clearTimeout(timers.mock.results[limit].value);
    timers.mockRestore();
    await waitFor(() => expect(screen.getByRole('button', { name: SHARE })).toBeBusy());
    timeOut();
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
    const marked = JSON.parse(JSON.stringify(findings), (key, value) =>
      typeof value === 'string' && key !== 'readyAt' ? `${markup}${value}` : value
    );
    const seats = new Map([[`${markup}Pathology`, { within: 1, paid: 0, search: null }]]);
    const reach = { candidate: markup, coverage: markup, sample: false, seats };
    const { html } = resultDocument({ name: markup, enrollmentId: markup }, marked, reach);
    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x&gt;/g).length).toBeGreaterThan(40);
  });

  it('shows every sentence of a result of release 1.0.0 once', () => {
    const old = { ...findings, explanation: undefined, guides: undefined };
    const { html } = resultDocument({ name: 'A', enrollmentId: '1' }, old);
    for (const text of [old.aim, ...old.suggestions]) expect(html.split(text)).toHaveLength(2);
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
