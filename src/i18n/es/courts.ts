import type {courts as english} from 'i18n/en/courts';

export const courts: typeof english = {};
