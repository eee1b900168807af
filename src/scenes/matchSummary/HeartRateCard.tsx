import {useMemo, type ReactElement} from 'react';

import type {MatchHealth} from 'features/health';
import {analyzeHeartRate, type RallyRecord} from 'features/insights';
import {formatNumber, translate} from 'i18n';

import {HeartRateGraph} from './HeartRateGraph';
import {RallyReadout} from './RallyReadout';
import {SectionCard} from './SectionCard';
import {useSelectedIndex} from './useSelectedIndex';

type HeartRateCardProps = {
  rallies: readonly RallyRecord[];
  health: MatchHealth;
};

export function HeartRateCard({
  rallies,
  health,
}: HeartRateCardProps): ReactElement | null {
  const heartRate = useMemo(
    () => analyzeHeartRate(rallies, health.heartRateSamples),
    [rallies, health],
  );
  const markers = heartRate?.markers ?? [];
  const [selectedIndex, selectIndex] = useSelectedIndex(markers.length);
  if (!heartRate) {
    return null;
  }
  return (
    <SectionCard
      title={translate('insights.heartRate.title')}
      detail={translate('insights.heartRate.detail', {
        average: formatNumber(heartRate.averageBpm),
        max: formatNumber(heartRate.maxBpm),
      })}>
      <HeartRateGraph
        heartRate={heartRate}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      {markers.length > 0 && (
        <RallyReadout
          rallies={markers.map(marker => marker.rally)}
          selectedIndex={selectedIndex}
          hint={translate('insights.heartRate.hint')}
          detail={
            selectedIndex === null
              ? undefined
              : translate('insights.heartRate.bpm', {
                  value: formatNumber(markers[selectedIndex].bpm),
                })
          }
          onSelect={selectIndex}
        />
      )}
    </SectionCard>
  );
}
