import type { Path } from '../path';
import type { Shape } from './map-content';

const keyAt = (path: Path, at: number): number => path.at(at)! * 2 ** 25 + path.at(at + 1)!;
const firstOf = (path: Path): number => keyAt(path, 0);
const lastOf = (path: Path): number => keyAt(path, -2);

/** Swapping each pair and reversing the whole reverses the points and keeps longitude first. */
const backwards = (path: Path): Path => path.map((_, at) => path[at ^ 1]!).reverse();

function groupBy<Item, Key>(items: Item[], keysOf: (item: Item) => Key[]): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
  }
  return groups;
}

function concatenated(paths: Path[]): Path {
  const whole = new Int32Array(paths.reduce((length, path) => length + path.length, 0));
  let at = 0;
  for (const path of paths) {
    whole.set(path, at);
    at += path.length;
  }
  return whole;
}

function joinPaths(paths: Path[]): Path[] {
  const touching = groupBy(paths, (path) => [firstOf(path), lastOf(path)]);
  const unused = new Set(paths);
  /** Uses up the paths that lead on from a point, each turned to run away from it. */
  const leadingOn = (from: number): Path[] => {
    const run: Path[] = [];
    for (let end = from; ; end = lastOf(run.at(-1)!)) {
      const next = touching.get(end)!.find((path) => unused.delete(path));
      if (!next) return run;
      run.push(firstOf(next) === end ? next : backwards(next));
    }
  };
  return paths.flatMap((path) => {
    if (!unused.delete(path)) return [];
    const [before, after] = [leadingOn(firstOf(path)), leadingOn(lastOf(path))];
    return concatenated([...before.reverse().map(backwards), path, ...after]);
  });
}

/** Joins the block-long pieces of each street, so that it simplifies well and can hold its name. */
export const joinLines = (lines: Shape[]): Shape[] =>
  [...groupBy(lines, ({ kind, name }) => [kind + (name ?? '')]).values()].flatMap((pieces) =>
    joinPaths(pieces.map(({ path }) => path)).map((path) => ({ ...pieces[0]!, path })),
  );
