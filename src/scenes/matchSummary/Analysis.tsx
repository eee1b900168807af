import type {ReactElement, ReactNode} from 'react';

import {Columns} from 'components/Columns';
import {LockedPreview} from 'components/LockedPreview';
import {MomentumGraph} from 'components/MomentumGraph';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {CoachCard} from './CoachCard';
import {HeartRateCard} from './HeartRateCard';
import {LongestRalliesCard} from './LongestRalliesCard';
import {MomentumCard} from './MomentumCard';
import {SectionCard} from './SectionCard';
import {ServersCard} from './ServersCard';
import {ShotsCard} from './ShotsCard';
import {StatisticsCard} from './StatisticsCard';
import type {Summary} from './useMatchSummaryViewModel';
import {WorkoutTiles} from './WorkoutTiles';

type AnalysisProps = {
  summary: Summary;
  isLocked: boolean;
  onUnlock(): void;
  /** The result, which leads the first column. */
  children: ReactNode;
};

export function Analysis({
  summary,
  isLocked,
  onUnlock,
  children,
}: AnalysisProps): ReactElement {
  const {match, analysis, drill, shots, health} = summary;
  const {rallies} = analysis;
  const {sport} = match.setup.rules;

  if (rallies.length === 0) {
    const reason = match.source === 'manual' ? 'entered' : 'noRallies';
    return (
      <>
        {children}
        <SectionCard title={translate('insights.noAnalysis.title')}>
          <Text tone="secondary">
            {translate(`insights.noAnalysis.${reason}`)}
          </Text>
        </SectionCard>
      </>
    );
  }

  if (isLocked) {
    return (
      <Columns
        first={children}
        second={
          <LockedPreview
            title={translate('insights.locked.title')}
            message={translate('insights.locked.message')}
            onUnlock={onUnlock}>
            <SectionCard title={translate('insights.momentum.title')}>
              <MomentumGraph rallies={rallies} height={120} />
            </SectionCard>
          </LockedPreview>
        }
      />
    );
  }

  return (
    <>
      <Columns
        first={
          <>
            {children}
            <CoachCard sport={sport} rallies={rallies} drill={drill} />
            <MomentumCard sport={sport} analysis={analysis} />
          </>
        }
        second={
          <>
            <StatisticsCard sport={sport} teams={analysis.teams} />
            <ServersCard setup={match.setup} teams={analysis.teams} />
          </>
        }
      />
      <Columns
        first={
          <>
            <LongestRalliesCard rallies={rallies} shots={shots} />
            {shots.length > 0 && <ShotsCard shots={shots} />}
          </>
        }
        second={
          <>
            {health && <HeartRateCard rallies={rallies} health={health} />}
            <WorkoutTiles health={health} shots={shots} />
          </>
        }
      />
    </>
  );
}
