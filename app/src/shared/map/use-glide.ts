import {
  lineAhead,
  metresBetween,
  pointAlong,
  progressAlong,
  traceLine,
  type LatLng,
  type RouteTrace,
} from '@multiservice/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const FRAME_MS = 33;
const GLIDE_MS = { least: 300, most: 4000 };
/** Less than this is a standing phone's jitter, which must not spin the vehicle round. */
const LEAST_TURNING_M = 5;
/** More than this is a correction, not a drive. */
const JUMP_M = 3000;
/** The vehicle points from this far behind it to this far ahead, which rounds its corners. */
const WHEELBASE_M = 10;

interface Pose {
  position: LatLng;
  heading: number;
}

function headingBetween(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

const headingAlong = (way: RouteTrace, metres: number): number =>
  headingBetween(pointAlong(way, metres - WHEELBASE_M), pointAlong(way, metres + WHEELBASE_M));

/** Round the route's corners when the driver has advanced on it, and otherwise straight. */
function wayBetween(from: LatLng, to: LatLng, route: RouteTrace | undefined): LatLng[] {
  if (!route) return [from, to];
  const [start, end] = [progressAlong(route, from), progressAlong(route, to)];
  if (start.offRoute || end.offRoute || end.remainingM >= start.remainingM) return [from, to];
  return [from, ...lineAhead(route, start.remainingM, end.remainingM).slice(1, -1), to];
}

/**
 * Moves to each new position over the time that the last one took to come. It runs in JavaScript
 * because Google's map on iOS cannot animate a marker.
 */
export function useGlide({ lat, lng }: LatLng, route?: RouteTrace): Pose {
  const [pose, setPose] = useState<{ position: LatLng; heading?: number }>({
    position: { lat, lng },
  });
  const heardAt = useRef<number>(undefined);
  const wayTo = useEffectEvent((to: LatLng) =>
    metresBetween(pose.position, to) > JUMP_M ? [to] : wayBetween(pose.position, to, route),
  );

  useEffect(() => {
    const startedAt = Date.now();
    const previous = heardAt.current;
    heardAt.current = startedAt;
    if (previous === undefined) return;
    const glideMs = Math.min(GLIDE_MS.most, Math.max(GLIDE_MS.least, startedAt - previous));
    const way = traceLine(wayTo({ lat, lng }), glideMs / 1000);
    const timer = setInterval(() => {
      const share = (Date.now() - startedAt) / glideMs;
      if (share >= 1) clearInterval(timer);
      const metres = way.lengthM * Math.min(1, share);
      setPose(({ heading }) => ({
        position: pointAlong(way, metres),
        heading: way.lengthM < LEAST_TURNING_M ? heading : headingAlong(way, metres),
      }));
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng]);

  return { position: pose.position, heading: pose.heading ?? (route ? headingAlong(route, 0) : 0) };
}
