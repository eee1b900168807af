import type {Migration} from '../migrate';

export const syncMigration: Migration = [];
