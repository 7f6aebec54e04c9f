import type { LabelKind, TileLabel } from '@multiservice/domain';
import { MAP_COLOURS, PLACE_COLOURS } from '../map-colours';
import { placeOf, type Sheet, type Tile } from './tiles';

interface LabelStyle {
  size: number;
  weight: string;
  colour: string;
  /** A place is a dot with its name below it. */
  dot?: boolean;
}

const place = (colour: string): LabelStyle => ({ size: 10.5, weight: '500', colour, dot: true });

const STYLES: Record<LabelKind, LabelStyle> = {
  city: { size: 15, weight: '700', colour: MAP_COLOURS.townName },
  town: { size: 12, weight: '600', colour: MAP_COLOURS.townName },
  ward: { size: 10, weight: '600', colour: MAP_COLOURS.name },
  street: { size: 10.5, weight: '400', colour: MAP_COLOURS.name },
  water: { size: 10.5, weight: 'italic 400', colour: MAP_COLOURS.waterName },
  park: place(PLACE_COLOURS.park),
  transport: place(PLACE_COLOURS.transport),
  health: place(PLACE_COLOURS.health),
  sight: place(PLACE_COLOURS.sight),
  shopping: place(PLACE_COLOURS.shopping),
  place: place(MAP_COLOURS.name),
};
const FONT = 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';
const LINE_HEIGHT = 1.2;
const LINE_LETTERS = 17;
/** The clear space around a label. Places get more, so that streets still find room. */
const SPACE = { alongLine: 5, atPoint: 13 };
/** A name is not repeated within this distance. */
const REPEAT_DISTANCE = 240;
const CELL = 6;

/** In two lines of about equal length, when it is long. */
function wrapped(text: string): string[] {
  if (text.length <= LINE_LETTERS) return [text];
  const [middle] = [...text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => Math.abs(2 * a - text.length) - Math.abs(2 * b - text.length));
  return middle ? [text.slice(0, middle), text.slice(middle + 1)] : [text];
}

const cellAt = (x: number, y: number): number =>
  Math.floor(x / CELL) * 10_000 + Math.floor(y / CELL);

const radiansOf = ({ angle = 0 }: TileLabel): number => (angle * Math.PI) / 180;

/** The cells of a grid that a rectangle covers, turned about the label's position. */
function cellsUnder(label: TileLabel, halfWidth: number, top: number, bottom: number): number[] {
  const [cos, sin] = [Math.cos(radiansOf(label)), Math.sin(radiansOf(label))];
  const cells: number[] = [];
  for (let along = -halfWidth; along <= halfWidth; along += CELL / 1.5) {
    for (let across = top; across <= bottom; across += CELL / 1.5) {
      const [x, y] = [label.x + along * cos - across * sin, label.y + along * sin + across * cos];
      cells.push(cellAt(x, y));
    }
  }
  return cells;
}

function draw(canvas: CanvasRenderingContext2D, label: TileLabel, lines: string[], top: number) {
  const { size, colour, dot } = STYLES[label.kind];
  canvas.save();
  canvas.translate(label.x, label.y);
  canvas.rotate(radiansOf(label));
  canvas.fillStyle = colour;
  if (dot) {
    canvas.beginPath();
    canvas.arc(0, 0, 3, 0, 2 * Math.PI);
    canvas.stroke();
    canvas.fill();
  }
  const middleOf = (index: number): number => top + (index + 0.5) * size * LINE_HEIGHT;
  lines.forEach((line, index) => canvas.strokeText(line, 0, middleOf(index)));
  lines.forEach((line, index) => canvas.fillText(line, 0, middleOf(index)));
  canvas.restore();
}

/** Places names across the whole sheet at once, by rank, clear of each other and of `covered`. */
export function paintLabels(
  canvas: CanvasRenderingContext2D,
  tiles: Tile[],
  sheet: Sheet,
  covered: { x: number; y: number }[],
): void {
  const labels = tiles.flatMap((tile) => {
    const { x, y, scale } = placeOf(tile, sheet);
    return tile.labels.map((label) => ({
      ...label,
      x: x + label.x * scale,
      y: y + label.y * scale,
    }));
  });
  const taken = new Set(covered.map(({ x, y }) => cellAt(x, y)));
  const drawn: TileLabel[] = [];
  canvas.textAlign = 'center';
  canvas.textBaseline = 'middle';
  canvas.strokeStyle = MAP_COLOURS.halo;
  canvas.lineWidth = 2.6;

  for (const label of labels.sort((a, b) => a.rank - b.rank)) {
    const repeats = ({ text, x, y }: TileLabel): boolean =>
      text === label.text && Math.hypot(x - label.x, y - label.y) < REPEAT_DISTANCE;
    if (drawn.some(repeats)) continue;

    const { size, weight, dot } = STYLES[label.kind];
    const text = label.kind === 'ward' ? label.text.toUpperCase() : label.text;
    const isAlongLine = label.angle !== undefined;
    const lines = isAlongLine ? [text] : wrapped(text);
    canvas.font = `${weight} ${size}px ${FONT}`;
    const halfWidth = Math.max(...lines.map((line) => canvas.measureText(line).width)) / 2;
    const height = lines.length * size * LINE_HEIGHT;
    const top = dot ? 6 : -height / 2;
    const cellsWithin = (space: number): number[] =>
      cellsUnder(label, halfWidth + space, Math.min(top, -4) - space, top + height + space);
    const space = isAlongLine ? SPACE.alongLine : SPACE.atPoint;
    if (cellsWithin(space).some((cell) => taken.has(cell))) continue;

    cellsWithin(0).forEach((cell) => taken.add(cell));
    drawn.push(label);
    draw(canvas, label, lines, top);
  }
}
