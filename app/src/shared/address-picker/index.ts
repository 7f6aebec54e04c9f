export { AddressField, AddressButton } from './AddressField';
export { AddressPicker } from './AddressPicker';
export { LocationNote } from './LocationNote';
export { nameOf, restOf, useAddressAt } from './places';
export { KnownPlaces, PlaceResults, useAddressSearch } from './suggestions';
