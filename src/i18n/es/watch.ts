import type {watch as english} from 'i18n/en/watch';

export const watch: typeof english = {};
