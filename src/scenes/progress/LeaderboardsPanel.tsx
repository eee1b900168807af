import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CourtLines} from 'components/CourtLines';
import {Icon} from 'components/Icon';
import {QueryContent} from 'components/QueryContent';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {LEADERBOARD_KEYS, type LeaderboardKey} from 'features/leaderboards';
import type {Sport} from 'features/scoring';
import {formatNumber, translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

import {
  useLeaderboardsViewModel,
  type LeaderboardsViewModel,
} from './useLeaderboardsViewModel';

const BOARD_ARTWORK: Record<LeaderboardKey, {sport: Sport; color: string}> = {
  padelWins: {sport: 'padel', color: colors.teamA},
  pickleballWins: {sport: 'pickleball', color: colors.highlight},
  matchesPlayed: {sport: 'padel', color: colors.teamB},
};

type BoardCardProps = {
  boardKey: LeaderboardKey;
  score: number;
  onPress?(): void;
};

function BoardCard({boardKey, score, onPress}: BoardCardProps): ReactElement {
  const {sport, color} = BOARD_ARTWORK[boardKey];
  return (
    <Card onPress={onPress} className="flex-row items-center gap-2">
      <View aria-hidden className="absolute right-0 top-0">
        <Svg width={170} height={160}>
          <CourtLines
            sport={sport}
            stroke={color}
            strokeOpacity={0.25}
            strokeWidth={1.6}
            transform="translate(50 112) rotate(-110) scale(0.8)"
          />
        </Svg>
      </View>
      <View className="flex-1">
        <Text variant="label" tone="secondary">
          {translate(`leaderboards.boards.${boardKey}`)}
        </Text>
        <Text variant="display">{formatNumber(score)}</Text>
      </View>
      {onPress && <Icon icon={ChevronRight} />}
    </Card>
  );
}

function StatusCard({
  status,
  viewModel,
}: {
  status: 'signedOut' | 'notConfigured';
  viewModel: LeaderboardsViewModel;
}): ReactElement {
  const values = {network: viewModel.networkName};
  const canJoin = status === 'signedOut';
  return (
    <Card
      gradient={canJoin ? gradients.highlight : undefined}
      className="gap-1">
      <Text role="heading" variant="figure">
        {translate(`leaderboards.${status}.title`)}
      </Text>
      <Text tone="secondary">
        {translate(`leaderboards.${status}.message`, values)}
      </Text>
      {canJoin && (
        <Button
          label={translate('leaderboards.signedOut.action', values)}
          isBusy={viewModel.isBusy}
          onPress={viewModel.joinNetwork}
          className="mt-2"
        />
      )}
    </Card>
  );
}

/** The user's totals. The system's own screen shows the rankings. */
export function LeaderboardsPanel(): ReactElement {
  const viewModel = useLeaderboardsViewModel();
  const isSignedIn = viewModel.statusQuery.data === 'signedIn';
  return (
    <View className="gap-3">
      <QueryContent query={viewModel.statusQuery} skeletonHeights={[46]}>
        {status =>
          status === 'signedIn' ? (
            <SegmentedControl
              label={translate('leaderboards.scopeLabel')}
              options={(['friends', 'global'] as const).map(value => ({
                value,
                label: translate(`leaderboards.scope.${value}`),
              }))}
              value={viewModel.scope}
              onChange={viewModel.setScope}
            />
          ) : (
            <StatusCard status={status} viewModel={viewModel} />
          )
        }
      </QueryContent>
      <QueryContent
        query={viewModel.scoresQuery}
        skeletonHeights={[87, 87, 87]}>
        {scores =>
          LEADERBOARD_KEYS.map(key => (
            <BoardCard
              key={key}
              boardKey={key}
              score={scores[key]}
              onPress={
                isSignedIn ? () => viewModel.openLeaderboard(key) : undefined
              }
            />
          ))
        }
      </QueryContent>
      <Text variant="caption" tone="secondary" className="text-center">
        {translate('leaderboards.rule')}
      </Text>
      {isSignedIn && (
        <Button
          label={translate('leaderboards.leave')}
          variant="secondary"
          size="small"
          onPress={viewModel.leaveNetwork}
          className="self-center"
        />
      )}
    </View>
  );
}
