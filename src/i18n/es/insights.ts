import type {insights as english} from 'i18n/en/insights';

export const insights: typeof english = {};
