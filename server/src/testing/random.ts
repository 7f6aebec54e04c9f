import { createHash } from 'node:crypto';

/** Chance that repeats for the same seed. */
export function seededRandom(seed: number) {
  let count = 0;
  const next = () =>
    createHash('sha256').update(`${seed} ${count++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (share: number) => next() < share,
    pick: <T>(list: readonly T[]) => list[below(list.length)]!,
  };
}

export type Random = ReturnType<typeof seededRandom>;
