// A browser is asked for each fix: while a watch is open, Chromium answers no other request for
// one until the position changes. It has no background task.
export const watchFixes = (): (() => void) => () => undefined;
export const onBackgroundFix = (): void => undefined;
export const stopBackgroundFixes = async (): Promise<void> => undefined;
export const keepBackgroundFixes = async (): Promise<'running'> => 'running';
export const useScreenOn = (): void => undefined;
