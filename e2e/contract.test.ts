import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { MAX_SAVED_SEARCHES, newSavedSearchSchema, resultSchema } from '@mcg/core';

import { type Backend, fakeBackend, realBackend } from './support/backends';

const DAY_MS = 24 * 60 * 60 * 1000;
const search = newSavedSearchSchema.parse({
  name: 'Plan A',
  rank: 5000,
  year: 2024,
  category: 'SC',
  pwd: true,
});
const refusal = (code) => ({ name: 'ApiError', code });

describe.each([
  ['the real client and server', realBackend],
  ['the fake', fakeBackend],
])('%s', (_, start) => {
  let backend: Backend;
  beforeEach(async () => {
    backend = await start();
  });
  afterEach(() => backend.close());

  async function signIn(details = {}) {
    const student = await backend.addStudent(details);
    const { token } = await backend.api.signIn(student);
    return { ...backend.api.withToken(token), student };
  }

  async function startPartOne() {
    const api = await signIn();
    const [question] = (await api.assessment()).parts[0].questions;
    const attempt = await api.startPart('P1');
    const pick = (option, savedAt = backend.clock.now(), changes = {}) =>
      api.saveAnswer({
        attemptId: attempt.id,
        questionId: question.id,
        optionKey: question.options[option].key,
        savedAt: new Date(savedAt).toISOString(),
        ...changes,
      });
    const picked = async () =>
      (await api.attempts())[0].answers.map(({ optionKey }) =>
        question.options.findIndex(({ key }) => key === optionKey)
      );
    return { api, attempt, pick, picked };
  }

  it('signs in by an address in any case, and tells the time', async () => {
    const { email, password } = await backend.addStudent({ entitlements: ['colleges'] });
    backend.clock.advance(DAY_MS);
    const session = await backend.api.signIn({ email: ` ${email.toUpperCase()} `, password });
    expect(session.user).toMatchObject({ email, entitlements: ['colleges'], active: true });
    expect(Date.parse(session.expiresAt) - Date.parse(session.serverTime)).toBeCloseTo(
      30 * DAY_MS,
      -4
    );
    expect(backend.heardTimes).toHaveLength(1);
    expect(backend.heardTimes[0]).toBeCloseTo(Date.parse(session.serverTime), -4);
  });

  it('says "Account disabled" only to the right password', async () => {
    const student = await backend.addStudent({ active: false });
    const wrong = { code: 'wrong_credentials', message: 'Wrong e-mail or password' };
    await expect(backend.api.signIn({ ...student, password: 'wrong' })).rejects.toMatchObject(
      wrong
    );
    await expect(
      backend.api.signIn({ ...student, email: 'nobody@example.com' })
    ).rejects.toMatchObject(wrong);
    await expect(backend.api.signIn(student)).rejects.toMatchObject({
      code: 'account_disabled',
      message: 'Account disabled',
    });
  });

  it('keeps a token alive by refreshing it, until it lapses or is signed out', async () => {
    const [kept, lapsed] = [await signIn(), await signIn()];
    backend.clock.advance(20 * DAY_MS);
    await kept.refresh();
    backend.clock.advance(20 * DAY_MS);
    expect(await kept.savedSearches()).toEqual([]);
    await expect(lapsed.refresh()).rejects.toMatchObject(refusal('unauthenticated'));
    await kept.signOut();
    await expect(kept.savedSearches()).rejects.toMatchObject(refusal('unauthenticated'));
  });

  it('takes a password code once, and ends the earlier sessions', async () => {
    const api = await signIn();
    const reset = {
      email: api.student.email,
      code: await backend.issueCode(api.student),
      password: 'a new password',
    };
    await expect(backend.api.resetPassword({ ...reset, code: 'WRONG' })).rejects.toMatchObject(
      refusal('invalid_code')
    );
    await backend.api.resetPassword(reset);
    // The reply may have been lost.
    await backend.api.resetPassword(reset);
    await expect(
      backend.api.resetPassword({ ...reset, password: 'another password' })
    ).rejects.toMatchObject(refusal('invalid_code'));
    await expect(api.refresh()).rejects.toMatchObject(refusal('unauthenticated'));
    expect((await backend.api.signIn(reset)).user.email).toBe(reset.email);
  });

  it('gives each feature only to those entitled to it', async () => {
    const [colleges, assessment] = [
      await signIn({ entitlements: ['colleges'] }),
      await signIn({ entitlements: ['assessment'] }),
    ];
    const locked = { code: 'not_entitled', message: 'Not included in your enrollment' };
    for (const call of [
      colleges.savedSearches,
      colleges.assessment,
      colleges.attempts,
      colleges.result,
    ]) {
      await expect(call()).rejects.toMatchObject(locked);
    }
    await expect(assessment.directory(null)).rejects.toMatchObject(locked);
    await expect(assessment.cutoffs(2024)).rejects.toMatchObject(locked);
  });

  it('sends the directory once, and the cutoffs of its years', async () => {
    const api = await signIn({ entitlements: ['rankScope'] });
    const { etag, directory } = await api.directory(null);
    const { updatedAt: _updatedAt, years, ...listed } = backend.content.directory;
    expect(directory).toMatchObject({ ...listed, years: years.map(({ year }) => ({ year })) });
    expect(await api.directory(etag)).toBeNull();
    expect(await api.cutoffs(2024)).toMatchObject({
      ...directory.years[0],
      seats: backend.content.cutoffs[0].seats,
    });
    await expect(api.cutoffs(2001)).rejects.toMatchObject(refusal('not_found'));
  });

  it('keeps saved searches for their owner alone, newest first', async () => {
    const [owner, other] = [await signIn(), await signIn()];
    const first = await owner.saveSearch(search);
    expect(first).toMatchObject(search);
    backend.clock.advance(1000);
    const second = await owner.saveSearch({ ...search, name: 'Plan B' });
    const renamed = await owner.renameSearch(first.id, ' Plan C ');
    expect(renamed).toEqual({ ...first, name: 'Plan C' });
    expect(await other.savedSearches()).toEqual([]);
    await expect(other.deleteSearch(first.id)).rejects.toMatchObject(refusal('not_found'));
    expect(await owner.savedSearches()).toEqual([second, renamed]);
    await owner.deleteSearch(second.id);
    expect(await owner.savedSearches()).toEqual([renamed]);
  });

  it('refuses a malformed search with its cause, and one search too many', async () => {
    const api = await signIn();
    await expect(api.saveSearch({ ...search, rank: 0 })).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('1 to 3,00,000'),
    });
    for (let count = 0; count < MAX_SAVED_SEARCHES; count++) await api.saveSearch(search);
    await expect(api.saveSearch(search)).rejects.toMatchObject(refusal('limit_reached'));
  });

  it('starts a part once, and Part 2 only after Part 1', async () => {
    const { api, attempt } = await startPartOne();
    const { parts, questionSetId } = await api.assessment();
    expect(attempt).toMatchObject({
      state: 'in_progress',
      questionSetId,
      answers: [],
      submittedAt: null,
    });
    expect(Date.parse(attempt.endsAt) - Date.parse(attempt.startedAt)).toBe(
      parts[0].durationSec * 1000
    );
    backend.clock.advance(1000);
    expect(await api.startPart('P1')).toEqual(attempt);
    await expect(api.startPart('P2')).rejects.toMatchObject(refusal('part_locked'));
  });

  it('sets a new timer for a later try of a Start, until another phone has started', async () => {
    const api = await signIn();
    const lost = await api.startPart('P1', { key: 'phone', number: 1 });
    backend.clock.advance(DAY_MS);
    const seen = await api.startPart('P1', { key: 'phone', number: 2 });
    expect(seen).toMatchObject({ id: lost.id, state: 'in_progress', startKey: 'phone' });
    await api.startPart('P1');
    backend.clock.advance(1000);
    const later = await api.startPart('P1', { key: 'phone', number: 3 });
    expect(later).toEqual({ ...seen, startKey: null });
  });

  it('reopens a part when the clock returns or staff ask, and ignores an older submit', async () => {
    const { api, attempt } = await startPartOne();
    const state = async () => (await api.attemptStatus(attempt.id)).state;
    backend.clock.advance(DAY_MS);
    expect(await state()).toBe('submitted');
    backend.clock.advance(-DAY_MS);
    expect(await state()).toBe('in_progress');

    await api.submitAttempt(attempt.id, 0);
    await backend.reopen(api.student, 'P1', 60_000);
    const reopened = await api.submitAttempt(attempt.id, 0);
    expect(reopened).toMatchObject({ state: 'in_progress', timesReopened: 1 });
    expect((await api.attemptStatus(attempt.id)).endsAt).toBe(reopened.endsAt);
    expect((await api.submitAttempt(attempt.id, 1)).state).toBe('submitted');
  });

  it('keeps the latest pick, whatever the order of arrival', async () => {
    const { pick, picked } = await startPartOne();
    backend.clock.advance(5000);
    await pick(2);
    await pick(0, backend.clock.now() - 3000);
    expect(await picked()).toEqual([2]);
  });

  it('refuses an answer to an attempt, question or option that is not there', async () => {
    const { pick, picked } = await startPartOne();
    await expect(pick(0, undefined, { attemptId: 'none' })).rejects.toMatchObject(
      refusal('not_found')
    );
    await expect(pick(0, undefined, { questionId: 'none' })).rejects.toMatchObject(
      refusal('not_found')
    );
    await expect(pick(0, undefined, { optionKey: 'none' })).rejects.toMatchObject(
      refusal('invalid_request')
    );
    expect(await picked()).toEqual([]);
  });

  it('closes a part at its end, and still counts what was picked in time', async () => {
    const { api, attempt, pick, picked } = await startPartOne();
    backend.clock.advance(DAY_MS);
    expect((await api.attempts())[0]).toMatchObject({
      state: 'submitted',
      submittedAt: attempt.endsAt,
    });
    await pick(1, Date.parse(attempt.endsAt));
    expect(await api.attemptStatus(attempt.id)).toMatchObject({
      state: 'submitted',
      submittedAt: attempt.endsAt,
      answeredCount: 1,
    });
    await expect((await signIn()).attemptStatus(attempt.id)).rejects.toMatchObject(
      refusal('not_found')
    );
    await expect(pick(2, Date.parse(attempt.endsAt) + 1)).rejects.toMatchObject(
      refusal('answer_too_late')
    );
    expect(await picked()).toEqual([1]);
  });

  it('submits once, and has a pending result after Part 2', async () => {
    const { api, attempt, pick } = await startPartOne();
    const submitted = await api.submitAttempt(attempt.id);
    backend.clock.advance(1000);
    expect(await api.submitAttempt(attempt.id)).toEqual(submitted);
    await expect(pick(0)).rejects.toMatchObject(refusal('answer_too_late'));
    const partTwo = await api.startPart('P2');
    expect(await api.result()).toBeNull();
    await api.submitAttempt(partTwo.id);
    expect(resultSchema.parse(await api.result())).toMatchObject({
      state: 'pending',
      readyAt: null,
    });
  });
});
