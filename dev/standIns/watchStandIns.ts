import type {AppServices} from 'services';

import {createPhoneLink, LINK_OPTIONS} from '../watch/broadcastLink';
import type {StandInContext} from './context';

export function createWatchStandIns({
  controls,
}: StandInContext): Pick<AppServices, 'watchLink'> {
  const watchLink = createPhoneLink();
  controls.addChoice('watch', 'Watch', LINK_OPTIONS, watchLink.setOption);
  return {watchLink};
}
