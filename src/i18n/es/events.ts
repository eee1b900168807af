import type {events as english} from 'i18n/en/events';

export const events: typeof english = {};
