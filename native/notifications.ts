import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotifications } from '../src/device/notifications';

const RESULTS_CHANNEL = {
  id: 'results',
  name: 'Attendance results',
  importance: AndroidImportance.HIGH,
};

// On Android, notifee parses the title and body as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function createNotifications(): LocalNotifications {
  // notifee requires a background handler. A press only opens the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
    async show({ id, title, body }) {
      await notifee.createChannel(RESULTS_CHANNEL);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          channelId: RESULTS_CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
