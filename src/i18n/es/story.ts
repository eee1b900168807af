import type {story as english} from 'i18n/en/story';

export const story: typeof english = {};
