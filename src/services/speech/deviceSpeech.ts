import NativeSpeech from '@mhpdev/react-native-speech';

import type {Speech} from '.';

export function createDeviceSpeech(): Speech {
  return {
    async speakText(text, languageTag) {
      await NativeSpeech.stop();
      // The user turned the spoken score on, so it also sounds with the ringer switch off.
      await NativeSpeech.speak(text, {
        language: languageTag,
        ducking: true,
        silentMode: 'ignore',
      });
    },
  };
}
