import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';

import {StatTileGrid} from 'components/StatTileGrid';
import type {MatchHealth} from 'features/health';
import {getTopSmashSpeed, type Shot} from 'features/shots';
import {useUnits} from 'hooks/useUnits';
import {formatDistance, formatNumber, formatSpeed, translate} from 'i18n';
import {colors} from 'theme/tokens';

type WorkoutTilesProps = {health: MatchHealth | null; shots: readonly Shot[]};

export function WorkoutTiles({health, shots}: WorkoutTilesProps): ReactElement {
  const units = useUnits();
  const topSmashKmh = getTopSmashSpeed(shots);
  return (
    <StatTileGrid
      tiles={[
        topSmashKmh
          ? {
              icon: Zap,
              color: colors.highlight,
              value: formatSpeed(topSmashKmh, units),
              label: translate('insights.workout.topSmash'),
            }
          : null,
        health?.calories
          ? {
              icon: Flame,
              color: colors.teamB,
              value: translate('insights.workout.kilocalories', {
                value: formatNumber(health.calories),
              }),
              label: translate('insights.workout.calories'),
            }
          : null,
        health?.stepCount
          ? {
              icon: Footprints,
              color: colors.teamA,
              value: formatNumber(health.stepCount),
              label: translate('insights.workout.steps'),
            }
          : null,
        health?.distanceMeters
          ? {
              icon: Route,
              color: colors.teamA,
              value: formatDistance(health.distanceMeters, units),
              label: translate('insights.workout.distance'),
            }
          : null,
      ]}
    />
  );
}
