import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {CourtIllustration} from './CourtIllustration';
import {RestoreButton} from './SyncPrompts';

type FirstUseProps = {onNewMatch(): void; onNewNight(): void};

export function FirstUse({
  onNewMatch,
  onNewNight,
}: FirstUseProps): ReactElement {
  return (
    <View className="grow justify-center gap-3">
      <CourtIllustration />
      <Text role="heading" variant="title" className="text-center">
        {translate('home.empty.title')}
      </Text>
      <Text tone="secondary" className="-mt-1 mb-3 px-4 text-center">
        {translate('home.empty.message')}
      </Text>
      <Button
        label={translate('home.newMatch')}
        icon={Play}
        onPress={onNewMatch}
      />
      <Button
        label={translate('home.newNight')}
        variant="secondary"
        icon={Trophy}
        iconColor={colors.highlight}
        onPress={onNewNight}
      />
      <RestoreButton />
    </View>
  );
}
