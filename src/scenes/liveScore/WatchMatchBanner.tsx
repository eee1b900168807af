import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Match} from 'features/matches';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {useWatchMatchViewModel} from './useWatchMatchViewModel';

/** The state of the link during a match that the watch scores, and the takeover. */
export function WatchMatchBanner({match}: {match: Match}): ReactElement {
  const viewModel = useWatchMatchViewModel(match.id);
  const {linkState} = viewModel;
  const text = translate(`watch.banner.${linkState}`);
  const action = {
    label: translate('watch.banner.takeOver'),
    onPress: () => viewModel.setIsConfirming(true),
  };
  return (
    <View className="pb-2">
      {linkState === 'scoring' ? (
        <View className="flex-row items-center gap-2 rounded-md bg-card pl-3">
          <Icon icon={Watch} color={colors.teamA} size={17} />
          <Text variant="captionStrong" className="flex-1 py-2">
            {text}
          </Text>
          <Button {...action} variant="plain" size="small" />
        </View>
      ) : (
        <Banner icon={Watch} text={text} action={action} />
      )}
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
