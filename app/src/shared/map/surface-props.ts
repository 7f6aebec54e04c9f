// What the phone's map and the browser's each provide. Everything else here is built on it once.
import type { LatLng } from '@multiservice/domain';
import type { ReactNode } from 'react';

/** The height that cards and sheets cover at each end of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Both moves aim at the part of the map that the insets leave clear. */
export interface Camera {
  show(bounds: Bounds, animated: boolean): void;
  centreOn(point: LatLng, animated: boolean): void;
}

export interface SurfaceProps {
  /** Read once. */
  centre: LatLng;
  insets: MapInsets;
  onReady(camera: Camera): void;
  /** The user began to drag or zoom. */
  onGesture(): void;
  onRest(centre: LatLng): void;
  onTap(point: LatLng): void;
  children: ReactNode;
}

export interface SurfaceMarkerProps {
  testID: string;
  position: LatLng;
  /** The side of the square drawing. */
  size: number;
  /** The part of the drawing that stands on the position. */
  anchor: 'centre' | 'foot';
  /** Degrees clockwise from north. */
  heading?: number;
  zIndex: number;
  /** Drawn once: give the marker a new `key` to change it. */
  children: ReactNode;
}

export interface SurfaceLineProps {
  points: LatLng[];
  colour: string;
  width: number;
  dashed: boolean;
  zIndex: number;
}

export const STREET_ZOOM = 16;
/** Room for the markers at the edge of what is shown. It is even, so one point sits in the middle. */
export const FRAME_MARGIN = { top: 48, bottom: 48, left: 44, right: 44 };
