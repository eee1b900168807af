import type {WatchMeasurements} from 'features/health';
import type {AppLifecycle} from 'services/appLifecycle';
import type {Haptics} from 'services/haptics';
import type {WatchLink} from 'services/watchLink';

/** The current values of a recording. A value that is not measured is null. */
export type Reading = Record<'bpm' | 'averageBpm' | 'calories', number | null>;

export type Recording = Pick<WatchMeasurements, 'health' | 'motionWindows'>;

/** Measures a match and keeps the values across restarts. Every call can be repeated. */
export type Recorder = {
  /** Starts or resumes. It records whatever the user has permitted. */
  startRecording(matchId: string, shouldRecordMotion: boolean): Promise<void>;
  pauseRecording(): Promise<void>;
  /** Stops the recording of the match if it runs. A match without one yields empty values. */
  finishRecording(matchId: string): Promise<Recording>;
  /** Also stops a running recording that `matchIds` does not list. */
  deleteRecordingsExcept(matchIds: string[]): Promise<void>;
  subscribeToReadings(listener: (reading: Reading) => void): () => void;
};

export type Display = {
  isRound: boolean;
  languageTag: string;
  isAmbient(): boolean;
  subscribeToAmbient(listener: () => void): () => void;
  /** While subscribed, the back button calls `listener` and does not leave the app. */
  subscribeToBack(listener: () => void): () => void;
};

/** Everything that the Wear OS app needs from the watch. The entry point passes it in. */
export type WearServices = {
  appLifecycle: AppLifecycle;
  display: Display;
  haptics: Haptics;
  link: WatchLink;
  recorder: Recorder;
  sessionStorage: {
    readSession(): Promise<string | null>;
    writeSession(text: string): Promise<void>;
  };
  createRandomId(): string;
  /** Calls `listener` every 15 s, also while the activity is paused and JavaScript timers stop. */
  subscribeToTicks(listener: () => void): () => void;
};
