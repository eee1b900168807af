import {isSameWeek} from 'date-fns/isSameWeek';
import {isSameYear} from 'date-fns/isSameYear';

import type {MatchOverview} from 'features/matches';
import {formatDate, translate} from 'i18n';

export type HistoryRow = {
  match: MatchOverview;
  /** Set on the first match of each period. */
  periodLabel: string | null;
};

function formatPeriod(timestampMs: number, nowMs: number): string {
  if (isSameWeek(timestampMs, nowMs, {weekStartsOn: 1})) {
    return translate('history.thisWeek');
  }
  const year = isSameYear(timestampMs, nowMs) ? undefined : 'numeric';
  return formatDate(timestampMs, {month: 'long', year});
}

export function createHistoryRows(
  matches: MatchOverview[],
  nowMs: number,
): HistoryRow[] {
  const labels = matches.map(match => formatPeriod(match.startedAt, nowMs));
  return matches.map((match, index) => ({
    match,
    periodLabel: labels[index] === labels[index - 1] ? null : labels[index],
  }));
}
