import type {badges as english} from 'i18n/en/badges';

export const badges: typeof english = {};
