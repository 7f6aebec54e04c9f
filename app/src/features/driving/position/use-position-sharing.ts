import { MINUTE_MS, POSITION_STALE_MS, SECOND_MS, type LatLng } from '@multiservice/domain';
import { useEffect, useEffectEvent } from 'react';
import { api, useMeQuery } from '../../../shared/api';
import { useOnForeground } from '../../../shared/device';
import { followPosition, type Fix } from '../../../shared/device/position-feed';
import { keepBackgroundFixes, stopBackgroundFixes } from '../../../shared/device/tracking';
import { useUiLanguage } from '../../../shared/i18n';
import { useAppDispatch } from '../../../shared/store';
import { useStrings } from '../strings';
import { reportFix, startReporting, stopReporting } from './reporter';
import { signalChanged, signalEnded, useSharing } from './slices';

const PIN_REPEAT_MS = 3 * SECOND_MS;

function followPin({ lat, lng }: LatLng, onFix: (fix: Fix) => void): () => void {
  const repeat = (): void => onFix({ lat, lng, takenAt: Date.now() });
  const repeating = setInterval(repeat, PIN_REPEAT_MS);
  repeat();
  return () => clearInterval(repeating);
}

function useFixes(wanted: boolean, pin: LatLng | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!wanted) return;
    const awaitFix = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => dispatch(signalChanged({ lost: true })), POSITION_STALE_MS);
    let silence = awaitFix();
    const onFix = (fix: Fix): void => {
      clearTimeout(silence);
      silence = awaitFix();
      dispatch(signalChanged({ position: { lat: fix.lat, lng: fix.lng }, lost: false }));
      void reportFix(fix);
    };
    const stop = pin ? followPin(pin, onFix) : followPosition(onFix);
    return () => {
      stop();
      clearTimeout(silence);
      dispatch(signalEnded());
    };
  }, [wanted, pin, dispatch]);
}

function useBackgroundTask(wanted: boolean): void {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const keepAlive = (): void => {
    if (wanted)
      void keepBackgroundFixes({ title: t('taskTitle'), body: t('taskBody') }).then((background) =>
        dispatch(signalChanged({ background })),
      );
  };
  const start = useEffectEvent(keepAlive);
  useOnForeground(keepAlive);
  useEffect(() => {
    if (!wanted) return void stopBackgroundFixes();
    start();
    return () => void stopBackgroundFixes();
  }, [wanted]);
}

/** Shares the position while the driver is on duty and has agreed to it, and at no other time. */
export function usePositionSharing(onDuty: boolean): void {
  const dispatch = useAppDispatch();
  const language = useUiLanguage();
  const { consented, pin } = useSharing();
  const sharing = onDuty && (consented || pin !== null);
  // No event says that the driver went offline on another phone.
  const { fulfilledTimeStamp: confirmedAt } = useMeQuery(undefined, {
    pollingInterval: onDuty ? MINUTE_MS : 0,
  });

  // "Off duty" from the server stops the reports. They resume if the next word is otherwise.
  useEffect(() => {
    if (!sharing) return stopReporting();
    startReporting({
      language,
      onOffDuty: () => dispatch(api.util.invalidateTags(['Me', { type: 'Order', id: 'active' }])),
    });
    return stopReporting;
  }, [sharing, language, confirmedAt, dispatch]);
  useFixes(sharing, pin);
  useBackgroundTask(sharing && !pin);
}
