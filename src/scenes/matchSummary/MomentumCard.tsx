import type {ReactElement} from 'react';

import {MomentumGraph} from 'components/MomentumGraph';
import type {MatchAnalysis} from 'features/insights';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';
import {formatRallyCount} from 'i18n/insightText';

import {RallyReadout} from './RallyReadout';
import {SectionCard} from './SectionCard';
import {useSelectedIndex} from './useSelectedIndex';

type MomentumCardProps = {sport: Sport; analysis: MatchAnalysis};

export function MomentumCard({
  sport,
  analysis: {rallies, teams},
}: MomentumCardProps): ReactElement {
  const [selectedIndex, selectIndex] = useSelectedIndex(rallies.length);
  return (
    <SectionCard
      title={translate('insights.momentum.title')}
      detail={translate('insights.momentum.bestRun', {
        run: formatRallyCount(sport, teams.A.bestRun),
      })}>
      <MomentumGraph
        rallies={rallies}
        height={120}
        hasSetLabels
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      <RallyReadout
        rallies={rallies}
        selectedIndex={selectedIndex}
        hint={translate('insights.momentum.hint')}
        onSelect={selectIndex}
      />
    </SectionCard>
  );
}
