import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

export function PrivacyNote(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-1 py-1">
      <Icon icon={LockKeyhole} color={colors.teamA} size={18} />
      <Text variant="caption" tone="secondary" className="flex-1">
        {translate('crews.privacyNote')}
      </Text>
    </View>
  );
}
