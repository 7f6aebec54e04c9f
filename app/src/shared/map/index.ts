// The map: Google's on phones, and in the browser one drawn from our own server's tiles.
// `TripMap` fills its parent, behind its later siblings. `insets` are the heights that a header and
// a sheet cover, and everything is fitted, centred and credited in the part left clear.
//
// A trip, fitted whenever its points or the insets change:
//   const route = useRoute(pickup, dropoff, vehicleClass);
//   <TripMap centre={here} pickup={pickup} dropoff={dropoff} route={route} insets={{ top, bottom }} />
//
// Choosing a point by dragging or tapping the map under a pin, which starts on `centre`:
//   <TripMap pin="dropoff" centre={start} onPinMove={forgetName} onPinRest={lookUpName} />
//
// A moving driver. Subscribe to positions in a child of its own, and each one re-renders only the
// marker and its line. `DriverMarker` glides, turns, fetches and draws the route to `target` (so
// pass the map no `route`), and keeps both in view:
//   <TripMap pickup={pickup} dropoff={dropoff}><LiveDriver /></TripMap>
//   LiveDriver: position && <DriverMarker position={position} vehicleClass="bike" target={pickup} />
//
// Test ids: trip-map, map-pickup, map-dropoff, map-driver, map-pin.
export { DriverMarker } from './DriverMarker';
export { TripMap } from './TripMap';
export { useRoute } from './use-route';
