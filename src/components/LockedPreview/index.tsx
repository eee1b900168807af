import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {GradientFill} from 'components/GradientFill';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

type LockedPreviewProps = {
  title: string;
  message: string;
  onUnlock(): void;
  /** The real content, without controls. Its top shows, fading out. */
  children: ReactNode;
};

export function LockedPreview({
  title,
  message,
  onUnlock,
  children,
}: LockedPreviewProps): ReactElement {
  return (
    <View>
      <View
        aria-hidden
        className="max-h-56 overflow-hidden"
        style={{pointerEvents: 'none'}}>
        <View className="gap-3">{children}</View>
        <GradientFill colors={gradients.fadeOut} direction="vertical" />
      </View>
      <View className="-mt-3 items-center gap-2 px-2">
        <Tag label={translate('common.pro')} />
        <Text role="heading" variant="figure" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
        <Button
          label={translate('common.unlockPro')}
          variant="secondary"
          icon={Lock}
          iconColor={colors.highlight}
          onPress={onUnlock}
          className="mt-2 self-stretch"
        />
      </View>
    </View>
  );
}
