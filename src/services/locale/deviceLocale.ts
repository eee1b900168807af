import {getLocales, usesMetricSystem} from 'react-native-localize';

import type {DeviceLocale} from '.';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    isMetric: usesMetricSystem,
  };
}
