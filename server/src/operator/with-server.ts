import { assemble } from '../assemble';
import { Refusal } from '../shared/refusal';
import type { Server } from '../shared/server';
import { storageSettings, type StorageSettings } from './settings';

/** Runs an operator's command on a server that never listens, sends no code and takes no top-up. */
export async function withServer<T>(
  work: (server: Server) => Promise<T>,
  { DATABASE_URL, DATA_DIR }: StorageSettings = storageSettings(),
): Promise<T> {
  const server = await assemble({
    database: { url: DATABASE_URL },
    dataDir: DATA_DIR,
    codes: { send: () => Promise.reject(new Refusal('code_not_sent')) },
    bank: { bankName: '', bin: '', accountNumber: '', accountName: '' },
    logLevel: 'warn',
  });
  try {
    return await work(server);
  } catch (error) {
    throw error instanceof Refusal ? new Error(error.toBody('en').error.message) : error;
  } finally {
    await server.close();
  }
}
