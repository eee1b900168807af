import {clear as clearIndexedDb} from 'idb-keyval';
import {createRoot} from 'react-dom/client';

import {App} from 'App';
import type {InitialRoute} from 'scenes';

import {createControls} from './controls';
import {loadSampleData} from './sampleData';
import {createPreviewServices} from './standIns';
import {suppressClickAfterDrag} from './suppressClickAfterDrag';

const SAMPLE_MATCH_COUNT = 48;

/**
 * Query parameters: `sample` loads that many matches, `route` is an
 * `InitialRoute` as JSON, and any control's id sets that control.
 */
export async function startPhonePreview(
  rootElement: HTMLElement,
): Promise<void> {
  const query = new URLSearchParams(location.search);
  const controls = createControls();
  const restartApp = (): void => location.assign('/');

  controls.addAction('loadSample', 'Load sample history', () =>
    location.assign(`/?sample=${SAMPLE_MATCH_COUNT}`),
  );
  controls.addAction('reset', 'Reset the app', async () => {
    localStorage.clear();
    await clearIndexedDb();
    restartApp();
  });
  controls.addChoice('textSize', 'Text size', ['100%', '200%'], size => {
    document.documentElement.style.fontSize = size;
  });

  const services = await createPreviewServices(controls);
  if (query.has('sample')) {
    await loadSampleData(services, Number(query.get('sample')));
  }
  const route = query.get('route');
  const initialRoute: InitialRoute | undefined = route
    ? JSON.parse(route)
    : undefined;

  // The parameters apply once: a reload then behaves like a restart of the app.
  history.replaceState(null, '', '/');
  window.previewControls = controls;
  suppressClickAfterDrag();
  createRoot(rootElement).render(
    <App services={services} initialRoute={initialRoute} />,
  );
}
