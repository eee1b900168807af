import type {Migration} from '../migrate';

export const insightsMigration: Migration = [];
