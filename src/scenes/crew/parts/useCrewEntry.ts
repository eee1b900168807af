import {useState} from 'react';

import {setMyName} from 'data/redux/players/thunks';
import {findNameError, MY_PLAYER_ID, normalizeName} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useCrewCommand} from './useCrewCommand';

export type CrewEntry = {
  memberName: string;
  hasSubmitted: boolean;
  isBusy: boolean;
  setMemberName(text: string): void;
  /** Runs `enterCrew` if the user's name and the rest of the form are valid, then opens the crew. */
  submitEntry(
    crewId: string,
    isFormValid: boolean,
    enterCrew: (memberName: string) => Promise<void>,
  ): void;
};

/** What creating and joining share: the user's name, and the scene that follows. */
export function useCrewEntry(shouldReturn = false): CrewEntry {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCrewCommand();
  const myName = usePlayerNames().findName(MY_PLAYER_ID);
  const [memberName, setMemberName] = useState(myName ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return {
    memberName,
    hasSubmitted,
    isBusy: isRunning,
    setMemberName,
    submitEntry(crewId, isFormValid, enterCrew) {
      setHasSubmitted(true);
      if (!isFormValid || findNameError(memberName)) {
        return;
      }
      runCommand(async () => {
        if (myName === null) {
          await dispatch(setMyName(memberName));
        }
        await enterCrew(normalizeName(memberName));
        // The user can go back while the request runs.
        if (!navigation.isFocused()) {
          return;
        }
        if (shouldReturn) {
          navigation.goBack();
        } else {
          navigation.replace('Crew', {crewId});
        }
      });
    },
  };
}
