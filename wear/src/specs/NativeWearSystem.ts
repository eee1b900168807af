import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  isScreenRound(): boolean;
  isAmbient(): boolean;
  getLanguageTag(): string;
  createRandomId(): string;
  /** `timingsMs` alternates between a pause and a pulse, starting with a pause. */
  vibrate(timingsMs: number[]): void;
  readSession(): Promise<string | null>;
  /** Resolves once `text` is on the disk. An interrupted write keeps the previous text. */
  writeSession(text: string): Promise<void>;
  readonly onAmbientChange: CodegenTypes.EventEmitter<boolean>;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearSystem');
