import type {MotionWindow} from 'features/shots';

import type {Reading, Recording, WearServices} from '../../wear/src/services';
import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeWatchLink} from './fakeWatchLink';
import {createListeners} from './listeners';

const CALORIES_PER_MEASUREMENT = 0.15;

function createEmptyRecording(): Recording {
  return {
    health: {
      heartRateSamples: [],
      calories: null,
      stepCount: null,
      distanceMeters: null,
    },
    motionWindows: [],
  };
}

function createFakeRecorder(recordings: Map<string, Recording>) {
  const readings = createListeners<Reading>();
  let active: {matchId: string; shouldRecordMotion: boolean} | null = null;
  return {
    isRecording: () => active !== null,
    /** Adds values to the running recording, if there is one. */
    addMeasurement(bpm: number, windows: MotionWindow[] = []) {
      if (!active) {
        return;
      }
      const recording =
        recordings.get(active.matchId) ?? createEmptyRecording();
      recordings.set(active.matchId, recording);
      const {health, motionWindows} = recording;
      const samples = health.heartRateSamples;
      samples.push({timestampMs: Date.now(), bpm});
      health.calories = samples.length * CALORIES_PER_MEASUREMENT;
      motionWindows.push(...(active.shouldRecordMotion ? windows : []));
      const bpmSum = samples.reduce((sum, sample) => sum + sample.bpm, 0);
      const averageBpm = bpmSum / samples.length;
      readings.emit({bpm, averageBpm, calories: health.calories});
    },
    async startRecording(matchId: string, shouldRecordMotion: boolean) {
      active = {matchId, shouldRecordMotion};
    },
    async pauseRecording() {
      active = null;
    },
    async finishRecording(matchId: string) {
      active = active?.matchId === matchId ? null : active;
      return recordings.get(matchId) ?? createEmptyRecording();
    },
    async deleteRecordingsExcept(matchIds: string[]) {
      active = active && matchIds.includes(active.matchId) ? active : null;
      [...recordings.keys()]
        .filter(matchId => !matchIds.includes(matchId))
        .forEach(matchId => recordings.delete(matchId));
    },
    subscribeToReadings: readings.subscribe,
  };
}

function createFakeDisplay() {
  const ambientListeners = createListeners<void>();
  const backListeners = createListeners<void>();
  let isAmbient = false;
  return {
    isRound: true,
    languageTag: 'en-GB',
    isAmbient: () => isAmbient,
    subscribeToAmbient: ambientListeners.subscribe,
    subscribeToBack: backListeners.subscribe,
    pressBack: backListeners.emit,
    setAmbient(value: boolean) {
      isAmbient = value;
      ambientListeners.emit();
    },
  };
}

/** What a watch keeps when its app is killed. */
export function createFakeWatchDisk() {
  return {
    isFull: false,
    session: null as string | null,
    recordings: new Map<string, Recording>(),
    idCount: 0,
  };
}

/** The services of one process. New services on the same `disk` simulate a restart. */
export function createFakeWearServices(disk = createFakeWatchDisk()) {
  const ticks = createListeners<void>();
  return {
    disk,
    emitTick: ticks.emit,
    ...({
      appLifecycle: createFakeAppLifecycle(),
      display: createFakeDisplay(),
      haptics: createFakeHaptics(),
      link: createFakeWatchLink(),
      recorder: createFakeRecorder(disk.recordings),
      sessionStorage: {
        readSession: async () => disk.session,
        async writeSession(text: string) {
          if (disk.isFull) {
            throw new Error('ENOSPC: no space left on device');
          }
          disk.session = text;
        },
      },
      createRandomId: () => `watch-${++disk.idCount}`,
      subscribeToTicks: ticks.subscribe,
    } satisfies WearServices),
  };
}
