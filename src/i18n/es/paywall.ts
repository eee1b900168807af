import type {paywall as english} from 'i18n/en/paywall';

export const paywall: typeof english = {};
