import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import {
  STREET_ZOOM,
  type Camera,
  type SurfaceLineProps,
  type SurfaceMarkerProps,
  type SurfaceProps,
} from '../surface-props';
import { addBaseLayer, type TileSupply } from './base-layer';
import { LeafletCamera, toLatLng } from './leaflet-camera';

export interface Overlay<Props> {
  show(props: Props): void;
  remove(): void;
}

export interface BrowserMap extends Camera {
  addMarker(drawing: HTMLElement, props: SurfaceMarkerProps): Overlay<SurfaceMarkerProps>;
  addLine(): Overlay<SurfaceLineProps>;
  close(): void;
}

function addMarker(
  map: L.Map,
  drawing: HTMLElement,
  { testID, position, size, anchor, zIndex }: SurfaceMarkerProps,
): Overlay<SurfaceMarkerProps> {
  drawing.dataset.testid = testID;
  drawing.style.display = 'flex';
  const marker = L.marker(position, {
    icon: L.divIcon({
      html: drawing,
      className: '',
      iconSize: [size, size],
      iconAnchor: [size / 2, anchor === 'foot' ? size : size / 2],
    }),
    interactive: false,
    keyboard: false,
    zIndexOffset: zIndex * 10_000,
  }).addTo(map);
  return {
    show: (props) => {
      marker.setLatLng(props.position);
      drawing.style.rotate = `${props.heading ?? 0}deg`;
    },
    remove: () => void marker.remove(),
  };
}

function addLine(map: L.Map): Overlay<SurfaceLineProps> {
  const line = L.polyline([], { interactive: false, smoothFactor: 0.5 }).addTo(map);
  return {
    show: ({ points, colour, width, dashed }) => {
      line.setStyle({ color: colour, weight: width, dashArray: dashed ? '7 10' : undefined });
      // Drawn from its end, so that the dashes stand still while a driver uses up its start.
      line.setLatLngs([...points].reverse());
    },
    remove: () => void line.remove(),
  };
}

/** `props` gives the surface's latest props. */
export function openBrowserMap(
  element: HTMLElement,
  props: () => SurfaceProps,
  tiles: TileSupply,
): BrowserMap {
  const map = L.map(element, {
    center: props().centre,
    zoom: STREET_ZOOM,
    minZoom: 5,
    maxZoom: 18,
    zoomSnap: 0,
    // Leaflet drops a camera move made during this animation, and throws if the map closes in it.
    zoomAnimation: false,
    wheelPxPerZoomLevel: 25,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    renderer: L.svg({ padding: 1 }),
  });

  const camera = new LeafletCamera(map, () => props().insets);
  map.on('dragstart', () => props().onGesture());
  map.on(
    'keydown',
    ({ originalEvent }) => originalEvent.key.startsWith('Arrow') && props().onGesture(),
  );
  map.on('zoomstart', () => camera.aiming || props().onGesture());
  map.on('moveend', () => camera.aiming || props().onRest(camera.middle()));
  // Leaflet only stretches its lines during a zoom, which misplaces one that changes meanwhile.
  map.on('zoom', () => map.fire('viewreset'));
  map.on('click', ({ latlng }) => props().onTap(toLatLng(latlng)));
  addBaseLayer(map, tiles);
  camera.centreOn(props().centre, false);

  const resizing = new ResizeObserver(() => element.clientHeight && map.invalidateSize());
  resizing.observe(element);

  return {
    show: (bounds, animated) => camera.show(bounds, animated),
    centreOn: (point, animated) => camera.centreOn(point, animated),
    addMarker: (drawing, marker) => addMarker(map, drawing, marker),
    addLine: () => addLine(map),
    close: () => {
      resizing.disconnect();
      map.remove();
    },
  };
}
