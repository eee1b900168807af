import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';

const PAGE_SECTIONS = {
  privacy: [
    'privacy.account',
    'privacy.health',
    'privacy.cloud',
    'privacy.crews',
    'privacy.crewLimits',
    'privacy.location',
    'privacy.stores',
    'privacy.deletion',
  ],
  terms: [
    'terms.use',
    'terms.subscriptions',
    'terms.expiry',
    'terms.conduct',
    'terms.estimates',
  ],
} as const;

export default function Legal(): ReactElement {
  const {page} = useRouteParams<'Legal'>();
  return (
    <Screen title={translate(`settings.${page}`)}>
      {PAGE_SECTIONS[page].map(section => (
        <Card key={section} className="gap-1">
          <Text role="heading" variant="heading">
            {translate(`legal.${section}.title`)}
          </Text>
          <Text tone="secondary">{translate(`legal.${section}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
