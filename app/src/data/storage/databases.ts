import { prepareCache } from '~/data/directory/schema';

import { type Database, migrate } from './Database';
import { STUDENT_MIGRATIONS } from './studentSchema';

const onceOpen = (open: () => Promise<Database>): Database => ({
  execAsync: async (sql) => (await open()).execAsync(sql),
  runAsync: async (sql, params) => (await open()).runAsync(sql, params),
  getFirstAsync: async (sql, params) => (await open()).getFirstAsync(sql, params),
  getAllAsync: async (sql, params) => (await open()).getAllAsync(sql, params),
});

/** The phone's databases. They open at `open` or their first use, since Sign-in needs neither. */
export function createDatabases(openFile: (name: string) => Promise<Database>) {
  async function openBoth() {
    // Two files, so that a download can neither hold up an answer nor take one with it in a rollback.
    const student = await openFile('student.db');
    const directory = await openFile('directory.db');
    await migrate(student, STUDENT_MIGRATIONS);
    await prepareCache(directory);
    return { student, directory };
  }

  let opening: ReturnType<typeof openBoth> | null = null;
  const open = () =>
    (opening ??= openBoth().catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  return {
    open,
    studentDb: onceOpen(async () => (await open()).student),
    directoryDb: onceOpen(async () => (await open()).directory),
  };
}
