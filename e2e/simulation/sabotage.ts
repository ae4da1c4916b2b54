import { ApiError, failedWith } from '~/api/ApiError';
import type { StudentApi } from '~/api/httpApi';
import type { Database } from '~/data/storage/Database';

import type { Sabotage } from './handset';

const inApi =
  (change: (api: StudentApi) => Partial<StudentApi>): Sabotage =>
  (device) => ({
    ...device,
    connect(onServerTime) {
      const api = device.connect(onServerTime);
      const withToken = (token: string) => ({
        ...api.withToken(token),
        ...change(api.withToken(token)),
      });
      return { ...api, withToken };
    },
  });

const inDatabase =
  (change: (db: Database) => Partial<Database>): Sabotage =>
  (device) => ({
    ...device,
    async openDatabase(name) {
      const db = await device.openDatabase(name);
      return { ...db, ...change(db) };
    },
  });

const onFailedSave = (react: (error: unknown) => void) =>
  inApi((api) => ({ saveAnswer: (answer) => api.saveAnswer(answer).catch(react) }));

/** The real queue, made to behave as a faulty one would. */
export const BROKEN_QUEUES: Record<string, Sabotage> = {
  'lives only in memory': inDatabase((db) => ({
    getAllAsync: async (sql, params) =>
      sql.includes('queued_answers') ? [] : db.getAllAsync(sql, params),
  })),
  'forgets what the server acknowledged': inDatabase((db) => ({
    runAsync: (sql, params) =>
      db.runAsync(
        sql,
        params.map((value) =>
          typeof value === 'string' ? value.replace(/"answers":\[.*?\]/g, '"answers":[]') : value
        )
      ),
  })),
  'calls a failed write saved': inDatabase((db) => ({
    runAsync: (sql, params) =>
      db.runAsync(sql, params).catch(() => ({ changes: 1, lastInsertRowId: -1 })),
  })),
  'takes a timeout for success': onFailedSave((error) => {
    if (!failedWith(error, 'timeout')) throw error;
  }),
  'drops a row on a 401': onFailedSave((error) => {
    if (!failedWith(error, 'unauthenticated')) throw error;
  }),
  'believes a proxy’s refusal': onFailedSave((error) => {
    throw failedWith(error, 'bad_reply') ? new ApiError('not_found') : error;
  }),
  'takes a lost Start for a begun part': inApi((api) => ({
    startPart: (partId) => api.startPart(partId),
  })),
  'asks for a new timer for a part that it has shown': inApi((api) => ({
    startPart: (partId) => api.startPart(partId, { key: 'same', number: Date.now() % 2 ** 30 }),
  })),
  'lets an old submit close a reopened part': inApi((api) => ({
    submitAttempt: (attemptId) => api.submitAttempt(attemptId),
  })),
  'dates an answer when it sends it': inApi((api) => ({
    saveAnswer: (answer) => api.saveAnswer({ ...answer, savedAt: new Date().toISOString() }),
  })),
};
