import { findPostgres } from '../../../scripts/programs.js';
import { startPostgres } from './postgres';

/** One cluster for the whole run, in which each test makes a database of its own. */
export default async function setUp() {
  if (!findPostgres()) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return () => postgres.remove();
}
