import type {ReactElement} from 'react';

import {getWinRate, type TeamStatistics} from 'features/insights';
import {getLineup} from 'features/players';
import {TEAMS, type MatchSetup, type Team} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';
import {formatTally, formatWinRate} from 'i18n/insightText';
import {colors} from 'theme/tokens';

import {BarRow} from './BarRow';
import {SectionCard} from './SectionCard';

type ServersCardProps = {
  setup: MatchSetup;
  teams: Record<Team, TeamStatistics>;
};

/** Renders nothing in singles, where it would repeat the team's figure. */
export function ServersCard({
  setup,
  teams,
}: ServersCardProps): ReactElement | null {
  const {getSlotName} = usePlayerNames();
  if (setup.teamA.length === 1) {
    return null;
  }
  const servers = TEAMS.flatMap(team =>
    teams[team].servers.map((tally, playerIndex) => ({
      team,
      playerIndex,
      tally,
    })),
  ).filter(({tally}) => tally.totalCount > 0);
  return (
    <SectionCard
      title={translate('insights.servers.title')}
      detail={translate('insights.statistics.serve')}>
      {servers.map(({tally, ...slot}) => (
        <BarRow
          key={`${slot.team}${slot.playerIndex}`}
          label={getSlotName(getLineup(setup), slot)}
          value={formatWinRate(tally)}
          detail={formatTally(tally)}
          fraction={getWinRate(tally) ?? 0}
          color={colors[`team${slot.team}`]}
        />
      ))}
    </SectionCard>
  );
}
