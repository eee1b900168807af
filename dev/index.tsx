import {createRoot} from 'react-dom/client';

import {Desk} from './Desk';
import {startPhonePreview} from './startPhonePreview';
import {startWatchPreview} from './watch/startWatchPreview';

/** Above a landscape tablet's width, the app sits in a phone frame. */
const DESK_MIN_WIDTH = 1100;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('The page has no #root element');
}

if (new URLSearchParams(location.search).get('device') === 'watch') {
  startWatchPreview(rootElement);
} else if (window.self === window.top && innerWidth >= DESK_MIN_WIDTH) {
  createRoot(rootElement).render(<Desk />);
} else {
  startPhonePreview(rootElement);
}
