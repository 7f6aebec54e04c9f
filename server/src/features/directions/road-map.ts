import {
  straightLine,
  type Directions,
  type LatLng,
  type VehicleClass,
} from '@multiservice/domain';

export interface RoadMap {
  /** The way by road, or the straight line where none is known. */
  directions(from: LatLng, to: LatLng, vehicleClass: VehicleClass): Promise<Directions>;
  close(): Promise<void>;
}

export async function openRoadMap(_mapDataDir: string | undefined): Promise<RoadMap> {
  return { directions: async (from, to) => straightLine(from, to), close: async () => {} };
}
