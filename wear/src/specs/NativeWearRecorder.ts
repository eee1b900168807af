import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeReading = {
  bpm: number | null;
  averageBpm: number | null;
  calories: number | null;
};

export interface Spec extends TurboModule {
  startRecording(matchId: string, shouldRecordMotion: boolean): Promise<void>;
  pauseRecording(): Promise<void>;
  /** Resolves with a `Recording` as JSON. */
  finishRecording(matchId: string): Promise<string>;
  deleteRecordingsExcept(matchIds: string[]): Promise<void>;
  readonly onReading: CodegenTypes.EventEmitter<NativeReading>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearRecorder');
