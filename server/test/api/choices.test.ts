import { expect, test } from 'vitest';

import { MAX_CHOICE_BATCH, MAX_STORED_CHOICES } from '@mcg/core';

import { describeOnBothDatabases } from '../support/databases';
import { signedIn, startServer } from './client';

const seat = (collegeId) => ({
  collegeId,
  courseCode: 'MD-A',
  quota: 'All India',
  collegeName: `'; drop table students; -- डॉ. ${collegeId}`,
  courseName: 'MD A',
});
const add = (id, ...colleges) => ({ type: 'add', id, seats: colleges.map(seat) });
const move = (id, college, index) => ({ type: 'move', id, seat: seat(college), index });
const remove = (id, college, ...addedBy) => ({ ...add(id, college), type: 'remove', addedBy });

async function student(database) {
  const server = await startServer({ database });
  const client = await signedIn(server);
  return {
    server,
    client,
    edit: (edits, version?) => client.post('/choices/edits', { edits, version }),
    order: async () =>
      (await client.get('/choices')).body.items.map(({ collegeId }) => collegeId).join(''),
  };
}

describeOnBothDatabases('choices', (database) => {
  test('keep their order, and an edit that is sent again changes nothing', async () => {
    const { client, edit, order } = await student(database);
    const first = [add('1', 'a', 'b', 'c'), move('2', 'c', 0)];
    const { body } = await edit(first, '');
    expect(body.items).toBeNull();
    expect(await order()).toBe('cab');
    expect((await client.get('/choices')).body.items[0]).toEqual({ ...seat('c'), addedBy: ['1'] });
    expect((await edit([], body.version)).body).toEqual(body);

    await edit([remove('3', 'a', '1'), move('4', 'c', 99), move('5', 'gone', 0)]);
    expect((await edit(first, '')).body.items).toHaveLength(2);
    expect(await order()).toBe('bc');
  });

  test('keep a seat that another phone added too, and all of simultaneous additions', async () => {
    const { edit, order } = await student(database);
    await edit([add('theirs', 'a')]);
    await edit([add('mine', 'a'), remove('undone', 'a', 'mine')]);
    await Promise.all([...'bcdefg'].map((college) => edit([add(college, college)])));
    expect([...(await order())].sort().join('')).toBe('abcdefg');
  });

  test('are refused whole past their limits, and go with their student', async () => {
    const { server, edit, order } = await student(database);
    const many = (id, count) => add(id, ...Array.from({ length: count }, (_, n) => `${id}-${n}`));
    expect((await edit([add('1', 'a'), many('2', MAX_CHOICE_BATCH + 1)])).status).toBe(400);
    expect(await order()).toBe('');

    await edit([add('1', 'a')]);
    const full = many('full', MAX_STORED_CHOICES).seats.map((one) => ({ ...one, addedBy: ['0'] }));
    await server.db
      .updateTable('choiceLists')
      .set({ items: JSON.stringify(full) })
      .execute();
    expect((await edit([add('3', 'b')])).body.code).toBe('too_many_choices');

    await server.db.deleteFrom('students').execute();
    expect(await server.db.selectFrom('choiceLists').select('version').execute()).toEqual([]);
  });
});
