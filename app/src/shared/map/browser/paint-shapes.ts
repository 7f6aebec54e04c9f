import {
  AREA_KINDS,
  LINE_KINDS,
  ROAD_KINDS,
  type LineKind,
  type RoadKind,
  type ShapeKind,
} from '@multiservice/domain';
import { MAP_COLOURS } from '../map-colours';
import { placeOf, type Sheet, type Tile } from './tiles';

/** Widths in points at zoom 16, and the least at any zoom. */
const WIDTHS: Record<LineKind | RoadKind, [atStreetZoom: number, least: number]> = {
  river: [110, 2],
  waterway: [7, 0.8],
  runway: [20, 1],
  rail: [1.8, 0.8],
  service: [2.4, 0.8],
  minor: [4.6, 0.7],
  tertiary: [7.5, 0.8],
  secondary: [9.5, 1],
  primary: [11.5, 1],
  trunk: [12, 1.2],
  motorway: [12.5, 1.4],
};
const LINE_COLOURS: Record<LineKind, string> = {
  river: MAP_COLOURS.water,
  waterway: MAP_COLOURS.water,
  runway: MAP_COLOURS.runway,
  rail: MAP_COLOURS.rail,
};
/** A road thinner than this has no darker edge, which would only grey the map. */
const EDGED_FROM = 1.7;

function widthAt(kind: LineKind | RoadKind, zoom: number): number {
  const [atStreetZoom, least] = WIDTHS[kind];
  // Water and runways keep their true size, while roads are widened to stay visible from afar.
  const growth = kind === 'river' || kind === 'runway' ? 2 : 1.52;
  return Math.max(least, atStreetZoom * growth ** (zoom - 16));
}

const isHighway = (kind: RoadKind): boolean => kind === 'motorway' || kind === 'trunk';

/** Paints one layer at a time across all tiles, so that their overlapping edges never show. */
export function paintShapes(canvas: CanvasRenderingContext2D, tiles: Tile[], sheet: Sheet): void {
  const paint = (kind: ShapeKind, colour: string, width?: number): void => {
    canvas.fillStyle = canvas.strokeStyle = colour;
    for (const tile of tiles) {
      const path = tile.paths[kind];
      if (!path) continue;
      const { x, y, scale } = placeOf(tile, sheet);
      canvas.save();
      canvas.transform(scale, 0, 0, scale, x, y);
      canvas.lineWidth = (width ?? 1) / scale;
      canvas[width ? 'stroke' : 'fill'](path);
      canvas.restore();
    }
  };

  canvas.lineCap = canvas.lineJoin = 'round';
  canvas.fillStyle = MAP_COLOURS.water;
  canvas.fillRect(0, 0, sheet.width, sheet.height);
  for (const kind of AREA_KINDS) paint(kind, MAP_COLOURS[kind]);
  for (const kind of LINE_KINDS) paint(kind, LINE_COLOURS[kind], widthAt(kind, sheet.zoom));
  for (const kind of ROAD_KINDS) {
    const width = widthAt(kind, sheet.zoom);
    if (isHighway(kind)) paint(kind, MAP_COLOURS.highwayEdge, width + Math.min(1.4, width / 2));
    else if (width >= EDGED_FROM) paint(kind, MAP_COLOURS.streetEdge, width + 1.4);
  }
  for (const kind of ROAD_KINDS) {
    const colour = isHighway(kind) ? MAP_COLOURS.highway : MAP_COLOURS.street;
    paint(kind, colour, widthAt(kind, sheet.zoom));
  }
}
