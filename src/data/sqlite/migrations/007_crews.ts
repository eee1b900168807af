import type {Migration} from '../migrate';

export const crewsMigration: Migration = [];
