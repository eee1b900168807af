import Cast from 'lucide-react-native/icons/cast';
import Monitor from 'lucide-react-native/icons/monitor';
import Tablet from 'lucide-react-native/icons/tablet';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

export function DisplaySection(): ReactElement {
  const navigation = useStackNavigation();
  const status = useAppSelector(state => state.display.pairing?.status);
  return (
    <>
      <SectionLabel label={translate('display.title')} />
      <Card padding="rows">
        <ListRow
          icon={Monitor}
          title={translate('display.open.title')}
          subtitle={translate('display.open.hint')}
          onPress={() => navigation.navigate('CourtDisplay')}
        />
        <ListRow
          icon={Cast}
          title={translate('display.pair.title')}
          subtitle={translate(
            status ? `display.status.${status}.title` : 'display.pair.hint',
          )}
          onPress={() => navigation.navigate('PairDisplay')}
        />
        <ListRow
          icon={Tablet}
          title={translate('display.receive.title')}
          subtitle={translate('display.receive.hint')}
          onPress={() => navigation.navigate('SecondDisplay')}
        />
      </Card>
    </>
  );
}
