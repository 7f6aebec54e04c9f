import { HO_CHI_MINH_CITY, traceRoute, type Directions, type LatLng } from '@multiservice/domain';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CentrePin, usePinReports, type PinEvents } from './CentrePin';
import { Framing, FramingContext } from './framing';
import { MAP_COLOURS } from './map-colours';
import { MapSurface, SurfaceMarker } from './MapSurface';
import { MARKER_SIZE, PickupDot, Pin } from './marker-art';
import { RouteLine } from './RouteLine';
import type { MapInsets } from './surface-props';

interface TripMapProps extends PinEvents {
  /** Where the map opens, and stays while there is nothing to fit. A new value moves it there. */
  centre?: LatLng | null;
  pickup?: LatLng | null;
  dropoff?: LatLng | null;
  /** From `useRoute`. */
  route?: Directions | null;
  /** What to show in place of the pickup, drop-off and route. Compared by value. */
  fit?: LatLng[];
  insets?: Partial<MapInsets>;
  /** Holds a pin in the middle, for the user to move the map under. It fits only `centre`. */
  pin?: 'pickup' | 'dropoff' | null;
  onTap?(point: LatLng): void;
  /** A `DriverMarker`, or a component that renders one. */
  children?: ReactNode;
}

const present = (...points: (LatLng | null | undefined)[]): LatLng[] =>
  points.filter((point) => !!point);

export function TripMap(props: TripMapProps): ReactElement {
  const { centre, pickup, dropoff, route, fit, pin, onTap, children } = props;
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const [framing] = useState(() => new Framing());
  const line = useMemo(() => (route ? traceRoute(route).points : []), [route]);
  const pinReports = usePinReports(!!pin, props);

  const trip = fit ?? (pin ? [] : present(pickup, dropoff).concat(line));
  const shown = trip.length ? trip : present(centre);
  useEffect(() => framing.fit(shown));
  useEffect(() => framing.refit(), [framing, top, bottom]);

  return (
    <View
      testID="trip-map"
      style={[StyleSheet.absoluteFill, styles.ground]}
      onLayout={() => framing.refit()}
    >
      <FramingContext value={framing}>
        <MapSurface
          centre={shown[0] ?? HO_CHI_MINH_CITY}
          insets={{ top, bottom }}
          onReady={(camera) => framing.attach(camera)}
          onGesture={() => {
            framing.touch();
            pinReports.lift();
          }}
          onRest={(point) => {
            framing.rest(point);
            pinReports.drop(point);
          }}
          onTap={(point) => {
            if (pin) {
              pinReports.lift();
              framing.moveTo(point);
            }
            onTap?.(point);
          }}
        >
          {route && <RouteLine points={line} byRoad={route.byRoad} />}
          {pickup && pin !== 'pickup' && (
            <SurfaceMarker
              testID="map-pickup"
              position={pickup}
              size={MARKER_SIZE}
              anchor="centre"
              zIndex={3}
            >
              <PickupDot />
            </SurfaceMarker>
          )}
          {dropoff && pin !== 'dropoff' && (
            <SurfaceMarker
              testID="map-dropoff"
              position={dropoff}
              size={MARKER_SIZE}
              anchor="foot"
              zIndex={4}
            >
              <Pin colour={MAP_COLOURS.dropoff} />
            </SurfaceMarker>
          )}
          {children}
        </MapSurface>
      </FramingContext>
      {pin && (
        <CentrePin colour={MAP_COLOURS[pin]} lifted={pinReports.lifted} insets={{ top, bottom }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: MAP_COLOURS.land } });
