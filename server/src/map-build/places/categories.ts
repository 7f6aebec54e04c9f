import type { Tags } from '../opl';

/** Category, OpenStreetMap key and its values; none for any value. The first match wins. */
// prettier-ignore
const RULES: [category: string, key: string, values?: string][] = [
  ['airport', 'aeroway', 'aerodrome'],
  ['airport_terminal', 'aeroway', 'terminal'],
  ['station', 'railway', 'station,halt'],
  ['bus_station', 'amenity', 'bus_station'],
  ['bus_stop', 'highway', 'bus_stop'],
  ['ferry', 'amenity', 'ferry_terminal'],
  ['market', 'amenity', 'marketplace'],
  ['hospital', 'amenity', 'hospital'],
  ['clinic', 'amenity', 'clinic,doctors,dentist,nursing_home'],
  ['pharmacy', 'amenity', 'pharmacy'],
  ['university', 'amenity', 'university,college'],
  ['school', 'amenity', 'school,kindergarten'],
  ['worship', 'amenity', 'place_of_worship'],
  ['restaurant', 'amenity', 'restaurant,fast_food,food_court'],
  ['cafe', 'amenity', 'cafe,ice_cream'],
  ['bar', 'amenity', 'bar,pub,nightclub,biergarten'],
  ['bank', 'amenity', 'bank'],
  ['fuel', 'amenity', 'fuel'],
  ['post', 'amenity', 'post_office'],
  ['parking', 'amenity', 'parking,motorcycle_parking'],
  ['culture', 'amenity', 'community_centre,theatre,library,cinema,arts_centre,events_venue'],
  ['government', 'amenity', 'police,townhall,courthouse,fire_station,embassy,public_building'],
  ['government', 'office', 'government,diplomatic'],
  ['cemetery', 'amenity', 'grave_yard'],
  ['cemetery', 'landuse', 'cemetery'],
  ['mall', 'shop', 'mall'],
  ['supermarket', 'shop', 'supermarket,wholesale'],
  ['grocery', 'shop', 'convenience,department_store,variety_store,greengrocer,butcher,seafood'],
  ['cafe', 'shop', 'bakery,coffee,tea,confectionery,pastry'],
  ['pharmacy', 'shop', 'chemist'],
  ['shop', 'shop'],
  ['hotel', 'tourism', 'hotel,guest_house,hostel,motel,apartment,chalet,camp_site'],
  ['attraction', 'tourism', 'attraction,museum,artwork,viewpoint,theme_park,zoo,gallery,aquarium'],
  ['attraction', 'historic', 'monument,memorial,ruins,castle'],
  ['attraction', 'natural', 'beach'],
  ['park', 'leisure', 'park,garden,playground'],
  ['park', 'place', 'square'],
  ['sport', 'leisure', 'stadium,sports_centre,fitness_centre,pitch,golf_course,swimming_pool'],
  ['lake', 'water', 'lake,reservoir,pond'],
  ['town', 'place', 'city,town'],
  ['village', 'place', 'village,hamlet,locality'],
  ['neighbourhood', 'place', 'suburb,quarter,neighbourhood'],
  ['neighbourhood', 'landuse', 'residential,industrial'],
  ['island', 'place', 'island,islet'],
  ['dormitory', 'building', 'dormitory'],
  ['building', 'office'],
  ['building', 'building'],
];

/** The name on a home is usually that of the people in it. */
const HOMES = ['house', 'detached', 'semidetached_house', 'terrace', 'hut'];

export function categoryOf(tags: Tags): { category: string; osmType: string } | undefined {
  const rule = RULES.find(([, key, values]) => {
    const value = tags[key];
    return value && (values?.split(',').includes(value) ?? value !== 'no');
  });
  if (!rule) return undefined;
  const [category, key] = rule;
  const osmType = tags[key]!;
  return key === 'building' && HOMES.includes(osmType) ? undefined : { category, osmType };
}
