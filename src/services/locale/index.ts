export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  isMetric(): boolean;
};
