import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {selectIsWatchAppInstalled} from 'data/redux/watch/slice';
import {startMatchOnWatch} from 'data/redux/watch/thunks';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

/** Also offered while the watch is unreachable: the handover waits until its app is opened. */
export function StartOnWatchButton(): ReactElement | null {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const isInstalled = useAppSelector(selectIsWatchAppInstalled);

  async function startOnWatch(): Promise<void> {
    await dispatch(startMatchOnWatch());
    navigation.replace('LiveScore');
  }

  return isInstalled ? (
    <Button
      label={translate('watch.start')}
      icon={Watch}
      variant="secondary"
      isBusy={isRunning}
      onPress={() => runCommand(startOnWatch)}
      className="shrink"
    />
  ) : null;
}
