export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'device';

export type Locale = {language: Language; languageTag: string};

/** Picks the catalogue, and the device's regional variant of it for dates and numbers. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLanguageTags: readonly string[],
): Locale {
  const candidates = preference === 'device' ? LANGUAGES : [preference];
  for (const languageTag of deviceLanguageTags) {
    const language = candidates.find(
      candidate => candidate === languageTag.split('-')[0],
    );
    if (language) {
      return {language, languageTag};
    }
  }
  return {language: candidates[0], languageTag: candidates[0]};
}
