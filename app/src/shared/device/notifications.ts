import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'notices';

/** Asks once. The system does not ask again after a refusal. */
export async function askToNotify(): Promise<void> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Multi Service',
      importance: Notifications.AndroidImportance.HIGH,
    });
  const { status } = await Notifications.getPermissionsAsync();
  if (status === 'undetermined') await Notifications.requestPermissionsAsync();
}

/** Shows a local notification now, if the user allows them. */
export async function notify(body: string, data: Record<string, unknown> = {}): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title: 'Multi Service', body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export function onNotificationTap(handler: (data: Record<string, unknown>) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    handler(notification.request.content.data ?? {}),
  );
  return () => subscription.remove();
}

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
