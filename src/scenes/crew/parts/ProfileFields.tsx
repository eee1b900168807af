import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {pickCrewPhoto} from 'data/redux/crews/photoThunks';
import {formatPhotoUri, type PhotoData} from 'features/crews';
import {normalizeName} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

import {Emblem} from './CrewEmblem';
import {NameField} from './NameField';

export type ProfileForm = {
  name: string;
  /** The picked photo, or the address of the crew's current one. */
  photo: PhotoData | {uri: string | null} | null;
  setName(text: string): void;
  setPhoto(photo: PhotoData | null): void;
};

/** A crew's photo and name. */
export function ProfileFields({
  form: {name, photo, setName, setPhoto},
  hasSubmitted,
}: {
  form: ProfileForm;
  hasSubmitted: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();

  function pickPhoto(): void {
    runCommand(async () => {
      const picked = await dispatch(pickCrewPhoto('crew'));
      if (picked) {
        setPhoto(picked);
      }
    }, 'crews.photo.pickFailed');
  }

  return (
    <>
      <View className="items-center gap-3 py-2">
        <Emblem
          name={normalizeName(name)}
          uri={photo && ('uri' in photo ? photo.uri : formatPhotoUri(photo))}
          size={104}
        />
        <View className="max-w-full flex-row items-center gap-2">
          <Button
            label={translate(photo ? 'crews.photo.change' : 'crews.photo.add')}
            icon={Camera}
            variant="secondary"
            size="small"
            className="shrink"
            isBusy={isRunning}
            onPress={pickPhoto}
          />
          {photo && (
            <IconButton
              icon={X}
              label={translate('crews.photo.remove')}
              onPress={() => setPhoto(null)}
            />
          )}
        </View>
      </View>
      <NameField
        label={translate('crews.form.name')}
        placeholder={translate('crews.form.namePlaceholder')}
        value={name}
        onChangeText={setName}
        hasSubmitted={hasSubmitted}
      />
    </>
  );
}
