import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppSelector} from 'hooks/useStore';
import {formatDate, joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors, gradients} from 'theme/tokens';

export function ProSection(): ReactElement {
  const navigation = useStackNavigation();
  const {entitlements} = useServices();
  const {runCommand} = useCommand();
  const entitlement = useAppSelector(state => state.subscription.entitlement);
  const rowProps = {
    title: translate('paywall.tag'),
    leading: <Icon icon={Crown} color={colors.highlight} size={26} />,
  };

  if (entitlement.tier === 'free') {
    return (
      <Card padding="rows" gradient={gradients.highlight}>
        <ListRow
          {...rowProps}
          subtitle={translate('paywall.settings.upgradeHint')}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      </Card>
    );
  }

  const {product, expiresAt} = entitlement;
  return (
    <Card padding="rows" gradient={gradients.highlight}>
      <ListRow
        {...rowProps}
        subtitle={joinDetails(
          translate(`paywall.plan.${product}`),
          expiresAt !== null &&
            translate('paywall.settings.paidUntil', {
              date: formatDate(expiresAt, {
                day: 'numeric',
                month: 'short',
                year: 'numeric',
              }),
            }),
        )}
      />
      {product !== 'lifetime' && (
        <ListRow
          icon={ExternalLink}
          title={translate('paywall.settings.manage')}
          onPress={() =>
            runCommand(
              () => entitlements.openSubscriptionSettings(product),
              'paywall.outcome.offline',
            )
          }
        />
      )}
    </Card>
  );
}
