import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {QueryContent} from 'components/QueryContent';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {useGetCrewLeaderboardQuery} from 'data/redux/crews/queries';
import {
  MATCH_POINTS,
  NIGHT_POINTS,
  type Crew,
  type LeaderboardPeriod,
} from 'features/crews';
import {translate} from 'i18n';

import {LeaderboardTable} from './LeaderboardTable';

const PERIODS: LeaderboardPeriod[] = ['all', 'recent'];
const SKELETON_HEIGHTS = [92, 260];

function Formula(): ReactElement {
  const [first, second, third, other] = NIGHT_POINTS;
  return (
    <Card className="gap-1.5">
      <Text role="heading" variant="label" tone="secondary">
        {translate('crews.leaderboard.formula')}
      </Text>
      <Text>{translate('crews.leaderboard.matchFormula', MATCH_POINTS)}</Text>
      <Text>
        {translate('crews.leaderboard.nightFormula', {
          first,
          second,
          third,
          other,
        })}
      </Text>
      <Text variant="caption" tone="secondary">
        {translate('crews.leaderboard.linkFormula')}
      </Text>
    </Card>
  );
}

export function Leaderboard({crew}: {crew: Crew}): ReactElement {
  const [period, setPeriod] = useState<LeaderboardPeriod>('all');
  const query = useGetCrewLeaderboardQuery({crewId: crew.id, period});
  return (
    <ScrollView contentContainerClassName="grow gap-3 px-4 pb-6 pt-2">
      {crew.status === 'active' && crew.historyCursor !== null && (
        <Banner
          icon={RefreshCw}
          text={translate('crews.leaderboard.loading')}
        />
      )}
      <SegmentedControl<LeaderboardPeriod>
        label={translate('crews.leaderboard.period.label')}
        options={PERIODS.map(value => ({
          value,
          label: translate(`crews.leaderboard.period.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {rows =>
          rows.some(row => row.playedCount > 0) ? (
            <LeaderboardTable crew={crew} rows={rows} />
          ) : (
            <EmptyState
              icon={Trophy}
              title={translate('crews.leaderboard.emptyTitle')}
              message={translate('crews.leaderboard.emptyMessage')}
            />
          )
        }
      </QueryContent>
      <Formula />
    </ScrollView>
  );
}
