export function createFakeLocale(languageTags = ['en-GB']) {
  return {getLanguageTags: () => languageTags, isMetric: () => true};
}
