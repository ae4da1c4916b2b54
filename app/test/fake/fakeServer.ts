import {
  type Assessment,
  DEFAULT_NOTICES_URL,
  type Directory,
  ENTITLEMENTS,
  type Entitlement,
  type Institute,
  type PackedCutoffs,
  type Session,
  type User,
  emailSchema,
} from '@mcg/core';

import { ApiError, type FailureCode } from '~/api/ApiError';
import type { Api, ServerTimeListener, StudentApi } from '~/api/httpApi';

import { createFakeAttempts } from './fakeAttempts';
import { createFakeChoices } from './fakeChoices';
import { createFakeSearches } from './fakeSearches';

const TOKEN_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

type CallName = Exclude<keyof Api, 'withToken'> | keyof StudentApi;

export interface FakeContent {
  assessment: Assessment;
  directory: Directory;
  cutoffs: PackedCutoffs[];
}

/** The whole API in memory, for tests. Contract tests hold it to the real server's behaviour. */
export function createFakeServer(content: FakeContent) {
  let clockAhead = 0;
  const now = () => Date.now() + clockAhead;

  const createAccount = (user: User) => ({
    user,
    password: `password of ${user.id}`,
    resetCode: null as string | null,
    usedCode: null as string | null,
    attempts: createFakeAttempts(user.id, content.assessment, now),
    searches: createFakeSearches(user.id, now),
    choices: createFakeChoices(),
  });
  type Account = ReturnType<typeof createAccount>;
  const accounts: Account[] = [];
  const tokens = new Map<string, { account: Account; expiresAt: number }>();
  let tokensIssued = 0;

  const server = {
    content,
    institute: { name: null, contact: null, noticesUrl: DEFAULT_NOTICES_URL } as Institute,
    clock: { now, advance: (ms: number) => void (clockAhead += ms) },
    /** Every call so far, in order. */
    calls: [] as CallName[],
    delayMs: 0,
    /** Says which calls fail, and how, before they reach the server. */
    failure: (() => null) as (call: CallName) => FailureCode | null,
    addStudent(fields: Partial<User> = {}): Account {
      const id = `student${accounts.length + 1}`;
      const defaults = { id, email: `${id}@example.com`, name: 'Sample Student', enrollmentId: id };
      const account = createAccount({
        ...defaults,
        entitlements: [...ENTITLEMENTS],
        active: true,
        ...fields,
      });
      accounts.push(account);
      return account;
    },
    connect,
  };

  function renew(token: string, account: Account): Session {
    const expiresAt = now() + TOKEN_LIFE_MS;
    tokens.set(token, { account, expiresAt });
    const iso = (time: number) => new Date(time).toISOString();
    return { token, user: account.user, expiresAt: iso(expiresAt), serverTime: iso(now()) };
  }

  const byEmail = (email: string) =>
    accounts.find(({ user }) => user.email === emailSchema.parse(email));

  function authorize(token: string, ...anyOf: Entitlement[]): Account {
    const grant = tokens.get(token);
    if (!grant || grant.expiresAt <= now()) throw new ApiError('unauthenticated');
    const { active, entitlements } = grant.account.user;
    if (!active) throw new ApiError('account_disabled');
    if (anyOf.length > 0 && !anyOf.some((feature) => entitlements.includes(feature))) {
      throw new ApiError('not_entitled');
    }
    return grant.account;
  }

  function connect(onServerTime: ServerTimeListener): Api {
    const call =
      <Args extends unknown[], Reply>(
        name: CallName,
        handle: (...args: Args) => Reply,
        timed = false
      ) =>
      async (...args: Args): Promise<Reply> => {
        const sentAt = Date.now();
        server.calls.push(name);
        if (server.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, server.delayMs));
        const failure = server.failure(name);
        if (failure) throw new ApiError(failure);
        // A copy, as the network would make.
        const reply = structuredClone(handle(...args));
        if (timed) onServerTime(now(), sentAt);
        return reply;
      };

    function withToken(token: string): StudentApi {
      const searches = () => authorize(token, 'rankScope').searches;
      const attempts = () => authorize(token, 'assessment').attempts;
      return {
        refresh: call('refresh', () => renew(token, authorize(token)), true),
        signOut: call('signOut', () => {
          authorize(token);
          tokens.delete(token);
        }),
        directory: call('directory', (knownEtag) => {
          authorize(token, 'colleges', 'rankScope');
          const etag = JSON.stringify([content.directory.updatedAt, content.directory.years]);
          return etag === knownEtag ? null : { etag, directory: content.directory };
        }),
        cutoffs: call('cutoffs', (year) => {
          authorize(token, 'colleges', 'rankScope');
          const cutoffs = content.cutoffs.find((packed) => packed.year === year);
          if (!cutoffs) throw new ApiError('not_found');
          return cutoffs;
        }),
        savedSearches: call('savedSearches', () => searches().all()),
        saveSearch: call('saveSearch', (search) => searches().add(search)),
        renameSearch: call('renameSearch', (id, name) => searches().rename(id, name)),
        deleteSearch: call('deleteSearch', (id) => searches().remove(id)),
        editChoices: call('editChoices', (request) =>
          authorize(token, 'rankScope').choices.edit(request)
        ),
        assessment: call('assessment', () => {
          authorize(token, 'assessment');
          return content.assessment;
        }),
        attempts: call('attempts', () => attempts().all(), true),
        attemptStatus: call('attemptStatus', (id) => attempts().status(id), true),
        startPart: call('startPart', (...args) => attempts().start(...args), true),
        saveAnswer: call('saveAnswer', (answer) => attempts().save(answer), true),
        submitAttempt: call('submitAttempt', (...args) => attempts().submit(...args), true),
        result: call('result', () => attempts().result()),
      };
    }

    return {
      withToken,
      institute: call('institute', () => server.institute),
      signIn: call(
        'signIn',
        ({ email, password }) => {
          const account = byEmail(email);
          if (account?.password !== password) throw new ApiError('wrong_credentials');
          if (!account.user.active) throw new ApiError('account_disabled');
          return renew(`token${++tokensIssued}`, account);
        },
        true
      ),
      resetPassword: call('resetPassword', ({ email, code, password }) => {
        const account = byEmail(email);
        // The reply to a reset can be lost, and the student then sends it again.
        if (account?.usedCode === code && account.password === password) return;
        if (account?.resetCode !== code) throw new ApiError('invalid_code');
        Object.assign(account, { password, resetCode: null, usedCode: code });
        for (const [token, grant] of tokens) if (grant.account === account) tokens.delete(token);
      }),
    };
  }

  return server;
}
