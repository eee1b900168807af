import type {people as english} from 'i18n/en/people';

export const people: typeof english = {};
