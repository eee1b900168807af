import {clsx} from 'clsx';
import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Match} from 'features/matches';
import {useChangeAnnouncement} from 'hooks/useChangeAnnouncement';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {useWatchMatchViewModel} from './useWatchMatchViewModel';

/** The state of the link during a match that the watch scores, and the takeover. */
export function WatchMatchBanner({match}: {match: Match}): ReactElement {
  const viewModel = useWatchMatchViewModel(match.id);
  const {linkState} = viewModel;
  const statusText = translate(`watch.banner.${linkState}`);
  useChangeAnnouncement(statusText);
  const isConnected = linkState === 'scoring';
  return (
    <View
      className={clsx(
        'mb-2 flex-row items-center gap-2 rounded-md pl-3',
        isConnected ? 'bg-card' : 'bg-highlightSurface',
      )}>
      <Icon
        icon={Watch}
        color={isConnected ? colors.teamA : colors.highlight}
        size={17}
      />
      <Text
        role="alert"
        variant="captionStrong"
        tone={isConnected ? 'primary' : 'highlight'}
        isCompact
        numberOfLines={2}
        className="flex-1 py-1">
        {statusText}
      </Text>
      <Pressable
        role="button"
        onPress={() => viewModel.setIsConfirming(true)}
        className="min-h-11 max-w-[36%] justify-center px-3 active:opacity-60">
        <Text variant="captionStrong" isCompact className="text-right">
          {translate('watch.banner.takeOver')}
        </Text>
      </Pressable>
      {viewModel.isConfirming && (
        <ConfirmSheet
          title={translate('watch.takeOver.title')}
          message={translate(
            linkState === 'disconnected'
              ? 'watch.takeOver.disconnectedMessage'
              : 'watch.takeOver.message',
          )}
          confirmLabel={translate('watch.takeOver.confirm')}
          isBusy={viewModel.isTakingOver}
          onConfirm={viewModel.takeOver}
          onClose={() => viewModel.setIsConfirming(false)}
        />
      )}
    </View>
  );
}
