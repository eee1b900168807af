import {createSelector} from '@reduxjs/toolkit';

import {selectPlayers} from 'data/redux/players/selectors';
import type {RootState} from 'data/redux/types';
import {
  dropUnavailablePlayers,
  listLineupIds,
  type Player,
} from 'features/players';
import type {PlayerNames} from 'features/watch';

export function pickPlayerNames(
  players: readonly Player[],
  playerIds: readonly string[],
): PlayerNames {
  return Object.fromEntries(
    players
      .filter(({id, name}) => name !== '' && playerIds.includes(id))
      .map(({id, name}) => [id, name]),
  );
}

/** The `language` is still a preference, which can name the device. */
export const selectWatchPreferences = createSelector(
  [
    (state: RootState) => state.settings.language,
    (state: RootState) => state.watchSettings,
    (state: RootState) => state.matchSetup,
    selectPlayers,
  ],
  (language, wrist, storedDraft, players) => {
    const draft = dropUnavailablePlayers(storedDraft, players);
    const playerNames = pickPlayerNames(players, listLineupIds(draft.lineup));
    return {language, wrist, draft, playerNames};
  },
);

/** Changes when another match becomes live, or the live match gets another writer. */
export function selectLiveMatchKey({liveMatch: {match}}: RootState): string {
  return match ? `${match.id} ${match.writer}` : '';
}
