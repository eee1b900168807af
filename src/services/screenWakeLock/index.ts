export type ScreenWakeLock = {
  /** Keeps the screen on until every holder has called the returned function. */
  acquireLock(): () => void;
};
