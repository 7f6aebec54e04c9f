import { z } from 'zod';
import { latLngQuery, point } from './fields';
import { pageOf, route } from './route';

export const MAX_QUERY_LENGTH = 200;

/** `label` is the name of the place or street, and `address` the whole line, ending in the city. */
export const foundAddress = point.extend({
  label: z.string(),
  /** Ward and city, to show under the label. */
  area: z.string(),
  /** From the `lat` and `lng` of the search, when given. */
  distanceKm: z.number().optional(),
  /** The house number is not on the map, so this is only its street. */
  needsPin: z.boolean().optional(),
});
export type FoundAddress = z.output<typeof foundAddress>;

export const addressRoutes = {
  searchAddresses: route({
    method: 'GET',
    path: '/addresses/search',
    summary: 'Places, streets and addresses, best first',
    access: 'session',
    query: latLngQuery.partial().extend({ q: z.string().max(MAX_QUERY_LENGTH) }),
    reply: pageOf(foundAddress),
  }),
  reverseAddress: route({
    method: 'GET',
    path: '/addresses/reverse',
    summary: 'The name of the place or street nearest to a pin, which keeps its coordinates',
    access: 'session',
    query: latLngQuery,
    reply: foundAddress,
  }),
};
