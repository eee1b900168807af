import type {StoryStat} from 'features/stories';
import {
  formatDuration,
  formatNumber,
  formatPercent,
  formatSpeed,
  type Units,
} from 'i18n';

export function formatStat({id, value}: StoryStat, units: Units): string {
  switch (id) {
    case 'time':
      return formatDuration(value);
    case 'serve':
      return formatPercent(value);
    case 'topSmash':
      return formatSpeed(value, units);
    default:
      return formatNumber(value);
  }
}
