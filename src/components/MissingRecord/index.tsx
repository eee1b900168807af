import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

type MissingRecordProps = {icon: LucideIcon; title: string; message: string};

/** The content of a scene whose record no longer exists. */
export function MissingRecord(props: MissingRecordProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button
        label={translate('common.goBack')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
