import { createHmac, randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Db } from './database/database';
import { installation } from './tables';

export interface Installation {
  holdsDemoData: boolean;
  keyedHash(text: string): string;
}

export async function readInstallation(db: Db, withFixedCode: boolean): Promise<Installation> {
  const [row] = await db
    .insert(installation)
    .values({ hashKey: randomBytes(32).toString('base64url'), holdsDemoData: withFixedCode })
    .onConflictDoUpdate({
      target: installation.single,
      set: { holdsDemoData: sql`${installation.holdsDemoData} or ${withFixedCode}` },
    })
    .returning();
  const { hashKey, holdsDemoData } = row!;
  return {
    holdsDemoData,
    keyedHash: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),
  };
}
