import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/SegmentedControl';
import {SPORTS, type Sport} from 'features/scoring';
import {translate} from 'i18n';

type SportControlProps = {sport: Sport; onChange(sport: Sport): void};

export function SportControl({
  sport,
  onChange,
}: SportControlProps): ReactElement {
  return (
    <SegmentedControl
      label={translate('match.sportLabel')}
      options={SPORTS.map(value => ({
        value,
        label: translate(`match.sport.${value}`),
      }))}
      value={sport}
      onChange={onChange}
    />
  );
}
