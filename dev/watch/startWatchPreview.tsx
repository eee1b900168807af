import {createRoot} from 'react-dom/client';

import {createRandomId} from 'services/random';
import {createFakeWearServices} from 'test/fakes/fakeWearServices';

import {createWatchController} from '../../wear/src/session/watchController';
import {WearApp} from '../../wear/src/WearApp';
import {createControls} from '../controls';
import {createWatchEndLink} from './broadcastLink';
import {simulateWrist} from './simulateWrist';

const SESSION_KEY = 'preview.watchSession';
const TICK_INTERVAL_MS = 15_000;

/** Runs the Wear OS app. A reload keeps its session, but not the simulated measurements. */
export function startWatchPreview(rootElement: HTMLElement): void {
  const controls = createControls();
  const fakes = createFakeWearServices();
  const root = createRoot(rootElement);
  let areSensorsAllowed = true;

  fakes.disk.session = localStorage.getItem(SESSION_KEY);
  const controller = createWatchController({
    ...fakes,
    link: createWatchEndLink(),
    createRandomId,
    sessionStorage: {
      ...fakes.sessionStorage,
      async writeSession(text) {
        await fakes.sessionStorage.writeSession(text);
        localStorage.setItem(SESSION_KEY, text);
      },
    },
  });
  setInterval(fakes.emitTick, TICK_INTERVAL_MS);
  simulateWrist((bpm, windows) => {
    if (areSensorsAllowed) {
      fakes.recorder.addMeasurement(bpm, windows);
    }
  });

  controls.addChoice('watchShape', 'Shape', ['round', 'square'], shape => {
    const isRound = shape === 'round';
    Object.assign(rootElement.style, {
      borderRadius: isRound ? '50%' : '0',
      overflow: 'hidden',
    });
    const display = {
      ...fakes.display,
      isRound,
      languageTag: navigator.language,
    };
    root.render(<WearApp controller={controller} display={display} />);
  });
  controls.addChoice('watchScreen', 'Screen', ['active', 'always-on'], mode =>
    fakes.display.setAmbient(mode === 'always-on'),
  );
  controls.addChoice('watchSensors', 'Sensors', ['allowed', 'denied'], mode => {
    areSensorsAllowed = mode === 'allowed';
  });
  controls.addChoice('watchDisk', 'Storage', ['free', 'full'], state => {
    fakes.disk.isFull = state === 'full';
  });
  controls.addAction('watchRestart', 'Kill and reopen', () =>
    location.assign('/?device=watch'),
  );
  document.body.style.background = '#26272c';
  window.previewControls = controls;
}
