import type {wear as english} from 'i18n/en/wear';

export const wear: typeof english = {};
