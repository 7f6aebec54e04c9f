import { TEXT_LIMITS, type FoundAddress, type LatLng } from '@multiservice/domain';
import { isArea, type Entry } from './gazetteer';

/** Cut to the limits of an order's point, so that any result can be booked as it is. */
export const foundAt = (
  { lat, lng }: LatLng,
  label: string,
  area: string,
  streetAddress = '',
): FoundAddress => ({
  label: label.slice(0, TEXT_LIMITS.name),
  area,
  address: (label === area ? area : [label, streetAddress, area].filter(Boolean).join(', ')).slice(
    0,
    TEXT_LIMITS.address,
  ),
  lat,
  lng,
});

/** A ward, district or province shows only the city under its name, as does a town that is its own ward. */
export function foundEntry(entry: Entry, point: LatLng = entry): FoundAddress {
  const { name, ward, number, street } = entry;
  const cityOnly = isArea(entry) || ward.line.startsWith(`${name},`);
  const area = cityOnly ? ward.line.split(', ').at(-1)! : ward.line;
  return foundAt(point, name, area, number && street && `${number} ${street}`);
}
