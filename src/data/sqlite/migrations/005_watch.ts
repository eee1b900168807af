import type {Migration} from '../migrate';

export const watchMigration: Migration = [];
