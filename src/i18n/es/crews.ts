import type {crews as english} from 'i18n/en/crews';

export const crews: typeof english = {};
