import {
  startWatchApp,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type {WatchLink, WatchStatus} from '.';

async function getStatus(): Promise<WatchStatus> {
  if (!(await getIsPaired())) {
    return 'unpaired';
  }
  if (!(await getIsWatchAppInstalled())) {
    return 'notInstalled';
  }
  return (await getReachability()) ? 'reachable' : 'unreachable';
}

export function createDeviceWatchLink(): WatchLink {
  return {
    sendFrame({text, delivery}) {
      const payload = {frame: text};
      if (delivery === 'latest') {
        updateApplicationContext(payload);
        return;
      }
      // The system delays user info, so a queued frame tries the immediate channel first.
      sendMessage(payload, undefined, () => {
        if (delivery === 'queued') {
          transferUserInfo(payload);
        }
      });
    },

    launchWatchApp() {
      // The watch ignores `activityType`: it takes the sport from the handover.
      startWatchApp({activityType: WorkoutActivityType.tennis}).catch(
        () => undefined,
      );
    },
    subscribeToFrames(listener) {
      const receivePayload = ({frame}: Record<string, unknown>): void => {
        if (typeof frame === 'string') {
          listener(frame);
        }
      };
      const unsubscribers = [
        watchEvents.addListener('message', (payload, sendReply) => {
          sendReply?.({});
          receivePayload(payload);
        }),
        watchEvents.addListener('user-info', payloads =>
          payloads.forEach(receivePayload),
        ),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },

    subscribeToStatus(listener) {
      const reportStatus = (): Promise<void> => getStatus().then(listener);
      const unsubscribers = [
        watchEvents.addListener('paired', reportStatus),
        watchEvents.addListener('installed', reportStatus),
        watchEvents.addListener('reachability', reportStatus),
      ];
      reportStatus();
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
