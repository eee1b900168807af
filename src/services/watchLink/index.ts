import type {Frame} from 'features/watch';

export type WatchStatus =
  | 'unpaired'
  | 'notInstalled'
  | 'unreachable'
  | 'reachable';

/** The transport between phone and watch. The Wear OS app uses it too, with the phone as its peer. */
export type WatchLink = {
  /** Never fails: the protocol repeats whatever is not confirmed. */
  sendFrame(frame: Frame): void;
  /** Asks the system to open the watch app. Never fails: the user can open it instead. */
  launchWatchApp(): void;
  /** Includes queued frames that arrived earlier. Returns the unsubscribe function. */
  subscribeToFrames(listener: (text: string) => void): () => void;
  /** Reports the current status, then each change. Returns the unsubscribe function. */
  subscribeToStatus(listener: (status: WatchStatus) => void): () => void;
};
