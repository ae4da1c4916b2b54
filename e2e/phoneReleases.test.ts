import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { savedSearchListSchema } from '@mcg/core';

import { progressOf } from '~/data/assessment/progress';
import { openServices } from '~/data/services';
import { candidateOf } from '~/redux/settingsSlice';

import { readEstimate } from '../app/test/support/estimate';
import { memoryStore, nodeDatabase } from '../app/test/support/nodeDevice';
import { makeScratchDir } from '../server/test/support/machine';

const folder = join(import.meta.dirname, 'fixtures');
const releases = readdirSync(folder).filter((name) => name.endsWith('.json.br'));

it.each(releases)('a phone that stored its data as in %s opens it whole', async (release) => {
  const { files, settings, secrets, expected } = JSON.parse(
    String(brotliDecompressSync(readFileSync(join(folder, release))))
  );
  const disk = makeScratchDir('phone');
  onTestFinished(() => rmSync(disk, { recursive: true }));
  for (const [name, bytes] of Object.entries(files))
    writeFileSync(join(disk, name), bytes, 'base64');
  const sent = [];
  const unanswered = new Promise(() => undefined);
  const api = {
    saveAnswer: async (answer) => void sent.push(answer),
    submitAttempt: (attemptId) => (sent.push({ submitted: attemptId }), unanswered),
  };

  const { sessions, store, directoryDb } = await openServices({
    connect: () => ({ withToken: () => api }),
    openDatabase: async (name) => nodeDatabase(join(disk, name)),
    settings: memoryStore(settings),
    secrets: memoryStore(secrets),
  });

  const { id, sitting, snapshots, choices } = sessions.current();
  expect(store.getState().account.user.email).toBe(expected.email);
  expect(candidateOf(store.getState(), id)).toMatchObject({
    rank: 12_000,
    category: 'OBC',
    pwd: true,
  });
  const { items: searches } = await snapshots.read('savedSearches', savedSearchListSchema);
  expect(searches).toMatchObject([expected.search]);
  expect(choices.read().choices).toEqual(expected.choices ?? []);
  const estimate = await readEstimate(directoryDb, searches[0], {
    show: 'all',
    after: null,
    limit: 5,
  });
  expect(estimate.rows).toHaveLength(5);
  expect(estimate).toMatchObject(expected.estimate);
  expect(progressOf(sitting.read())[0]).toMatchObject({ phase: 'submitting', unsent: 3 });

  onTestFinished(sitting.run());
  await expect
    .poll(() => sent)
    .toMatchObject([...expected.answers, { submitted: expected.answers[0].attemptId }]);
});
