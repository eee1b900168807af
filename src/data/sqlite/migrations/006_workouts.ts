import type {Migration} from '../migrate';

export const workoutsMigration: Migration = [];
