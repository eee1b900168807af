import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Skew} from 'components/Skew';
import {translate} from 'i18n';
import {shadows} from 'theme/tokens';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={translate('common.back')}
      onPress={() => navigation.goBack()}
      className="h-11 w-13 items-center justify-center active:opacity-60">
      <Skew className="absolute inset-0">
        <View
          className="grow rounded-md border border-accent/60 bg-background"
          style={{boxShadow: shadows.backButton}}
        />
      </Skew>
      <Icon icon={ChevronLeft} size={22} />
    </Pressable>
  );
}
