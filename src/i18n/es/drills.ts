import type {drills as english} from 'i18n/en/drills';

export const drills: typeof english = {};
