import type {ReactElement} from 'react';

import {Avatar} from 'components/Avatar';
import {NamePicker} from 'components/NamePicker';
import {Sheet} from 'components/Sheet';
import {selectPlayers} from 'data/redux/players/selectors';
import {findOrCreatePlayers} from 'data/redux/players/thunks';
import {MY_PLAYER_ID} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

type PlayerPickerSheetProps = {
  /** Players who already take part. */
  takenIds: readonly string[];
  /** The caller closes the sheet. */
  onPick(playerId: string): void;
  /** Offers to leave the slot without a name. */
  onClear?(): void;
  onClose(): void;
};

/** Picks a player from People, or adds a new one. */
export function PlayerPickerSheet({
  takenIds,
  onPick,
  onClear,
  onClose,
}: PlayerPickerSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const players = useAppSelector(selectPlayers).filter(
    player => player.name !== '' && !player.isRemoved,
  );

  const createPlayer = (name: string) =>
    runCommand(async () => {
      const [player] = await dispatch(findOrCreatePlayers([name]));
      onPick(player.id);
    });

  return (
    <Sheet title={translate('match.picker.playerTitle')} onClose={onClose}>
      <NamePicker
        items={players}
        takenIds={takenIds}
        renderLeading={({id, name}) => (
          <Avatar name={name} isMe={id === MY_PLAYER_ID} />
        )}
        onPick={onPick}
        onCreate={createPlayer}
        clearAction={
          onClear && {
            label: translate('match.picker.clearPlayer'),
            onPress: onClear,
          }
        }
      />
    </Sheet>
  );
}
