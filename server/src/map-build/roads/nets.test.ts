import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNets } from './nets';

const NODES = 12;
const node = fc.nat(NODES - 1);

test('two nodes share a net exactly when each can be reached from the other', () => {
  const property = fc.property(
    fc.array(fc.tuple(node, node), { maxLength: 30, size: 'max' }),
    (arcs) => {
      const reach = Array.from({ length: NODES }, (_, start) => {
        const reached = new Set([start]);
        for (const from of reached)
          for (const [tail, head] of arcs) if (tail === from) reached.add(head);
        return reached;
      });
      const nets = findNets(
        NODES,
        arcs.map(([tail]) => tail),
        arcs.map(([, head]) => head),
        2,
      );
      for (let a = 0; a < NODES; a++) {
        for (let b = 0; b < a; b++) {
          expect(nets[a] >= 0 && nets[a] === nets[b]).toBe(reach[a].has(b) && reach[b].has(a));
        }
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('the largest net is 0 however long it is, an island is 1, and a yard has none', () => {
  const sizes = [3, 25, 200_000];
  const starts = [0, 3, 28];
  const tails = Array.from({ length: 200_028 }, (_, tail) => tail);
  const heads = sizes.flatMap((size, ring) =>
    Array.from({ length: size }, (_, step) => starts[ring] + ((step + 1) % size)),
  );
  const nets = findNets(tails.length, tails, heads);
  expect(starts.map((start) => nets[start])).toEqual([-1, 1, 0]);
});
