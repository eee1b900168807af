import {Platform} from 'react-native';
import notifications, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import {translate} from 'i18n';

import type {PushGateway, PushMessage, PushPermission} from '.';

function getPermission({
  authorizationStatus,
}: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;
}

/** Local notifications only: nothing arrives while the app is suspended or closed. */
export function createDevicePushGateway(): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  function emitOpened(notification: Notification | undefined): void {
    const {id: crewId, title = '', body = ''} = notification ?? {};
    if (crewId) {
      handlers.forEach(handler => handler({crewId, title, body}));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitOpened(detail.notification);
    }
  }

  notifications.onForegroundEvent(handleEvent);
  notifications.onBackgroundEvent(handleEvent);

  return {
    register: async () =>
      getPermission(await notifications.requestPermission()),
    getPermission: async () =>
      getPermission(await notifications.getNotificationSettings()),
    async showMessage({crewId, title, body}) {
      const channelId = await notifications.createChannel({
        id: 'crews',
        name: translate('crews.settings.notifications'),
      });
      await notifications.displayNotification({
        id: crewId,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      });
    },
    clearMessages: crewId => notifications.cancelNotification(crewId),
    onMessage(handler) {
      handlers.add(handler);
      // The notification that launched the app was pressed before any handler existed.
      notifications
        .getInitialNotification()
        .then(initial => emitOpened(initial?.notification));
      return () => handlers.delete(handler);
    },
  };
}
