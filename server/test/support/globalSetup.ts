import { postgresBin, startPostgres } from './postgres';

/** One cluster serves the whole run; each test makes its own database in it. */
export default async function startSharedPostgres() {
  if (!postgresBin) return undefined;
  const cluster = await startPostgres({ durable: false });
  process.env.TEST_POSTGRES_URL = cluster.url;
  return () => cluster.close();
}
