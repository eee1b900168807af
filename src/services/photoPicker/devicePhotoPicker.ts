import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker} from '.';

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto({maxSize}) {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: maxSize,
        maxHeight: maxSize,
        quality: 0.8,
        includeBase64: true,
        // Converts HEIC, which Android members of a crew cannot always show.
        assetRepresentationMode: 'compatible',
      });
      if (response.didCancel) {
        return null;
      }
      const {uri, width, height, base64} = response.assets?.[0] ?? {};
      if (!uri || !width || !height || !base64) {
        throw new Error(
          `Photo picker returned no image (errorCode: ${response.errorCode})`,
        );
      }
      return {uri, width, height, base64};
    },
  };
}
