import {clsx} from 'clsx';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {memo, type ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type UndoButtonProps = {
  isDisabled: boolean;
  isSunlight: boolean;
  onPress(): void;
};

export const UndoButton = memo(function UndoButtonContent({
  isDisabled,
  isSunlight,
  onPress,
}: UndoButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-14 flex-row items-center gap-2 rounded-full border border-controlBorder px-4 active:opacity-60',
        isSunlight ? 'bg-sunlightSurface' : 'bg-card',
        isDisabled && 'opacity-40',
      )}>
      <Icon
        icon={Undo2}
        color={isSunlight ? colors.sunlightText : colors.text}
      />
      <Text
        variant="heading"
        tone={isSunlight ? 'inverse' : 'primary'}
        isCompact>
        {translate('common.undo')}
      </Text>
    </Pressable>
  );
});
