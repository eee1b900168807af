import {useState} from 'react';

import {addDraftPlayers, changeEventDraft} from 'data/redux/events/draftSlice';
import {useGetLastFinishedEventQuery} from 'data/redux/events/queries';
import {startDraftEvent} from 'data/redux/events/thunks';
import {showNotice} from 'data/redux/notice/slice';
import {setMyName} from 'data/redux/players/thunks';
import {
  findDraftError,
  getDraftPlan,
  includesName,
  type DraftPlan,
  type EventDraft,
  type EventRecord,
} from 'features/events';
import {MY_PLAYER_ID, normalizeName} from 'features/players';
import {FREE_NIGHT_PLAYER_LIMIT} from 'features/subscription';
import {useCommand} from 'hooks/useCommand';
import {useLargeEventGate} from 'hooks/useLargeEventGate';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useRepeatEvent} from 'hooks/useRepeatEvent';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatDate, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

type SetupSheet = 'list' | 'myName';

export type EventSetupViewModel = {
  draft: EventDraft;
  plan: DraftPlan;
  defaultName: string;
  /** The user's name if it is among the players. */
  myListedName: string | null;
  nameText: string;
  playersError: string | null;
  /** The event offered for repeating while the draft has no players. */
  repeatableEvent: EventRecord | null;
  isLocked: boolean;
  isStarting: boolean;
  openSheet: SetupSheet | null;
  setOpenSheet(sheet: SetupSheet | null): void;
  setNameText(text: string): void;
  changeDraft(changes: Partial<EventDraft>): void;
  addPlayers(names: string[]): void;
  /** The list starts from the text of the name field, which this clears. */
  addListedPlayers(names: string[]): void;
  removePlayer(name: string): void;
  addMe(): void;
  addMeAs(name: string): void;
  repeatEvent(event: EventRecord): void;
  generateRounds(): void;
};

export function useEventSetupViewModel(): EventSetupViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const draft = useAppSelector(state => state.eventDraft);
  const myName = usePlayerNames().findName(MY_PLAYER_ID);
  const {data: lastEvent = null} = useGetLastFinishedEventQuery();
  const repeatEvent = useRepeatEvent();
  const [nameText, setNameText] = useState('');
  const [openSheet, setOpenSheet] = useState<SetupSheet | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const {playerNames} = draft;
  const plan = getDraftPlan(draft);
  const defaultName = translate('events.setup.defaultName', {
    weekday: formatDate(Date.now(), {weekday: 'long'}),
    type: translate(`events.type.${draft.type}`),
  });
  const error = findDraftError(draft);
  const errorText =
    error &&
    translate(`events.setup.error.${error}`, {
      count: Math.abs(plan.playerCount - playerNames.length),
    });

  const {isLocked, runGated} = useLargeEventGate(
    playerNames.length > FREE_NIGHT_PLAYER_LIMIT,
    () =>
      runCommand(async () => {
        const eventId = await dispatch(startDraftEvent(defaultName));
        navigation.replace('EventRounds', {eventId});
      }),
  );

  function changeDraft(changes: Partial<EventDraft>): void {
    dispatch(changeEventDraft(changes));
  }

  function addPlayers(names: string[]): void {
    setOpenSheet(null);
    dispatch(addDraftPlayers(names));
  }

  return {
    draft,
    plan,
    defaultName,
    myListedName: myName && includesName(playerNames, myName) ? myName : null,
    nameText,
    playersError:
      error === 'tooManyPlayers' || (error === 'tooFewPlayers' && hasSubmitted)
        ? errorText
        : null,
    repeatableEvent: playerNames.length === 0 ? lastEvent : null,
    isLocked,
    isStarting: isRunning,
    openSheet,
    setOpenSheet,
    setNameText,
    changeDraft,
    addPlayers,
    addListedPlayers(names) {
      setNameText('');
      addPlayers(names);
    },
    removePlayer: name =>
      changeDraft({playerNames: playerNames.filter(other => other !== name)}),
    addMe: () => (myName ? addPlayers([myName]) : setOpenSheet('myName')),
    addMeAs: name =>
      runCommand(async () => {
        await dispatch(setMyName(name));
        addPlayers([name]);
      }),
    repeatEvent,
    generateRounds() {
      const name = normalizeName(nameText);
      const text = name
        ? translate('events.setup.error.unaddedName', {name})
        : errorText;
      setHasSubmitted(text !== null);
      if (text) {
        // The field with the error may be scrolled out of view.
        dispatch(showNotice({text, tone: 'error'}));
      } else {
        runGated();
      }
    },
  };
}
