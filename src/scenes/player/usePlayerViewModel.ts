import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListPlayerRecordsQuery} from 'data/redux/people/queries';
import {removePlayer, renamePlayer} from 'data/redux/people/thunks';
import {selectPlayers} from 'data/redux/players/selectors';
import type {PlayerRecord} from 'features/people';
import {getNameKey} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

type PlayerSheet = 'rename' | 'merge' | 'remove' | null;

export type PlayerViewModel = {
  playerId: string;
  name: string;
  /** The data is null for a player who is no longer in People. */
  recordQuery: Query<PlayerRecord | null>;
  sheet: PlayerSheet;
  isBusy: boolean;
  setSheet(sheet: PlayerSheet): void;
  findRenameError(name: string): string | null;
  saveName(name: string): void;
  confirmRemoval(): void;
  closeScene(): void;
};

export function usePlayerViewModel(): PlayerViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {playerId} = useRouteParams<'Player'>();
  const {isRunning, runCommand} = useCommand();
  const players = useAppSelector(selectPlayers);
  const {findName} = usePlayerNames();
  const {data: records, isError, refetch} = useListPlayerRecordsQuery();
  const [sheet, setSheet] = useState<PlayerSheet>(null);
  const record =
    records && (records.find(item => item.playerId === playerId) ?? null);

  function closeScene(): void {
    setSheet(null);
    navigation.goBack();
  }

  return {
    playerId,
    name: findName(playerId) ?? '',
    recordQuery: {data: record, isError, refetch},
    sheet,
    isBusy: isRunning,
    setSheet,
    findRenameError(name) {
      const playersWithName = players.filter(
        player => getNameKey(player.name) === getNameKey(name),
      );
      // The player's own name stays valid, although a merged duplicate can share it.
      if (playersWithName.some(({id}) => id === playerId)) {
        return null;
      }
      const existing =
        playersWithName.find(({isRemoved}) => !isRemoved) ??
        playersWithName.at(0);
      if (!existing) {
        return null;
      }
      const reason = existing.isRemoved ? 'takenByRemoved' : 'taken';
      return translate(`people.rename.${reason}`, {name: existing.name});
    },
    saveName: name =>
      runCommand(async () => {
        await dispatch(renamePlayer(playerId, name));
        setSheet(null);
      }),
    confirmRemoval: () =>
      runCommand(async () => {
        await dispatch(removePlayer(playerId));
        closeScene();
      }),
    closeScene,
  };
}
