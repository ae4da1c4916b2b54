import { readFileSync, writeFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { builtInQuestionSet } from '../../src/assessment/content';
import {
  loadQuestionSet,
  newestQuestionSetId,
  storeQuestionSet,
} from '../../src/assessment/questionSets';
import { sqliteFile } from '../../src/database/sqlite';
import { clientOf, signedIn, startServer } from '../api/client';
import { createLocation } from '../support/location';

test('a database of 1.0.0 gets the new questions for new attempts, and keeps all else', async () => {
  const { dataDir, remove } = await createLocation('sqlite');
  onTestFinished(remove);
  const fixture = readFileSync(new URL('../fixtures/1.0.0.db.br', import.meta.url));
  writeFileSync(sqliteFile(dataDir), brotliDecompressSync(fixture));
  const server = await startServer({ dataDir });
  const { db } = server;
  const stored = await db.selectFrom('results').selectAll().executeTakeFirstOrThrow();
  const old = await db
    .selectFrom('questionSets')
    .selectAll()
    .orderBy('position')
    .executeTakeFirst();
  const graduate = clientOf(server, await server.issueToken(stored.studentId));
  const questionsOf = async (student) =>
    JSON.stringify((await student.get('/assessment/parts')).body);

  expect(await questionsOf(await signedIn(server))).toContain('OT list');
  expect((await loadQuestionSet(db, await newestQuestionSetId(db))).set).toEqual(
    builtInQuestionSet
  );
  expect(await questionsOf(graduate)).toContain('theatre list');

  const result = (await graduate.get('/result')).body;
  expect(result).toMatchObject(JSON.parse(stored.findings));
  expect(result.guides.filter(({ career }) => career.residency !== '')).toHaveLength(30);

  // As faculty's own set was stored by 1.0.0: with neither labels nor careers.
  const own = JSON.parse(old.content.replace('theatre list', 'operating list'));
  const ownId = await storeQuestionSet(db, own);
  expect(await questionsOf(await signedIn(server))).toContain('operating list');
  const { set: read } = await loadQuestionSet(db, ownId);
  expect(read.dimensions).toEqual(builtInQuestionSet.dimensions);
  expect(read.specialties[0].career).toEqual(builtInQuestionSet.specialties[0].career);
});
