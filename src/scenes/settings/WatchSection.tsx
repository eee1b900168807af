import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

const STATUS_COLORS = {
  reachable: colors.teamA,
  unreachable: colors.textSecondary,
  unpaired: colors.textSecondary,
  notInstalled: colors.highlight,
  incompatible: colors.highlight,
};

export function WatchSection(): ReactElement {
  const status = useAppSelector(({watch}) =>
    watch.isIncompatible ? 'incompatible' : watch.status,
  );
  return (
    <>
      <SectionLabel label={translate('watch.section')} />
      <Card padding="rows">
        <ListRow
          leading={<Icon icon={Watch} color={STATUS_COLORS[status]} />}
          title={translate(`watch.status.${status}.title`)}
          subtitle={translate(`watch.status.${status}.hint`)}
        />
      </Card>
    </>
  );
}
