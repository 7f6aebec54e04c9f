import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsInForeground = (): boolean => useSyncExternalStore(watchAppState, isInForeground);

/** Runs each time the app comes back to the front. */
export function useOnForeground(handler: () => void): void {
  const onChange = useEffectEvent(() => {
    if (AppState.currentState === 'active') handler();
  });
  useEffect(() => watchAppState(() => onChange()), []);
}
