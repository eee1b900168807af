import type {Frame} from 'features/watch';

import type {WatchLink, WatchStatus} from '.';
import type {Spec} from './NativeWearDataLayer';

/** The link of the Android phone app and of the Wear OS app. */
export function createDataLayerLink(dataLayer: Spec): WatchLink {
  function transmitFrame({key, text, delivery}: Frame): Promise<void> {
    switch (delivery) {
      case 'immediate':
        return dataLayer.sendMessage(text);
      case 'queued':
        return dataLayer.putQueuedItem(key, text);
      case 'latest':
        return dataLayer.putLatestItem(text);
    }
  }

  return {
    sendFrame(frame) {
      transmitFrame(frame).catch(() => undefined);
    },

    launchWatchApp() {
      dataLayer.launchPeerApp().catch(() => undefined);
    },
    subscribeToFrames(listener) {
      async function readInbox(): Promise<void> {
        // After a failed read the frames stay in the inbox for the next one.
        const frames = await dataLayer.takeFrames().catch(() => []);
        frames.forEach(frame => listener(frame));
      }
      const subscription = dataLayer.onInboxChange(readInbox);
      readInbox();
      return () => subscription.remove();
    },

    subscribeToStatus(listener) {
      async function reportStatus(): Promise<void> {
        // A phone without Wear OS support rejects with API_UNAVAILABLE.
        const status = await dataLayer.getPeerStatus().catch(() => 'unpaired');
        listener(status as WatchStatus);
      }
      const subscription = dataLayer.onPeerChange(reportStatus);
      reportStatus();
      return () => subscription.remove();
    },
  };
}
