import type { LatLng } from '@multiservice/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
} from 'react-native-maps';
import { GOOGLE_MAP_STYLE } from './map-colours';
import {
  FRAME_MARGIN,
  STREET_ZOOM,
  type SurfaceLineProps,
  type SurfaceMarkerProps,
  type SurfaceProps,
} from './surface-props';

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
const toLatLng = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: longitude,
});

export function MapSurface(props: SurfaceProps): ReactElement {
  const { centre, insets, onReady, onGesture, onRest, onTap, children } = props;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState({
    center: toCoordinate(centre),
    zoom: STREET_ZOOM,
    heading: 0,
    pitch: 0,
  });
  const [ready, setReady] = useState(false);

  const handOverCamera = (): void => {
    setReady(true);
    onReady({
      show: ({ south, west, north, east }, animated) =>
        map.current?.fitToCoordinates(
          [toCoordinate({ lat: south, lng: west }), toCoordinate({ lat: north, lng: east })],
          { edgePadding: FRAME_MARGIN, animated },
        ),
      centreOn: (point, animated) =>
        map.current?.[animated ? 'animateCamera' : 'setCamera']({ center: toCoordinate(point) }),
    });
  };

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      customMapStyle={GOOGLE_MAP_STYLE}
      // Padding also lifts Google's logo above the sheet. Android can take it only once ready.
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={handOverCamera}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
      onRegionChangeComplete={(region) => onRest(toLatLng(region))}
      onPress={({ nativeEvent }) => onTap(toLatLng(nativeEvent.coordinate))}
    >
      {children}
    </MapView>
  );
}

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, foot: { x: 0.5, y: 1 } };
const FIRST_DRAWING_MS = 1000;

export function SurfaceMarker(props: SurfaceMarkerProps): ReactElement {
  const { testID, position, anchor, heading, zIndex, children } = props;
  // A tracked marker is copied to a bitmap on every frame, which flickers and drains the battery.
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), FIRST_DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      testID={testID}
      coordinate={toCoordinate(position)}
      anchor={ANCHORS[anchor]}
      rotation={heading}
      zIndex={zIndex}
      tracksViewChanges={drawing}
    >
      {children}
    </Marker>
  );
}

const DASHES = [10, 10];

export function SurfaceLine(props: SurfaceLineProps): ReactElement {
  const { points, colour, width, dashed, zIndex } = props;
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={colour}
      strokeWidth={width}
      lineDashPattern={dashed ? DASHES : undefined}
      zIndex={zIndex}
    />
  );
}
