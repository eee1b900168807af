import type {coach as english} from 'i18n/en/coach';

export const coach: typeof english = {};
