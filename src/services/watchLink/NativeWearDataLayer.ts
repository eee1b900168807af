import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a `WatchStatus`. */
  getPeerStatus(): Promise<string>;
  /** Sends `text` with `MessageClient`, to the peers that are reachable now. */
  sendMessage(text: string): Promise<void>;
  /** Stores a `DataClient` item that the receiver deletes. It replaces an undelivered one with the same `key`. */
  putQueuedItem(key: string, text: string): Promise<void>;
  /** Replaces the one `DataClient` item that the receiver never deletes. */
  putLatestItem(text: string): Promise<void>;
  /** Opens the app on the peers that are reachable now. */
  launchPeerApp(): Promise<void>;
  /** Removes the received frames from the inbox and resolves with them, oldest first. */
  takeFrames(): Promise<string[]>;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
  readonly onPeerChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearDataLayer');
