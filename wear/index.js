import {AppRegistry} from 'react-native';

import {createDeviceServices} from './src/services/deviceServices';
import {createWatchController} from './src/session/watchController';
import {WearApp} from './src/WearApp';

const services = createDeviceServices();
// The controller outlives the activity, so the link works while the watch face is shown.
const controller = createWatchController(services);

AppRegistry.registerComponent('RallycallWear', () => () => (
  <WearApp controller={controller} display={services.display} />
));
