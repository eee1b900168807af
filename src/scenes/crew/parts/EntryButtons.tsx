import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

/** The two ways into a first crew. */
export function EntryButtons({
  shouldReturn,
}: {
  shouldReturn?: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <View className="grow gap-2">
      <Button
        label={translate('crews.list.create')}
        icon={Plus}
        onPress={() => navigation.navigate('CrewCreate', {shouldReturn})}
      />
      <Button
        label={translate('crews.list.join')}
        icon={Link}
        variant="secondary"
        onPress={() => navigation.navigate('CrewJoin', {shouldReturn})}
      />
    </View>
  );
}
