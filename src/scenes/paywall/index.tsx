import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Button} from 'components/Button';
import {ErrorState} from 'components/ErrorState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {breakpoints, gradients} from 'theme/tokens';

import {Benefits} from './Benefits';
import {PlanOption} from './PlanOption';
import {PurchaseFooter} from './PurchaseFooter';
import {
  usePaywallViewModel,
  type PaywallViewModel,
} from './usePaywallViewModel';

function Plans({viewModel}: {viewModel: PaywallViewModel}): ReactElement {
  if (viewModel.isStoreUnreachable) {
    return (
      <ErrorState
        title={translate('paywall.unreachable.title')}
        message={translate('paywall.unreachable.message')}
        onRetry={viewModel.reloadProducts}
      />
    );
  }
  if (!viewModel.products) {
    return <Skeleton heights={[68, 68, 68]} />;
  }
  return (
    <View
      role="radiogroup"
      aria-label={translate('paywall.plans')}
      className="gap-3">
      {viewModel.products.map(product => (
        <PlanOption
          key={product.id}
          product={product}
          isSelected={product === viewModel.selectedProduct}
          onSelect={() => viewModel.selectProduct(product.id)}
        />
      ))}
    </View>
  );
}

export default function Paywall(): ReactElement {
  const viewModel = usePaywallViewModel();
  const isShortScreen = useWindowDimensions().height < breakpoints.short;
  const benefits = <Benefits reason={viewModel.reason} />;
  return (
    <Screen
      title={translate('paywall.tag')}
      backgroundGradient={gradients.paywall}
      header={
        <View className="min-h-14 flex-row items-center justify-between pl-4">
          <IconButton
            icon={X}
            label={translate('common.close')}
            onPress={viewModel.close}
          />
          <Button
            label={translate('paywall.restore')}
            variant="plain"
            size="small"
            isDisabled={viewModel.isBusy}
            onPress={viewModel.restore}
          />
        </View>
      }
      footer={<PurchaseFooter viewModel={viewModel} />}>
      <View className="flex-row">
        <Tag label={translate('paywall.tag')} />
      </View>
      <Text
        role="heading"
        variant={isShortScreen ? 'figure' : 'display'}
        isCompact>
        {translate(`paywall.headline.${viewModel.reason ?? 'general'}`)}
      </Text>
      {/* On a short screen the benefits would push every plan out of view. */}
      {!isShortScreen && benefits}
      <Plans viewModel={viewModel} />
      {isShortScreen && benefits}
    </Screen>
  );
}
