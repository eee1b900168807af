import {clsx} from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {getOfferType, type Product} from 'features/subscription';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type PlanOptionProps = {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
};

export function PlanOption({
  product,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'min-h-17 flex-row items-center gap-3 rounded-lg border-2 px-3.5 py-2 active:opacity-70',
        isSelected
          ? 'border-highlight bg-highlightSurface'
          : 'border-cardBorder bg-card',
      )}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? colors.highlight : colors.textMuted}
        size={22}
      />
      <View className="flex-1">
        <Text variant="bodyStrong">
          {translate(`paywall.plan.${product.id}`)}
        </Text>
        <Text variant="caption" tone="secondary">
          {translate(`paywall.planHint.${getOfferType(product)}`)}
        </Text>
      </View>
      <Text variant="heading" isCompact>
        {product.displayPrice}
      </Text>
    </Pressable>
  );
}
