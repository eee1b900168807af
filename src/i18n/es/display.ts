import type {display as english} from 'i18n/en/display';

export const display: typeof english = {};
