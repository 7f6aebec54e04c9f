// How likely a thing is to be what a rider means, before any word is typed. A point is worth about
// as much as being four times nearer.

const BY_CATEGORY: Record<string, number> = {
  province: 4,
  city: 4,
  airport: 3.5,
  district: 2.6,
  town: 2.4,
  airport_terminal: 2.2,
  ward: 2,
  bus_station: 2,
  mall: 2,
  station: 1.8,
  hospital: 1.8,
  university: 1.8,
  market: 1.6,
  attraction: 1.4,
  island: 1.4,
  culture: 1.2,
  park: 1.2,
  lake: 1.2,
  supermarket: 1.1,
  ferry: 1.1,
  neighbourhood: 1,
  building: 0.9,
  school: 0.9,
  worship: 0.9,
  hotel: 0.9,
  government: 0.8,
  sport: 0.8,
  village: 0.7,
  bus_stop: -0.3,
  parking: 0,
};

const BY_ROAD_CLASS: Record<string, number> = {
  trunk: 2.1,
  primary: 2.1,
  secondary: 2,
  tertiary: 1.8,
  motorway: 1.5,
  pedestrian: 1.5,
  minor: 1.4,
};

/** Of a landmark on the bundled list, which is there because everyone knows it. */
export const WELL_KNOWN = 3.4;
export const WELL_KNOWN_STREET = 2.6;

export const importanceOf = (category: string): number => BY_CATEGORY[category] ?? 0.5;

/** A stretch of a few metres is usually the end of a street that spills over a ward's border. */
export const importanceOfStreet = (roadClass: string, lengthM: number): number =>
  (BY_ROAD_CLASS[roadClass] ?? 0.8) + 0.4 * Math.log10(Math.min(1500, lengthM + 20) / 1000);

/** Of two namesakes, the one in a busy ward is meant more often. */
export const bustleOf = (placesPerKm2: number): number => 0.3 * Math.log10(1 + placesPerKm2);
