export type NetworkState = {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
