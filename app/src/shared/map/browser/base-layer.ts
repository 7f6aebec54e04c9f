import type { MapTile } from '@multiservice/domain';
import L from 'leaflet';
import { MARKER_SIZE } from '../marker-art';
import { paintLabels } from './paint-labels';
import { paintShapes } from './paint-shapes';
import { loadTiles, type FetchTile, type Sheet, type Tile } from './tiles';

/** Points painted beyond each edge, for a drag to reveal. */
const MARGIN = 192;
const WHILE_MOVING_MS = 250;
const RETRY_MS = 3000;
const MAX_PIXEL_RATIO = 2;
const COVER_STEP = 5;

export interface TileSupply {
  fetchTile: FetchTile;
  onPainted(source: MapTile['source']): void;
}

function sheetAround(map: L.Map): Sheet {
  const { x: left, y: top } = map.getPixelBounds().min!.subtract([MARGIN, MARGIN]);
  const { x: width, y: height } = map.getSize().add([2 * MARGIN, 2 * MARGIN]);
  return { zoom: map.getZoom(), left, top, width, height };
}

const boundsOf = (map: L.Map, { zoom, left, top, width, height }: Sheet): L.LatLngBounds =>
  L.latLngBounds(
    map.unproject([left, top], zoom),
    map.unproject([left + width, top + height], zoom),
  );

/** Points of the sheet, a few apart, that the route and the markers hide. */
function coveredPoints(map: L.Map, sheet: Sheet): L.Point[] {
  const onSheet = (point: L.LatLng): L.Point =>
    map.project(point, sheet.zoom).subtract([sheet.left, sheet.top]);
  const whole = L.bounds([0, 0], [sheet.width, sheet.height]);
  const covered: L.Point[] = [];
  const cover = (from: L.Point, to: L.Point): void => {
    const [start, end] = L.LineUtil.clipSegment(from, to, whole) || [];
    if (!start || !end) return;
    const steps = Math.ceil(start.distanceTo(end) / COVER_STEP) || 1;
    for (let step = 0; step <= steps; step++) {
      covered.push(start.add(end.subtract(start).multiplyBy(step / steps)));
    }
  };
  map.eachLayer((layer) => {
    if (layer instanceof L.Marker) {
      const foot = onSheet(layer.getLatLng());
      cover(foot, foot.subtract(layer.getIcon().options.iconAnchor!).add([MARKER_SIZE / 2, 0]));
    } else if (layer instanceof L.Polyline) {
      const line = (layer.getLatLngs() as L.LatLng[]).map(onSheet);
      line.forEach((point, index) => cover(line[index - 1] ?? point, point));
    }
  });
  return covered;
}

function paint(map: L.Map, element: HTMLCanvasElement, tiles: Tile[], sheet: Sheet): void {
  const ratio = Math.min(MAX_PIXEL_RATIO, window.devicePixelRatio);
  element.width = sheet.width * ratio;
  element.height = sheet.height * ratio;
  const canvas = element.getContext('2d', { alpha: false })!;
  canvas.scale(ratio, ratio);
  paintShapes(canvas, tiles, sheet);
  paintLabels(canvas, tiles, sheet, coveredPoints(map, sheet));
}

/**
 * Draws the base map on one canvas a little larger than the view, so it is sharp at any zoom. The
 * last picture moves with the map until the next one's tiles have all come.
 */
export function addBaseLayer(map: L.Map, { fetchTile, onPainted }: TileSupply): void {
  const canvas = document.createElement('canvas');
  // Leaflet's SVG overlay positions any element that it is given.
  const overlay = L.svgOverlay(canvas as unknown as SVGElement, map.getBounds(), {
    pane: 'tilePane',
  }).addTo(map);
  let wanted: Sheet | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refresh = (): void => {
    clearTimeout(timer);
    timer = undefined;
    const sheet = (wanted = sheetAround(map));
    loadTiles(sheet, fetchTile).then(
      (tiles) => {
        if (sheet !== wanted || !tiles[0]) return;
        paint(map, canvas, tiles, sheet);
        overlay.setBounds(boundsOf(map, sheet));
        onPainted(tiles[0].source);
      },
      () => sheet === wanted && refreshIn(RETRY_MS),
    );
  };
  const refreshIn = (ms: number): void => void (timer ??= setTimeout(refresh, ms));

  map.on('drag', () => overlay.getBounds().contains(map.getBounds()) || refreshIn(WHILE_MOVING_MS));
  map.on('moveend layeradd', () => {
    // A wheel or a fit ends many moves in a row, and only the last is worth fetching for.
    clearTimeout(timer);
    timer = setTimeout(refresh, 60);
  });
  map.on('unload', () => {
    clearTimeout(timer);
    wanted = undefined;
  });
}
