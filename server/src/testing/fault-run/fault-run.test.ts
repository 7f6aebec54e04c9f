import { expect } from 'vitest';
import { testOnPostgres } from '..';
import { faultRun } from '.';

testOnPostgres(
  'through kills, a database crash and lost replies every ride ends and the money adds up',
  async () => {
    const result = await faultRun({ rides: 60, faults: 3, seed: 1 });
    expect(result).toMatchObject({
      problems: [],
      rides: 60,
      faults: { 'kill the first': 1, 'crash the database': 1, 'kill the second': 1 },
    });
    expect(result.states.completed).toBeGreaterThan(30);
    expect(result.droppedReplies).toBeGreaterThan(0);
  },
  300_000,
);
