import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement, ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {colors} from 'theme/tokens';

type ChoiceRowProps = {
  title: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
};

export function ChoiceRow({
  title,
  leading,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      onPress={onPress}
      className="active:opacity-60">
      <ListRow
        title={title}
        leading={leading}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? colors.teamA : colors.textMuted}
            size={22}
          />
        }
      />
    </Pressable>
  );
}
