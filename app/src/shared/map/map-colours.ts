import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../theme';

/** Quiet slate, so that the route and the markers are the only strong colours on the map. */
export const MAP_COLOURS = {
  land: '#E8EDF3',
  water: '#B3D7F5',
  green: '#CDEBD3',
  airport: '#DADFEE',
  runway: '#C6CDE0',
  rail: '#B8C2D1',
  street: colors.white,
  streetEdge: '#CFD7E3',
  highway: '#FDF0C8',
  highwayEdge: '#EBD294',
  halo: colors.white,
  townName: '#1E293B',
  name: '#526077',
  waterName: '#1F5E94',
  route: colors.primary,
  routeEdge: '#1E40AF',
  pickup: colors.pickup,
  dropoff: colors.dropoff,
  vehicle: colors.navy,
  glass: '#93C5FD',
};

export const PLACE_COLOURS = {
  park: '#2F7352',
  transport: '#3B63A8',
  health: '#B04A5A',
  sight: '#7457A8',
  shopping: '#96602A',
};

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  paint('landscape', 'geometry.fill', MAP_COLOURS.land),
  paint('water', 'geometry', MAP_COLOURS.water),
  paint('poi.park', 'geometry', MAP_COLOURS.green),
  paint('road', 'geometry.fill', MAP_COLOURS.street),
  paint('road', 'geometry.stroke', MAP_COLOURS.streetEdge),
  paint('road.highway', 'geometry.fill', MAP_COLOURS.highway),
  paint('road.highway', 'geometry.stroke', MAP_COLOURS.highwayEdge),
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];
