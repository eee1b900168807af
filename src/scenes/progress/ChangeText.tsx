import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {translate} from 'i18n';
import {formatShortDate} from 'i18n/insightText';

type ChangeTextProps = {
  /** In percentage points. */
  change: number;
  /** The date that `change` is measured from, if it is to be named. */
  sinceMs?: number;
};

const CHANGE_STYLES = {
  increase: {sign: '+', tone: 'teamA'},
  decrease: {sign: '−', tone: 'teamB'},
  none: {sign: '±', tone: 'secondary'},
} as const;

export function ChangeText({change, sinceMs}: ChangeTextProps): ReactElement {
  const direction = change > 0 ? 'increase' : 'decrease';
  const {sign, tone} = CHANGE_STYLES[change === 0 ? 'none' : direction];
  const text = `${sign}${Math.abs(change)}`;
  return (
    <Text variant="bodyStrong" tone={tone} isCompact>
      {sinceMs === undefined
        ? text
        : translate('progress.trend.change', {
            change: text,
            date: formatShortDate(sinceMs),
          })}
    </Text>
  );
}
