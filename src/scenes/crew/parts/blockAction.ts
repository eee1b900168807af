import Ban from 'lucide-react-native/icons/ban';

import {translate} from 'i18n';

import type {MenuAction} from './MenuSheet';

export function createBlockAction(
  name: string,
  onPress: MenuAction['onPress'],
): MenuAction {
  return {
    icon: Ban,
    title: translate('crews.menu.block', {name}),
    subtitle: translate('crews.menu.blockHint'),
    isDestructive: true,
    confirmation: {
      title: translate('crews.menu.blockTitle', {name}),
      message: translate('crews.menu.blockMessage'),
      label: translate('crews.menu.blockConfirm'),
    },
    onPress,
  };
}
