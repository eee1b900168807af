import type {
  HealthAccess,
  HealthStore,
  MatchHealth,
  Workout,
  WorkoutPeriod,
} from 'features/health';

export type Health = {
  store: HealthStore;
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission dialog. Call it only while the access is `notRequested`. */
  requestAccess(): Promise<void>;
  /** Opens the place where the user changes the permission, or updates the health store. */
  openSettings(): Promise<void>;
  /** Replaces the workout that this app saved earlier for the same match, so a retry is harmless. */
  saveWorkout(workout: Workout): Promise<void>;
  /** The values stored with the match's workout. Whatever is absent or unreadable is null or empty. */
  readMatchHealth(period: WorkoutPeriod): Promise<MatchHealth>;
};
