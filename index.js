import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';

import {App} from 'App';
import {createDeviceServices} from 'services/deviceServices';

import {name as appName} from './app.json';

const services = createDeviceServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
