import AsyncStorage from '@react-native-async-storage/async-storage';

import {createDeviceAppLifecycle} from 'services/appLifecycle/deviceAppLifecycle';
import type {Speech} from 'services/speech';
import {createFakeHaptics} from 'test/fakes/fakeHaptics';
import {createFakeLinks} from 'test/fakes/fakeLinks';
import {createFakeLocale} from 'test/fakes/fakeLocale';
import {createFakeNetworkState} from 'test/fakes/fakeNetworkState';
import {createFakeScreenWakeLock} from 'test/fakes/fakeScreenWakeLock';

import type {Controls} from '../controls';
import {createBrowserDatabaseFiles} from './browserDatabaseFiles';
import {
  browserImageCapture,
  browserPhotoPicker,
  browserSharing,
} from './browserMedia';
import {CssGradient} from './CssGradient';

const browserSpeech: Speech = {
  async speakText(text, languageTag) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = languageTag;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
};

/** The stand-ins for the phone itself, on which the feature stand-ins build. */
export function createDeviceStandIns(controls: Controls) {
  const networkState = createFakeNetworkState();
  controls.addChoice('network', 'Network', ['online', 'offline'], state =>
    networkState.setOnline(state === 'online'),
  );

  const links = createFakeLinks();
  links.initialUrl = new URLSearchParams(location.search).get('link');
  controls.addAction('openLink', 'Open a link', () =>
    // eslint-disable-next-line no-alert -- The dev panel has no text field.
    links.receiveLink(prompt('Link') ?? ''),
  );

  return {
    appLifecycle: createDeviceAppLifecycle(),
    databaseFiles: createBrowserDatabaseFiles(controls),
    Gradient: CssGradient,
    haptics: createFakeHaptics(),
    imageCapture: browserImageCapture,
    keyValueStorage: AsyncStorage,
    links,
    locale: createFakeLocale([...navigator.languages]),
    networkState,
    photoPicker: browserPhotoPicker,
    screenWakeLock: createFakeScreenWakeLock(),
    sharing: browserSharing,
    speech: browserSpeech,
  };
}

export type DeviceStandIns = ReturnType<typeof createDeviceStandIns>;
