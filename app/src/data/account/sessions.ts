import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { type Credentials, type User, userSchema } from '@mcg/core';

import type { Api, StudentApi } from '~/api/httpApi';
import { queueTables } from '~/data/assessment/queueTables';
import { openAttemptOf } from '~/data/assessment/records';
import type { ServerClock } from '~/data/assessment/serverClock';
import { type Sitting, openSitting } from '~/data/assessment/sitting';
import { type ChoiceStore, openChoices } from '~/data/choices/choiceStore';
import { editQueue } from '~/data/choices/editQueue';
import type { Database } from '~/data/storage/Database';
import { type KeyValueStore, parseStored } from '~/data/storage/KeyValueStore';
import { type Snapshots, createSnapshots } from '~/data/storage/snapshots';
import { signedOut, userConfirmed } from '~/redux/accountSlice';
import type { AppStore } from '~/redux/store';

import { guardSession } from './guardSession';

const USER_KEY = 'user';
const TOKEN_KEY = 'token';
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

/** What belongs to one student from sign-in to sign-out. */
export interface Student {
  id: string;
  api: StudentApi;
  snapshots: Snapshots;
  sitting: Sitting;
  choices: ChoiceStore;
  queries: QueryClient;
}

interface Dependencies {
  api: Api;
  clock: ServerClock;
  store: AppStore;
  settings: KeyValueStore;
  secrets: KeyValueStore;
  studentDb: Database;
  prepare: () => Promise<unknown>;
  openQueries: () => QueryClient;
}

/** Resumes the stored session, with no network. */
export async function loadSessions(dependencies: Dependencies) {
  const { api, clock, store, settings, secrets, studentDb, prepare, openQueries } = dependencies;
  let current: Student | null = null;

  async function end(notice: string | null): Promise<void> {
    current = null;
    store.dispatch(signedOut(notice));
    await Promise.all([secrets.removeItem(TOKEN_KEY), settings.removeItem(USER_KEY)]);
  }

  async function begin(user: User, token: string): Promise<void> {
    await prepare();
    const queries = openQueries();
    const isSignedIn = () => current?.api === studentApi;
    const studentApi: StudentApi = guardSession(api.withToken(token), {
      onRenewed(session) {
        if (!isSignedIn()) return;
        store.dispatch(userConfirmed(session.user));
        void settings.setItem(USER_KEY, JSON.stringify(session.user));
      },
      onEnded(reason) {
        if (!isSignedIn()) return;
        const inMidPart = openAttemptOf(sitting.read()) !== undefined;
        void end(inMidPart ? `${reason}\nYour part’s timer is still running.` : reason);
      },
    });
    const snapshots = createSnapshots(studentDb, user.id);
    const tables = queueTables(studentDb, user.id);
    const queue = editQueue(studentDb, user.id);
    const [sitting, choices] = await Promise.all([
      openSitting(studentApi, { tables, snapshots, clock, isSignedIn }),
      openChoices(studentApi, { queue, snapshots, isSignedIn }),
    ]);
    current = { id: user.id, api: studentApi, snapshots, sitting, choices, queries };
    store.dispatch(userConfirmed(user));
  }

  const storedUser = parseStored(userSchema, await settings.getItem(USER_KEY));
  // A token that cannot be decrypted must not bar sign-in. It stays, as the next launch may read it.
  const secret = await secrets.getItem(TOKEN_KEY).catch(() => undefined);
  const stored = parseStored(storedTokenSchema, secret);
  // The iOS keychain outlives the app, so a token without its user is an earlier install's.
  if (storedUser && stored?.userId === storedUser.id) await begin(storedUser, stored.token);
  else if (secret !== undefined) await end(null);

  return {
    current: () => current,
    async signIn(credentials: Credentials) {
      const { user, token } = await api.signIn(credentials);
      await secrets.setItem(TOKEN_KEY, JSON.stringify({ userId: user.id, token }));
      await settings.setItem(USER_KEY, JSON.stringify(user));
      await begin(user, token);
    },
    async signOut() {
      // With no connection the token cannot be revoked. It is erased here, and then expires.
      current?.api.signOut().catch(() => undefined);
      await end(null);
    },
  };
}
