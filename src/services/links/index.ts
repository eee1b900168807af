export type Links = {
  /** Calls `listener` with the link that launched the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
};
