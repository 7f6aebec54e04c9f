/** Fewer junctions than this are a yard or a scrap, to which no trip should be snapped. */
const SMALLEST_NET = 20;

/** Walks depth first, without recursion, and reports each node once all beyond it are done. */
function walker(
  nodeCount: number,
  tails: number[],
  heads: number[],
): (start: number, onDone: (node: number) => void) => void {
  const untried = new Int32Array(nodeCount).fill(-1);
  const nextArc = new Int32Array(tails.length);
  tails.forEach((tail, arc) => {
    nextArc[arc] = untried[tail]!;
    untried[tail] = arc;
  });
  const seen = new Uint8Array(nodeCount);
  return (start, onDone) => {
    const path: number[] = [];
    const enter = (node: number): void => {
      if (!seen[node]) path.push(node);
      seen[node] = 1;
    };
    enter(start);
    while (path.length) {
      const node = path.at(-1)!;
      const arc = untried[node]!;
      if (arc < 0) {
        onDone(path.pop()!);
      } else {
        untried[node] = nextArc[arc]!;
        enter(heads[arc]!);
      }
    }
  };
}

/**
 * Numbers the strongly connected components of the arcs from `tails` to `heads` (Kosaraju), the
 * largest first, and gives each node's number: -1 where its component is too small to be a net.
 */
export function findNets(
  nodeCount: number,
  tails: number[],
  heads: number[],
  smallest = SMALLEST_NET,
): Int32Array {
  const order: number[] = [];
  const forwards = walker(nodeCount, tails, heads);
  for (let node = 0; node < nodeCount; node++) forwards(node, (done) => order.push(done));

  const components: number[][] = [];
  const backwards = walker(nodeCount, heads, tails);
  for (const node of order.reverse()) {
    const component: number[] = [];
    backwards(node, (done) => component.push(done));
    if (component.length > 1) components.push(component);
  }

  const nets = new Int32Array(nodeCount).fill(-1);
  components
    .sort((a, b) => b.length - a.length)
    .filter((component, net) => net === 0 || component.length >= smallest)
    .forEach((component, net) => component.forEach((node) => (nets[node] = net)));
  return nets;
}
