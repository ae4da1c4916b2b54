import { postgresBin, startPostgres } from './postgres';
import { buildExecutable } from './serverProcess';

/** One bundle and one cluster serve the whole run. Each test makes its own database. */
export default async function prepareRun() {
  buildExecutable();
  if (!postgresBin) return undefined;
  const cluster = await startPostgres({ durable: false });
  process.env.TEST_POSTGRES_URL = cluster.url;
  return () => cluster.close();
}
