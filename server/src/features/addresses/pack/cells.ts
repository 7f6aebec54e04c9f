import type { LatLng } from '@multiservice/domain';

/** A cell is a slice that keeps its whole file in memory, so text that stays is copied. */
export const kept = (cell: string): string => cell && Buffer.from(cell).toString();

export function positionIn(latCell: string, lngCell: string): LatLng {
  const position = { lat: parseFloat(latCell), lng: parseFloat(lngCell) };
  if (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180) return position;
  throw new Error(`"${latCell},${lngCell}" is not a position`);
}
