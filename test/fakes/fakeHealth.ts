import {
  EMPTY_MATCH_HEALTH,
  type HealthAccess,
  type HealthStore,
  type Workout,
  type WorkoutPeriod,
} from 'features/health';

/** Health Connect by default, the store in which the phone writes every workout. */
export function createFakeHealth() {
  const health = {
    store: 'healthConnect' as HealthStore,
    access: 'granted' as HealthAccess,
    /** What the user chooses in the permission dialog. */
    dialogAnswer: 'granted' as HealthAccess,
    isFailing: false,
    dialogCount: 0,
    settingsOpenCount: 0,
    saveCount: 0,
    workouts: [] as Workout[],
    getAccess: async (): Promise<HealthAccess> => health.access,
    async requestAccess() {
      health.dialogCount += 1;
      health.access = health.dialogAnswer;
    },
    async openSettings() {
      health.settingsOpenCount += 1;
    },
    async saveWorkout(workout: Workout) {
      if (health.isFailing || health.access !== 'granted') {
        throw new Error(`Workout of match ${workout.matchId} was refused`);
      }
      health.saveCount += 1;
      health.workouts = [
        ...health.workouts.filter(({matchId}) => matchId !== workout.matchId),
        workout,
      ];
    },
    async readMatchHealth(period: WorkoutPeriod) {
      if (health.isFailing || health.access === 'notRequested') {
        throw new Error(`Reading match ${period.matchId} was refused`);
      }
      const workout: Workout | undefined = health.workouts.find(
        ({matchId}) => matchId === period.matchId,
      );
      return workout?.health ?? EMPTY_MATCH_HEALTH;
    },
  };
  return health;
}
