import { SECOND_MS, type LatLng } from '@multiservice/domain';
import type { LocationObject } from 'expo-location';
import { currentFix } from './location';
import { watchFixes } from './tracking';

export interface Fix extends LatLng {
  takenAt: number;
}

const QUIET_MS = 3 * SECOND_MS;

export const toFix = ({ coords, timestamp }: LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  takenAt: timestamp,
});

/**
 * Gives a fresh fix every few seconds until the returned function is called. A phone at rest may
 * volunteer none, so it is asked: repeating the last one would pass a dead receiver off as live.
 */
export function followPosition(onFix: (fix: Fix) => void): () => void {
  let following = true;
  let asking: ReturnType<typeof setTimeout> | undefined;
  function askIn(ms: number): void {
    clearTimeout(asking);
    if (following) asking = setTimeout(() => currentFix().then(hear, () => askIn(QUIET_MS)), ms);
  }
  function hear(location: LocationObject): void {
    if (following) onFix(toFix(location));
    askIn(QUIET_MS);
  }
  const stopWatching = watchFixes(hear);
  askIn(0);
  return () => {
    following = false;
    clearTimeout(asking);
    stopWatching();
  };
}
