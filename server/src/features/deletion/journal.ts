// Erased ids are also written outside the database, where restoring a backup cannot undo them. A
// line is written after its commit, so the journal never names someone who was not erased.
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { id } from '@multiservice/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Reader, Server } from '../../shared/server';
import { reviews } from '../review-queue';
import { deletionRequests } from './tables';

const FILE = 'erased.jsonl';

const journalEntry = z.object({
  userId: id,
  requestId: id,
  receiptHash: z.string(),
  requestedAt: z.coerce.date(),
  erasedAt: z.coerce.date(),
});
export type JournalEntry = z.output<typeof journalEntry>;

const erasuresInDatabase = ({ db }: Reader, which?: SQL): Promise<JournalEntry[]> =>
  db
    .select({
      userId: deletionRequests.userId,
      requestId: deletionRequests.id,
      receiptHash: deletionRequests.receiptHash,
      requestedAt: reviews.createdAt,
      erasedAt: reviews.decidedAt,
    })
    .from(deletionRequests)
    .innerJoin(reviews, eq(reviews.id, deletionRequests.id))
    .where(and(eq(reviews.outcome, 'approved'), which)) as Promise<JournalEntry[]>;

async function append(folder: string, text: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await appendFile(join(folder, FILE), text, { mode: 0o600, flush: true });
}

const toLines = (entries: JournalEntry[]): string =>
  entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');

export async function journalErasure(server: Server, requestId: string): Promise<void> {
  const { dataDir } = server.options;
  if (dataDir)
    await append(dataDir, toLines(await erasuresInDatabase(server, eq(reviews.id, requestId))));
}

function parseLine({ log }: Server, line: string): JournalEntry[] {
  try {
    return [journalEntry.parse(JSON.parse(line))];
  } catch {
    // A crash cut it short, and the database still holds what it said.
    log.warn(`a line of ${FILE} is unreadable`);
    return [];
  }
}

/** Reads the journal, and adds the erasures that a crash or another machine left out of it. */
export async function syncJournal(server: Server): Promise<JournalEntry[]> {
  const { dataDir } = server.options;
  if (!dataDir) return [];
  await append(dataDir, '');
  const lines = (await readFile(join(dataDir, FILE), 'utf8')).split('\n');
  const entries = lines.filter(Boolean).flatMap((line) => parseLine(server, line));
  const journalled = new Set(entries.map((entry) => entry.userId));
  const missing = (await erasuresInDatabase(server)).filter((row) => !journalled.has(row.userId));
  await append(dataDir, (lines.at(-1) ? '\n' : '') + toLines(missing));
  return entries;
}
