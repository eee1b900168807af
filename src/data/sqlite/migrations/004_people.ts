import type {Migration} from '../migrate';

export const peopleMigration: Migration = [];
