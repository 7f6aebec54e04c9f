import type { LatLng } from './fields';

/** Where a map opens when the phone's location is unknown or abroad. */
export const HO_CHI_MINH_CITY: LatLng = { lat: 10.7769, lng: 106.7009 };

// [lat, lng] clockwise from Móng Cái: out at sea along the coast, just beyond the land border.
// prettier-ignore
const OUTLINE: readonly (readonly [number, number])[] = [
  [21.6, 108.1], [20, 108], [17.5, 107.8], [15.5, 109.6], [10.3, 109.6], [8.2, 106.8], [8.2, 103.3],
  [10.5, 103.7], [10.55, 104.5], [11, 105], [11.1, 105.7], [11.75, 105.8], [12.1, 106.5],
  [12.45, 107.4], [14.7, 107.4], [15.3, 107.5], [16.6, 106.45], [18.2, 105.2], [19.3, 103.8],
  [20.1, 104.7], [20.65, 104.1], [20.7, 103.1], [22.4, 102], [22.9, 102.5], [22.9, 104.2],
  [23.5, 105.3], [22.9, 106.9], [22, 106.85],
];

export function isInVietnam({ lat, lng }: LatLng): boolean {
  let inside = false;
  OUTLINE.forEach(([aLat, aLng], index) => {
    const [bLat, bLng] = OUTLINE.at(index - 1)!;
    if (aLat > lat !== bLat > lat && lng < aLng + ((lat - aLat) * (bLng - aLng)) / (bLat - aLat))
      inside = !inside;
  });
  return inside;
}
