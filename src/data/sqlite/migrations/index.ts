import type {Migration} from '../migrate';
import {matchesMigration} from './001_matches';
import {eventsMigration} from './002_events';
import {insightsMigration} from './003_insights';
import {peopleMigration} from './004_people';
import {watchMigration} from './005_watch';
import {workoutsMigration} from './006_workouts';
import {crewsMigration} from './007_crews';
import {syncMigration} from './008_sync';
import {measurementsMigration} from './health_001_measurements';

export const RECORD_MIGRATIONS: readonly Migration[] = [
  matchesMigration,
  eventsMigration,
  insightsMigration,
  peopleMigration,
  watchMigration,
  workoutsMigration,
  crewsMigration,
  syncMigration,
];

export const HEALTH_MIGRATIONS: readonly Migration[] = [measurementsMigration];
