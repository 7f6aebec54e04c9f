import type { LatLng } from '@multiservice/domain';
import L from 'leaflet';
import { FRAME_MARGIN, type Bounds, type Camera, type MapInsets } from '../surface-props';

const FLIGHT_S = 0.6;
/** A sheet that is pulled right up still leaves the camera this much to fit into. */
const LEAST_ROOM = 80;

export const toLatLng = (point: L.LatLng): LatLng => ({ lat: point.lat, lng: point.wrap().lng });

export class LeafletCamera implements Camera {
  /** Tells the events that starting a move fires from those of the user's gestures. */
  aiming = false;

  constructor(
    private readonly map: L.Map,
    private readonly insets: () => MapInsets,
  ) {}

  show({ south, west, north, east }: Bounds, animated: boolean): void {
    const { map } = this;
    this.aim(animated, () => {
      const { top, bottom } = this.insets();
      const { x: width, y: height } = map.getSize();
      const box = L.bounds(map.project([south, west], 0), map.project([north, east], 0));
      const room = L.point(
        Math.max(LEAST_ROOM, width - FRAME_MARGIN.left - FRAME_MARGIN.right),
        Math.max(LEAST_ROOM, height - top - bottom - FRAME_MARGIN.top - FRAME_MARGIN.bottom),
      ).unscaleBy(box.getSize());
      const zoom = Math.max(map.getMinZoom(), Math.log2(Math.min(room.x, room.y)));
      return [map.unproject(box.getCenter(), 0), Math.min(map.getMaxZoom(), zoom)];
    });
  }

  centreOn(point: LatLng, animated: boolean): void {
    this.aim(animated, () => [point, this.map.getZoom()]);
  }

  /** The middle of the part that the insets leave clear. */
  middle(): LatLng {
    const { map } = this;
    return toLatLng(map.unproject(map.project(map.getCenter()).add(this.offset())));
  }

  private offset(): L.Point {
    const { top, bottom } = this.insets();
    return L.point(0, (top - bottom) / 2);
  }

  private aim(animated: boolean, choose: () => [middle: LatLng, zoom: number]): void {
    const { map } = this;
    // The map of a covered screen has no size. It is aimed again when it gets one.
    if (!map.getContainer().clientHeight) return;
    this.aiming = true;
    map.invalidateSize();
    const [middle, zoom] = choose();
    const centre = map.unproject(map.project(middle, zoom).subtract(this.offset()), zoom);
    map.flyTo(centre, zoom, { animate: animated, duration: FLIGHT_S });
    this.aiming = false;
  }
}
