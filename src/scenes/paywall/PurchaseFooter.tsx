import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {TextLink} from 'components/TextLink';
import {getOfferType} from 'features/subscription';
import {translate} from 'i18n';

import type {PaywallViewModel} from './usePaywallViewModel';

const FAILURE_ICONS = {
  cancelled: Info,
  pending: Clock,
  refused: CreditCard,
  offline: WifiOff,
  nothingToRestore: Info,
};

export function PurchaseFooter({
  viewModel,
}: {
  viewModel: PaywallViewModel;
}): ReactElement {
  const {selectedProduct: product, failure} = viewModel;
  return (
    <View className="-mb-3 flex-1 gap-2">
      {failure && (
        <Banner
          icon={FAILURE_ICONS[failure]}
          text={translate(`paywall.outcome.${failure}`)}
        />
      )}
      {product && (
        <>
          <Button
            label={translate(`paywall.action.${getOfferType(product)}`)}
            isBusy={viewModel.isBusy}
            onPress={() => viewModel.purchase(product.id)}
          />
          <Text
            variant="caption"
            tone="secondary"
            isCompact
            className="-mb-3 text-center">
            {translate(`paywall.terms.${getOfferType(product)}`, {
              price: product.displayPrice,
            })}
          </Text>
        </>
      )}
      <View className="flex-row justify-center">
        <TextLink
          label={translate('settings.terms')}
          onPress={() => viewModel.openLegalPage('terms')}
        />
        <TextLink
          label={translate('settings.privacy')}
          onPress={() => viewModel.openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}
