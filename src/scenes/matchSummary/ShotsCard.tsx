import type {ReactElement} from 'react';

import {shotSchema, type Shot} from 'features/shots';
import {formatNumber, formatPercent, translate} from 'i18n';
import {colors} from 'theme/tokens';

import {BarRow} from './BarRow';
import {SectionCard} from './SectionCard';

export function ShotsCard({shots}: {shots: readonly Shot[]}): ReactElement {
  return (
    <SectionCard
      title={translate('insights.shots.title')}
      detail={translate('insights.shots.count', {count: shots.length})}>
      {shotSchema.shape.type.options.map(type => {
        const count = shots.filter(shot => shot.type === type).length;
        return (
          <BarRow
            key={type}
            label={translate(`insights.shots.${type}`)}
            value={formatNumber(count)}
            detail={formatPercent(count / shots.length)}
            fraction={count / shots.length}
            color={type === 'smash' ? colors.highlight : colors.teamA}
          />
        );
      })}
    </SectionCard>
  );
}
