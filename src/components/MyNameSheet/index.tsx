import type {ReactElement} from 'react';

import {NameSheet} from 'components/NameSheet';
import {setMyName} from 'data/redux/players/thunks';
import {MY_PLAYER_ID} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

export function MyNameSheet({onClose}: {onClose(): void}): ReactElement {
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {findName} = usePlayerNames();
  return (
    <NameSheet
      title={translate('match.picker.yourName')}
      initialName={findName(MY_PLAYER_ID) ?? ''}
      onSubmit={name =>
        runCommand(async () => {
          await dispatch(setMyName(name));
          onClose();
        })
      }
      onClose={onClose}
    />
  );
}
