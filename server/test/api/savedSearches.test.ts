import { expect, test } from 'vitest';

import { describeOnBothDatabases } from '../support/databases';
import { countStatuses, signedIn, startServer, times } from './client';

const plain = { name: 'First try', rank: 5000, year: 2024 };

describeOnBothDatabases('saved searches', (database) => {
  test('keep every choice, list newest first, and can be renamed and deleted', async () => {
    const server = await startServer({ database });
    server.clock.freeze();
    const student = await signedIn(server);
    const full = {
      name: `'; drop table students; -- डॉ. <b>`,
      rank: 300_000,
      year: 2023,
      category: 'SC',
      pwd: true,
      stray: true,
      quotas: ['NRI'],
      states: ['Goa'],
      managements: ['unknown'],
      courseCodes: ['MD-A', 'MS-B'],
      specialties: ['ENT'],
      degrees: ['MS'],
      show: 'well',
      college: 'AIIMS',
    };
    const first = await student.post('/saved-searches', plain);
    const second = await student.post('/saved-searches', full);

    expect(first).toMatchObject({ status: 201, body: { category: 'General', courseCodes: [] } });
    expect(second.body).toMatchObject({ ...full, userId: student.id });
    expect((await student.get('/saved-searches')).body.items).toEqual([second.body, first.body]);

    const renamed = await student.call('PATCH', `/saved-searches/${second.body.id}`, {
      name: ' Goa ',
    });
    expect(renamed.body).toEqual({ ...second.body, name: 'Goa' });
    expect((await student.call('DELETE', `/saved-searches/${first.body.id}`)).status).toBe(204);
    expect((await student.call('DELETE', `/saved-searches/${first.body.id}`)).status).toBe(404);
    expect((await student.get('/saved-searches')).body.items).toEqual([renamed.body]);
  });

  test('stop at 50 under simultaneous requests, for each student apart', async () => {
    const server = await startServer({ database });
    const [student, other] = await times(2, () => signedIn(server));
    const replies = await times(80, () => student.post('/saved-searches', plain));

    expect(countStatuses(replies)).toEqual({ 201: 50, 409: 30 });
    expect(replies.find(({ status }) => status === 409).body.code).toBe('limit_reached');
    const { items } = (await student.get('/saved-searches')).body;
    expect(items).toHaveLength(50);
    expect((await other.post('/saved-searches', plain)).status).toBe(201);
    await student.call('DELETE', `/saved-searches/${items[0].id}`);
    expect((await student.post('/saved-searches', plain)).status).toBe(201);
  });

  test('are stored once when a request with `once` is repeated, for each student apart', async () => {
    const server = await startServer({ database });
    const [student, other] = await times(2, () => signedIn(server));
    const once = { ...plain, once: true };
    const replies = await times(4, () => student.post('/saved-searches', once));
    const { items } = (await student.get('/saved-searches')).body;

    expect(replies.map(({ body }) => body)).toEqual(Array(4).fill(items[0]));
    expect(items).toHaveLength(1);
    await student.post('/saved-searches', { ...once, rank: 1 });
    await student.post('/saved-searches', { ...once, name: 'Second try' });
    expect((await student.get('/saved-searches')).body.items).toHaveLength(3);
    expect((await other.post('/saved-searches', once)).body.userId).toBe(other.id);
  });

  test('refuse a bad rank with the range, and a bad name with its rule', async () => {
    const student = await signedIn(await startServer({ database }));
    const save = (change) => student.post('/saved-searches', { ...plain, ...change });

    for (const rank of [0, -5, 12.5, '1e3', '12abc', 300_001, '', null, undefined]) {
      const { status, body } = await save({ rank });
      expect([status, body.message]).toEqual([
        400,
        'rank: Enter a whole number from 1 to 3,00,000',
      ]);
    }
    for (const name of ['', '   ', 'x'.repeat(41), 'nul\0']) {
      expect((await save({ name })).body.message).toMatch(/^name: /);
    }
    expect((await student.get('/saved-searches')).body.items).toEqual([]);
    expect((await save({ rank: 1, name: '🩺'.repeat(40) })).status).toBe(201);
  });
});
