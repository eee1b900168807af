import {useState} from 'react';

import {updateCrewProfile} from 'data/redux/crews/managementThunks';
import type {Crew, PhotoData} from 'features/crews';
import {findNameError, normalizeName} from 'features/players';
import {useAppDispatch} from 'hooks/useStore';
import type {ProfileForm} from 'scenes/crew/parts/ProfileFields';
import {useCrewCommand} from 'scenes/crew/parts/useCrewCommand';
import {useCrewPhoto} from 'scenes/crew/parts/useCrewPhoto';
import {useStackNavigation} from 'scenes/navigation/routes';

type CrewEditViewModel = ProfileForm & {
  isBusy: boolean;
  submitForm(): void;
};

export function useCrewEditViewModel(crew: Crew): CrewEditViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCrewCommand();
  const {uri} = useCrewPhoto(crew.photo);
  const [name, setName] = useState(crew.name ?? '');
  const [photo, setPhoto] = useState<PhotoData | null | 'unchanged'>(
    'unchanged',
  );

  return {
    name,
    photo: photo === 'unchanged' ? crew.photo && {uri} : photo,
    isBusy: isRunning,
    setName,
    setPhoto,
    submitForm() {
      if (!findNameError(name)) {
        runCommand(async () => {
          await dispatch(
            updateCrewProfile(crew.id, {name: normalizeName(name), photo}),
          );
          // The user can go back while the request runs.
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        });
      }
    },
  };
}
