/** The system keychain. Each function rejects when the keychain is inaccessible. */
export type SecureStorage = {
  /** Resolves with null only when no value is stored under `name`. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
};
