import type {Frame} from 'features/watch';
import type {WatchStatus} from 'services/watchLink';

import {createListeners} from './listeners';

/** One end of a link. Its owner takes frames from `sentFrames` and delivers them with `receiveFrame`. */
export function createFakeWatchLink() {
  const sentFrames = createListeners<Frame>();
  const receivedFrames = createListeners<string>();
  const statusListeners = createListeners<WatchStatus>();
  let status: WatchStatus = 'unpaired';
  let launchCount = 0;
  return {
    sendFrame: sentFrames.emit,
    launchWatchApp() {
      launchCount += 1;
    },
    subscribeToFrames: receivedFrames.subscribe,
    subscribeToStatus(listener: (status: WatchStatus) => void) {
      listener(status);
      return statusListeners.subscribe(listener);
    },
    sentFrames,
    receiveFrame: receivedFrames.emit,
    getLaunchCount: () => launchCount,
    getStatus: () => status,
    setStatus(value: WatchStatus) {
      status = value;
      statusListeners.emit(value);
    },
  };
}
