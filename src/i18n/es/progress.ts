import type {progress as english} from 'i18n/en/progress';

export const progress: typeof english = {};
