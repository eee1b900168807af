import type {Migration} from '../migrate';

export const eventsMigration: Migration = [];
