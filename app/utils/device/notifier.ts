import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationTarget, Notifier } from '@/types/device';

const CHANNEL = 'activity';

// Without a handler, a notification raised while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async allow() {
    if (Platform.OS === 'android') {
      // Android 13 asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Requests and messages',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  show({ title, body, target }) {
    void Notifications.scheduleNotificationAsync({
      content: { title, body, data: target },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  onTap(listener) {
    const hear = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as NotificationTarget);
    };
    // A tap that launched the app came before anything listened.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) hear(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
