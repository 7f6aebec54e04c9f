import type { LatLng } from '@multiservice/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from './map-colours';
import { MARKER_SIZE, Pin } from './marker-art';
import type { MapInsets } from './surface-props';

export interface PinEvents {
  /** The user began to move the pin. `onPinRest` follows. */
  onPinMove?(): void;
  /** Where the user has put the pin. Until the first call it stands on `centre`. */
  onPinRest?(point: LatLng): void;
}

interface PinReports {
  lifted: boolean;
  lift(): void;
  drop(point: LatLng): void;
}

/** Reports only the user's own moves, so that a screen which sets `centre` gets no echo. */
export function usePinReports(active: boolean, { onPinMove, onPinRest }: PinEvents): PinReports {
  const [lifted, setLifted] = useState(false);
  // A jump lifts and drops the pin before React has rendered in between.
  const moving = useRef(false);
  const setMoving = (value: boolean): void => {
    moving.current = value;
    setLifted(value);
  };
  return {
    lifted,
    lift: () => {
      if (!active || moving.current) return;
      setMoving(true);
      onPinMove?.();
    },
    drop: (point) => {
      if (!moving.current) return;
      setMoving(false);
      if (active) onPinRest?.(point);
    },
  };
}

interface CentrePinProps {
  colour: string;
  lifted: boolean;
  insets: MapInsets;
}

const LIFT = 10;

export function CentrePin({ colour, lifted, insets }: CentrePinProps): ReactElement {
  const rise = MARKER_SIZE / 2 + (lifted ? LIFT : 0);
  return (
    <View testID="map-pin" style={[styles.clearPart, insets]}>
      <View style={styles.shadow} />
      <View style={{ transform: [{ translateY: -rise }] }}>
        <Pin colour={colour} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clearPart: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  shadow: {
    position: 'absolute',
    width: 10,
    height: 5,
    borderRadius: 5,
    opacity: 0.4,
    backgroundColor: MAP_COLOURS.vehicle,
  },
});
