import {useState} from 'react';

import {createCrew, createCrewKey} from 'data/redux/crews/membershipThunks';
import type {PhotoData} from 'features/crews';
import {findNameError, normalizeName} from 'features/players';
import {useAppDispatch} from 'hooks/useStore';
import type {ProfileForm} from 'scenes/crew/parts/ProfileFields';
import {useCrewEntry, type CrewEntry} from 'scenes/crew/parts/useCrewEntry';
import {useRouteParams} from 'scenes/navigation/routes';

type CrewCreateViewModel = ProfileForm & {
  entry: CrewEntry;
  submitForm(): void;
};

export function useCrewCreateViewModel(): CrewCreateViewModel {
  const dispatch = useAppDispatch();
  const entry = useCrewEntry(useRouteParams<'CrewCreate'>()?.shouldReturn);
  const [crewKey] = useState(createCrewKey);
  const [name, setName] = useState('');
  const [photo, setPhoto] = useState<PhotoData | null>(null);

  return {
    entry,
    name,
    photo,
    setName,
    setPhoto,
    submitForm: () =>
      entry.submitEntry(crewKey.id, !findNameError(name), memberName =>
        dispatch(
          createCrew(crewKey, {name: normalizeName(name), photo, memberName}),
        ),
      ),
  };
}
