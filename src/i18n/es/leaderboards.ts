import type {leaderboards as english} from 'i18n/en/leaderboards';

export const leaderboards: typeof english = {};
