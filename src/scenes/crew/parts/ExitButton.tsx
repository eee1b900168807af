import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {exitCrew} from 'data/redux/crews/membershipThunks';
import {isCrewOwner, type Crew} from 'features/crews';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {formatCrewName} from 'i18n/crewText';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useCrewCommand} from './useCrewCommand';

function getExitKind(crew: Crew): 'delete' | 'leave' | 'forget' {
  if (crew.status !== 'active') {
    return 'forget';
  }
  return isCrewOwner(crew) ? 'delete' : 'leave';
}

/** Deletes an owned crew, leaves another's, or removes one that has ended. */
export function ExitButton({crew}: {crew: Crew}): ReactElement {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCrewCommand();
  // The confirmation keeps the crew as the user saw it, in case the owner changes meanwhile.
  const [crewToExit, setCrewToExit] = useState<Crew | null>(null);
  const kind = getExitKind(crewToExit ?? crew);
  const label = translate(`crews.members.${kind}`);
  return (
    <>
      <Button
        label={label}
        icon={kind === 'leave' ? LogOut : Trash2}
        variant="danger"
        onPress={() => setCrewToExit(crew)}
      />
      {crewToExit && (
        <ConfirmSheet
          title={translate(`crews.members.${kind}Title`, {
            crew: formatCrewName(crew),
          })}
          message={translate(`crews.members.${kind}Message`)}
          confirmLabel={label}
          isBusy={isRunning}
          onConfirm={() =>
            runCommand(async () => {
              await dispatch(exitCrew(crewToExit));
              navigation.popTo('Tabs', {tab: 'crews'});
            })
          }
          onClose={() => setCrewToExit(null)}
        />
      )}
    </>
  );
}
