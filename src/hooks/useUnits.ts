import type {Units} from 'i18n';

import {useServices} from './useServices';
import {useAppSelector} from './useStore';

export function useUnits(): Units {
  const {locale} = useServices();
  const units = useAppSelector(state => state.settings.units);
  return units ?? (locale.isMetric() ? 'metric' : 'imperial');
}
