// What only a phone can do for a driver: volunteer fixes, also behind another app or the lock screen.
import { POSITION_SILENT_MS } from '@multiservice/domain';
import { useKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../theme';

const TASK = 'driver-position';
const FIXES = { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 };

/** When the task was started or last ran. Undefined while it is not meant to be running. */
let aliveAt: number | undefined;

/** A watch that cannot start stays silent, like one with no signal. */
export function watchFixes(onFix: (fix: Location.LocationObject) => void): () => void {
  const watching = Location.watchPositionAsync(FIXES, onFix).catch(() => null);
  return () => void watching.then((watch) => watch?.remove());
}

/** Call it as the bundle loads: the system can run the task with no screen mounted. */
export function onBackgroundFix(handler: (fix: Location.LocationObject) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    async ({ data }) => {
      const latest = data?.locations?.at(-1);
      if (!latest) return;
      aliveAt &&= Date.now();
      await handler(latest);
    },
  );
}

// The system refuses to stop a task that it does not know, which is as good as stopped.
const unregister = (): Promise<void> =>
  Location.stopLocationUpdatesAsync(TASK).catch(() => undefined);

export async function stopBackgroundFixes(): Promise<void> {
  aliveAt = undefined;
  await unregister();
}

export type BackgroundFixes = 'running' | 'restarted' | 'refused';

/**
 * Starts the task, or revives it. Started in front and with a visible `notice`, it needs only the
 * while-in-use permission. A dead task can still be listed as started, so silence counts as death.
 */
export async function keepBackgroundFixes(notice: {
  title: string;
  body: string;
}): Promise<BackgroundFixes> {
  const wasAliveAt = aliveAt;
  const isRecent = wasAliveAt !== undefined && Date.now() - wasAliveAt < POSITION_SILENT_MS;
  aliveAt = Date.now();
  try {
    if (isRecent && (await Location.hasStartedLocationUpdatesAsync(TASK))) return 'running';
    await unregister();
    // The driver may have gone off duty meanwhile.
    if (aliveAt === undefined) return 'running';
    await Location.startLocationUpdatesAsync(TASK, {
      ...FIXES,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: colors.primary,
        killServiceOnDestroy: true,
      },
    });
    return wasAliveAt === undefined ? 'running' : 'restarted';
  } catch {
    aliveAt = undefined;
    return 'refused';
  }
}

/** Keeps the screen of a mounted phone on. */
export const useScreenOn = (): void =>
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
