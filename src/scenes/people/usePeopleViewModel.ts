import {useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListPlayerRecordsQuery} from 'data/redux/people/queries';
import {selectPlayers} from 'data/redux/players/selectors';
import {findOrCreatePlayers} from 'data/redux/players/thunks';
import type {PlayerRecord} from 'features/people';
import {filterByName, findByName, MY_PLAYER_ID} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 10;

export type PlayerRow = {name: string; record: PlayerRecord};

type PeopleSheet = 'add' | 'myName' | null;

export type PeopleViewModel = {
  /** The players whose names match `searchText`. */
  rowsQuery: Query<PlayerRow[]>;
  playerCount: number;
  myName: string | null;
  /** Null while the search field is hidden. */
  searchText: string | null;
  sheet: PeopleSheet;
  setSearchText(text: string): void;
  setSheet(sheet: PeopleSheet): void;
  findNewNameError(name: string): string | null;
  addPlayer(name: string): void;
  openPlayer(playerId: string): void;
};

export function usePeopleViewModel(): PeopleViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const {findName} = usePlayerNames();
  const players = useAppSelector(selectPlayers);
  const {data: records, isError, refetch} = useListPlayerRecordsQuery();
  const [typedText, setTypedText] = useState('');
  const [sheet, setSheet] = useState<PeopleSheet>(null);
  const playerCount = records?.length ?? 0;
  const searchText = playerCount >= MIN_SEARCHABLE_COUNT ? typedText : null;

  const rows = useMemo(() => {
    const allRows = records?.map(record => ({
      record,
      name: findName(record.playerId) ?? '',
    }));
    return allRows && filterByName(allRows, searchText ?? '');
  }, [findName, records, searchText]);

  return {
    rowsQuery: {data: rows, isError, refetch},
    playerCount,
    myName: findName(MY_PLAYER_ID),
    searchText,
    sheet,
    setSearchText: setTypedText,
    setSheet,
    findNewNameError(name) {
      const existing = findByName(
        players.filter(({isRemoved}) => !isRemoved),
        name,
      );
      // While the command runs, the new player is already listed.
      return existing && !isRunning
        ? translate('people.alreadyAdded', {name: existing.name})
        : null;
    },
    addPlayer: name =>
      runCommand(async () => {
        await dispatch(findOrCreatePlayers([name]));
        setSheet(null);
      }),
    openPlayer: playerId => navigation.navigate('Player', {playerId}),
  };
}
