import type { LabelKind, LatLng } from '@multiservice/domain';
import type { Name } from './map-content';

/** The categories of place that the map names: as what, and from which zoom. */
const NAMED: Record<string, [LabelKind, number]> = {
  city: ['city', 6],
  town: ['town', 9],
  island: ['town', 9.5],
  airport: ['transport', 9.2],
  ward: ['ward', 11.8],
  station: ['transport', 12.2],
  mall: ['shopping', 13.2],
  bus_station: ['transport', 13.7],
  hospital: ['health', 13.8],
  market: ['shopping', 13.7],
  park: ['park', 13.7],
  lake: ['water', 13.5],
  village: ['ward', 13.9],
  university: ['place', 14.3],
  airport_terminal: ['transport', 14],
  attraction: ['sight', 14.4],
  culture: ['sight', 14.7],
  ferry: ['transport', 14.7],
  bridge: ['place', 14.7],
  neighbourhood: ['ward', 14.8],
  supermarket: ['shopping', 15.1],
  sport: ['park', 15.1],
  worship: ['sight', 15.2],
  school: ['place', 15.2],
  government: ['place', 15.3],
  post: ['place', 15.3],
  building: ['place', 15.4],
  hotel: ['place', 15.5],
};
/** A longer name is a description, which would cover a whole block. */
const LONGEST_NAME = 40;
/** Districts were abolished in 2025, and no one finds their way by a numbered quarter. */
const UNHELPFUL = /^(Quận|Khu phố|Tổ|Ấp \d)/i;

export function nameOf(category: string, text: string, at: LatLng, latest = Infinity): Name[] {
  const [kind, fromZoom] = NAMED[category] ?? [];
  if (!kind || !fromZoom || text.length > LONGEST_NAME || UNHELPFUL.test(text)) return [];
  return [{ kind, text, lat: at.lat, lng: at.lng, fromZoom: Math.min(fromZoom, latest) }];
}

/** What the map names before anything else, at the scale of the whole country. */
export const COUNTRY_NAMES: Name[] = [
  { kind: 'city', text: 'Hà Nội', lat: 21.029, lng: 105.854, fromZoom: 4 },
  { kind: 'city', text: 'TP. Hồ Chí Minh', lat: 10.777, lng: 106.701, fromZoom: 4 },
  { kind: 'city', text: 'Đà Nẵng', lat: 16.068, lng: 108.212, fromZoom: 4 },
  { kind: 'town', text: 'Quần đảo Hoàng Sa', lat: 16.5, lng: 112, fromZoom: 4.5 },
  { kind: 'town', text: 'Quần đảo Trường Sa', lat: 9.6, lng: 114, fromZoom: 4.5 },
  { kind: 'water', text: 'Biển Đông', lat: 13.5, lng: 111.5, fromZoom: 4.6 },
];
