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

type PhotoFieldProps = {
  crewName: string;
  /** The picked photo, or the address of the crew's current one. */
  photo: PhotoData | {uri: string | null} | null;
  onChange(photo: PhotoData | null): void;
};

export function PhotoField({
  crewName,
  photo,
  onChange,
}: PhotoFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();

  function pickPhoto(): void {
    runCommand(async () => {
      const picked = await dispatch(pickCrewPhoto('crew'));
      if (picked) {
        onChange(picked);
      }
    }, 'crews.photo.pickFailed');
  }

  return (
    <View className="items-center gap-3 py-2">
      <Emblem
        name={normalizeName(crewName)}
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
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
