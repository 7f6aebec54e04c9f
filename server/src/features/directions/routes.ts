import { routes } from '@multiservice/domain';
import type { Server } from '../../shared/server';
import type { RoadMap } from './road-map';

/** Short enough that a newly installed pack soon shows. */
const TILE_CACHING = 'private, max-age=3600';

export function installDirections(server: Server, roadMap: RoadMap): void {
  server.http.handle(routes.directions, ({ query }) =>
    roadMap.directions(
      { lat: query.fromLat, lng: query.fromLng },
      { lat: query.toLat, lng: query.toLng },
      query.vehicleClass,
    ),
  );
  server.http.handle(routes.mapTile, async ({ params, reply }) => {
    const tile = await roadMap.tile(params);
    reply.header('cache-control', TILE_CACHING);
    return tile;
  });
}
