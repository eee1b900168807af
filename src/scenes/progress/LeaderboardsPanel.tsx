import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {ActionChips} from 'components/ActionChips';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CourtLines} from 'components/CourtLines';
import {QueryContent} from 'components/QueryContent';
import {Text} from 'components/Text';
import {
  LEADERBOARD_KEYS,
  type LeaderboardKey,
  type LeaderboardScope,
} from 'features/leaderboards';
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
  /** Absent while the user is signed out. */
  onOpen?(scope: LeaderboardScope): void;
};

function BoardCard({boardKey, score, onOpen}: BoardCardProps): ReactElement {
  const {sport, color} = BOARD_ARTWORK[boardKey];
  return (
    <Card className="gap-2">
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
      <View>
        <Text variant="label" tone="secondary">
          {translate(`leaderboards.boards.${boardKey}`)}
        </Text>
        <Text variant="display">{formatNumber(score)}</Text>
      </View>
      {onOpen && (
        <ActionChips
          actions={(['friends', 'global'] as const).map(scope => ({
            label: translate(`leaderboards.scope.${scope}`),
            icon: scope === 'friends' ? Users : Globe,
            onPress: () => onOpen(scope),
          }))}
        />
      )}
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
      <QueryContent query={viewModel.statusQuery} skeletonHeights={[190]}>
        {status =>
          status !== 'signedIn' && (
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
              onOpen={
                isSignedIn
                  ? scope => viewModel.openLeaderboard(key, scope)
                  : undefined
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
