import { z } from 'zod';
import { latLngQuery } from './fields';
import { mapTile, tileAddress } from './map-tile';
import { route } from './route';
import { VEHICLE_CLASSES } from './vocabulary';

export const directions = z.object({
  /** An encoded polyline of precision 5. */
  polyline: z.string(),
  distanceM: z.int(),
  durationS: z.int(),
  /** False for the straight line that stands in where no roads are known. */
  byRoad: z.boolean(),
});
export type Directions = z.output<typeof directions>;

const { lat, lng } = latLngQuery.shape;

export const directionRoutes = {
  directions: route({
    method: 'GET',
    path: '/directions',
    summary: 'The way by road between two points',
    access: 'session',
    query: z.object({
      fromLat: lat,
      fromLng: lng,
      toLat: lat,
      toLng: lng,
      vehicleClass: z.enum(VEHICLE_CLASSES).default('car4'),
    }),
    reply: directions,
  }),
  mapTile: route({
    method: 'GET',
    path: '/map/tiles/:z/:x/:y',
    summary: "One square of the browser's base map",
    access: 'session',
    params: tileAddress,
    reply: mapTile,
  }),
};
