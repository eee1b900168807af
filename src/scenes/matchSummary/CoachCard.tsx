import type {ReactElement} from 'react';

import {CoachNote} from 'components/CoachNote';
import {
  findWeakness,
  isCostly,
  MIN_MATCH_RALLY_COUNT,
  type Drill,
  type Weakness,
} from 'features/coach';
import type {RallyRecord} from 'features/insights';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';
import {formatRallyCount, formatTally, formatWinRate} from 'i18n/insightText';

type CoachCardProps = {
  sport: Sport;
  rallies: readonly RallyRecord[];
  drill: Drill | null;
};

function formatNote(
  sport: Sport,
  weakness: Weakness,
): {title: string; detail: string} {
  const {focus, tally, excessLossCount} = weakness;
  const subject = translate(`coach.subject.${sport}.${focus}`);
  if (!isCostly(weakness)) {
    return {
      title: translate('coach.solid.title'),
      detail: translate('coach.solid.detail', {
        subject,
        percent: formatWinRate(tally),
        tally: formatTally(tally),
      }),
    };
  }
  // The note cites the lost rallies, so they are the tally's numerator.
  const lostTally = {...tally, wonCount: tally.totalCount - tally.wonCount};
  return {
    title: translate('coach.weak.title', {
      subject,
      percent: formatWinRate(lostTally),
    }),
    detail: translate('coach.weak.detail', {
      tally: formatTally(lostTally),
      excess: Math.round(excessLossCount),
    }),
  };
}

export function CoachCard({
  sport,
  rallies,
  drill,
}: CoachCardProps): ReactElement {
  const weakness = findWeakness(rallies);
  const note = weakness
    ? formatNote(sport, weakness)
    : {
        title: translate('coach.tooFew.title'),
        detail: translate('coach.tooFew.detail', {
          minimum: formatRallyCount(sport, MIN_MATCH_RALLY_COUNT),
          played: rallies.length,
        }),
      };
  return <CoachNote label={translate('coach.title')} drill={drill} {...note} />;
}
