import {I18n} from 'i18n-js';

import {liveScore as englishLiveScore} from 'i18n/en/liveScore';
import {match as englishMatch} from 'i18n/en/match';
import {wear as englishWear} from 'i18n/en/wear';
import {liveScore as spanishLiveScore} from 'i18n/es/liveScore';
import {match as spanishMatch} from 'i18n/es/match';
import {wear as spanishWear} from 'i18n/es/wear';
import type {Language} from 'i18n/language';
import type {TranslationKey, TranslationValues} from 'i18n/translate';

type WearKey = Extract<
  TranslationKey,
  `${'wear' | 'match' | 'liveScore'}.${string}`
>;

export type Translate = (key: WearKey, values?: TranslationValues) => string;

// The phone's `translate` would bundle every topic.
const i18n = new I18n({
  en: {wear: englishWear, match: englishMatch, liveScore: englishLiveScore},
  es: {wear: spanishWear, match: spanishMatch, liveScore: spanishLiveScore},
});

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, {...values, locale: language});
}
