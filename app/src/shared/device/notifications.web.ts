// In a browser the in-app banner is the only notification.
export const askToNotify = async (): Promise<void> => undefined;
export const notify = async (): Promise<void> => undefined;
export const onNotificationTap = (): (() => void) => () => undefined;
export const clearNotifications = async (): Promise<void> => undefined;
