import {useState} from 'react';
import {Keyboard} from 'react-native';

import {showNotice} from 'data/redux/notice/slice';
import {findOrCreatePlayers} from 'data/redux/players/thunks';
import {
  findRosterError,
  listActiveIds,
  setCourtCount,
  setRosterEntry,
  setRoundCount,
  type EventState,
  type RosterEntry,
} from 'features/events';
import {FREE_NIGHT_PLAYER_LIMIT} from 'features/subscription';
import {useCommand} from 'hooks/useCommand';
import {useEventChange} from 'hooks/useEventChange';
import {useLargeEventGate} from 'hooks/useLargeEventGate';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

type EventPlayersViewModel = {
  activeNames: string[];
  nameText: string;
  isLocked: boolean;
  isQuestionOpen: boolean;
  setNameText(text: string): void;
  addPlayer(name: string): void;
  changeEntry(entry: RosterEntry): void;
  changeCourtCount(courtCount: number): void;
  changeRoundCount(roundCount: number): void;
  answerQuestion(hasRoundStarted: boolean): void;
};

export function useEventPlayersViewModel(
  state: EventState,
): EventPlayersViewModel {
  const {event} = state;
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {getPlayerName} = usePlayerNames();
  const changes = useEventChange(state);
  const [nameText, setNameText] = useState('');

  function changeEntry(entry: RosterEntry): void {
    const error = findRosterError(event, entry);
    if (error) {
      dispatch(
        showNotice({text: translate(`events.roster.${error}`), tone: 'error'}),
      );
    } else {
      changes.requestChange(current => setRosterEntry(current, entry));
    }
  }

  // Only the step over the limit needs Pro, so an expiry never locks a larger event.
  const {isLocked, runGated} = useLargeEventGate(
    event.roster.length === FREE_NIGHT_PLAYER_LIMIT,
    (name: string) =>
      runCommand(async () => {
        const [player] = await dispatch(findOrCreatePlayers([name]));
        changeEntry({playerId: player.id, status: 'active'});
      }),
  );

  return {
    activeNames: listActiveIds(event).map(getPlayerName),
    nameText,
    isLocked,
    isQuestionOpen: changes.isQuestionOpen,
    setNameText,
    addPlayer(name) {
      Keyboard.dismiss();
      runGated(name);
    },
    changeEntry,
    changeCourtCount: courtCount =>
      changes.requestChange(current => setCourtCount(current, courtCount)),
    changeRoundCount: roundCount =>
      changes.applyChange(current => setRoundCount(current, roundCount)),
    answerQuestion: changes.answerQuestion,
  };
}
