import type {CloudFailure} from 'features/sync';

export class SyncStoreError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure) {
    super(`The cloud store is unavailable: ${failure}`);
    this.name = 'SyncStoreError';
    this.failure = failure;
  }
}

/** The app's private directory in the user's cloud. A known failure rejects with `SyncStoreError`. */
export type SyncStore = {
  provider: 'icloud' | 'googleDrive';
  /** It survives restarts, and system backups leave it out. */
  getInstallationId(): Promise<string>;
  /** Lets the user sign in or change the account. Cancelling is not an error. */
  signIn(): Promise<void>;
  /** Starts each sync. The other file functions use the account that it found. */
  listFiles(): Promise<string[]>;
  /** Null when the file is gone, or the system has yet to download it. */
  readFile(name: string): Promise<string | null>;
  /** `text` is ASCII. */
  writeFile(name: string, text: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(name: string): Promise<void>;
};
